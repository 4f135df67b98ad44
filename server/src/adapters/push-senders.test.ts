import { once } from 'node:events';
import { createServer } from 'node:http2';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { Hono } from 'hono';
import { exportPKCS8, generateKeyPair, jwtVerify } from 'jose';
import { afterAll, describe, expect, test } from 'vitest';
import { listenForHttp } from '../http/http-server.ts';
import { createApnsSender } from './apns-sender.ts';
import { createFcmSender } from './fcm-sender.ts';

const MESSAGE = { id: 'notification-1', title: 'Theo', body: '<b>"Hi"</b>', path: '/orders/1' };

/** Each mock accepts the device token "valid", has dropped "expired", and fails for any other. */
async function startApnsMock() {
  const keys = await generateKeyPair('ES256', { extractable: true });
  const received: unknown[] = [];
  const server = createServer((request, response) => {
    void (async () => {
      await jwtVerify(request.headers.authorization?.replace('bearer ', '') ?? '', keys.publicKey, {
        issuer: 'TEAM',
      });
      received.push({ topic: request.headers['apns-topic'], payload: await json(request) });
      response.writeHead({ '/3/device/valid': 200, '/3/device/expired': 410 }[request.url] ?? 503).end();
    })();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  afterAll(() => void server.close());
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const privateKey = await exportPKCS8(keys.privateKey);
  return {
    received,
    sender: createApnsSender({ origin, teamId: 'TEAM', keyId: 'KEY', privateKey, bundleId: 'app.test' }),
  };
}

async function startFcmMock() {
  const keys = await generateKeyPair('RS256', { extractable: true });
  const received: unknown[] = [];
  const server = await listenForHttp(0, '127.0.0.1');
  const origin = `http://127.0.0.1:${server.port}`;
  server.serve(
    new Hono()
      .post('/token', async (context) => {
        const assertion = new URLSearchParams(await context.req.text()).get('assertion') ?? '';
        await jwtVerify(assertion, keys.publicKey, {
          issuer: 'sender@example.com',
          audience: `${origin}/token`,
        });
        return context.json({ access_token: 'access' });
      })
      .post('/v1/projects/test/*', async (context) => {
        if (context.req.header('Authorization') !== 'Bearer access') return context.body(null, 401);
        const { message } = await context.req.json<{ message: { token: string; data: unknown } }>();
        received.push(message.data);
        if (message.token === 'expired')
          return context.json({ error: { details: [{ errorCode: 'UNREGISTERED' }] } }, 404);
        return context.json({}, message.token === 'valid' ? 200 : 503);
      }),
  );
  afterAll(server.close);
  const account = {
    project_id: 'test',
    client_email: 'sender@example.com',
    private_key: await exportPKCS8(keys.privateKey),
    token_uri: `${origin}/token`,
  };
  return { received, sender: createFcmSender(account, origin) };
}

const apns = await startApnsMock();
const fcm = await startFcmMock();

describe.each([
  ['APNs', apns.sender],
  ['FCM', fcm.sender],
])('%s', (_serviceName, sender) => {
  test('delivers to a valid token', async () => {
    expect(await sender.send('valid', MESSAGE)).toBe('sent');
  });

  test('reports a token that the service has dropped', async () => {
    expect(await sender.send('expired', MESSAGE)).toBe('unregistered');
  });

  test('rejects during an outage, so that the job retries', async () => {
    await expect(sender.send('other', MESSAGE)).rejects.toThrow('503');
  });
});

test('an APNs payload holds the text unchanged, and the path where expo-notifications reads it', async () => {
  await apns.sender.send('valid', MESSAGE);
  expect(apns.received.at(-1)).toMatchObject({
    topic: 'app.test',
    payload: { aps: { alert: { title: 'Theo', body: MESSAGE.body } }, body: { path: '/orders/1' } },
  });
});

test('an FCM payload holds the text unchanged, and the path where expo-notifications reads it', async () => {
  await fcm.sender.send('valid', MESSAGE);
  expect(fcm.received.at(-1)).toMatchObject({
    title: 'Theo',
    message: MESSAGE.body,
    body: '{"path":"/orders/1"}',
  });
});
