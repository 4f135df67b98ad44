import { Hono } from 'hono';
import { expect, test } from 'vitest';
import { rewriteOrigins } from './rewrite-origins.ts';

const LOCAL_ORIGIN = 'http://localhost:3000';
const REQUEST_ORIGIN = 'http://computer.test:3000';

/** Calls the app in this process; nothing connects to `REQUEST_ORIGIN`. */
async function rewriteResponse(response: Response): Promise<Response> {
  const app = new Hono().use(rewriteOrigins([LOCAL_ORIGIN])).get('/', () => response);
  return app.request(REQUEST_ORIGIN);
}

test('a URL in a JSON body gets the origin of the request', async () => {
  const response = await rewriteResponse(Response.json({ paymentUrl: `${LOCAL_ORIGIN}/dev/payments/1` }));
  expect(await response.json()).toEqual({ paymentUrl: `${REQUEST_ORIGIN}/dev/payments/1` });
});

test('a redirect gets the origin of the request', async () => {
  const headers = { Location: `${LOCAL_ORIGIN}/return/payouts` };
  const response = await rewriteResponse(new Response(null, { status: 303, headers }));
  expect(response.headers.get('Location')).toBe(`${REQUEST_ORIGIN}/return/payouts`);
});

test('a URL with a longer port is unchanged', async () => {
  const response = await rewriteResponse(Response.json(`${LOCAL_ORIGIN}1/`));
  expect(await response.json()).toBe(`${LOCAL_ORIGIN}1/`);
});

test('an image is unchanged', async () => {
  const bytes = new Uint8Array([0xff, 0xd8, 0xff]);
  const response = await rewriteResponse(new Response(bytes, { headers: { 'Content-Type': 'image/jpeg' } }));
  expect(new Uint8Array(await response.arrayBuffer())).toEqual(bytes);
});
