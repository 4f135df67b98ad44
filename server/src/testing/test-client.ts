// A small HTTP client for tests. The type parameter states the expected body; it is not checked.
import type { ErrorResponse } from '../http/errors.ts';

export interface TestResponse<Body> {
  status: number;
  headers: Headers;
  body: Body;
  /** Set when the response is an error. */
  error: ErrorResponse['error'] | undefined;
}

export function createTestClient(baseUrl: string, token?: string) {
  async function sendRequest<Body>(
    method: string,
    path: string,
    body?: unknown,
  ): Promise<TestResponse<Body>> {
    const headers = new Headers(token ? { Authorization: `Bearer ${token}` } : {});
    const isJson = body !== undefined && !(body instanceof FormData);
    if (isJson) headers.set('Content-Type', 'application/json');
    const response = await fetch(baseUrl + path, {
      method,
      headers,
      body: isJson ? JSON.stringify(body) : body,
    });
    const content: unknown = response.headers.get('Content-Type')?.includes('json')
      ? await response.json()
      : Buffer.from(await response.arrayBuffer());
    return {
      status: response.status,
      headers: response.headers,
      body: content as Body,
      error: response.ok ? undefined : (content as ErrorResponse).error,
    };
  }

  return {
    get: <Body>(path: string) => sendRequest<Body>('GET', path),
    post: <Body>(path: string, body?: unknown) => sendRequest<Body>('POST', path, body),
    put: <Body>(path: string, body?: unknown) => sendRequest<Body>('PUT', path, body),
    patch: <Body>(path: string, body?: unknown) => sendRequest<Body>('PATCH', path, body),
    delete: <Body>(path: string) => sendRequest<Body>('DELETE', path),
    upload<Body>(path: string, content: Uint8Array) {
      const form = new FormData();
      form.set('file', new Blob([new Uint8Array(content)]), 'photo.jpg');
      return sendRequest<Body>('POST', path, form);
    },
  };
}

export type TestClient = ReturnType<typeof createTestClient>;
