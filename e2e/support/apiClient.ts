// Calls a dev server directly, to arrange a flow's data and to check its outcome.
import { randomUUID } from 'node:crypto';
import type { Pin, PinPage } from '../../api/generated';

export class ApiClient {
  constructor(
    readonly serverUrl: string,
    readonly token: string | null = null,
  ) {}

  async send<Result>(method: string, path: string, body?: unknown): Promise<Result> {
    const isForm = body instanceof FormData;
    const response = await fetch(`${this.serverUrl}${path}`, {
      method,
      headers: {
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
        ...(body !== undefined && !isForm && { 'Content-Type': 'application/json' }),
      },
      body: isForm ? body : JSON.stringify(body),
    });
    if (!response.ok)
      throw new Error(`${method} ${path} answered ${response.status}: ${await response.text()}`);
    return (response.status === 204 ? undefined : await response.json()) as Result;
  }

  get<Result>(path: string): Promise<Result> {
    return this.send('GET', path);
  }

  post<Result>(path: string, body?: unknown): Promise<Result> {
    return this.send('POST', path, body);
  }

  /** Creates the collector if needed. */
  async signIn(handle: string): Promise<ApiClient> {
    const { token } = await this.post<{ token: string }>('/dev/sessions', { handle });
    return new ApiClient(this.serverUrl, token);
  }

  async findPin(name: string): Promise<Pin> {
    const { items } = await this.get<PinPage>(`/pins?query=${encodeURIComponent(name)}`);
    const pin = items.find((item) => item.name === name);
    if (!pin) throw new Error(`The sample catalog has no pin named "${name}".`);
    return pin;
  }
}

export function createUniqueHandle(prefix = 'fan'): string {
  return `${prefix}_${randomUUID().slice(0, 6)}`;
}
