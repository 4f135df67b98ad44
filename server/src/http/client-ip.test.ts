import { expect, test } from 'vitest';
import { createApp } from '../create-app.ts';
import { startTestServer } from '../testing/test-server.ts';
import { getClientIp } from './client-ip.ts';
import { defineRoute } from './define-route.ts';

const { dependencies } = await startTestServer();

const echoRoute = defineRoute({
  method: 'get',
  path: '/ip',
  operationId: 'getIp',
  summary: 'Echo the client IP address',
  access: 'guest',
  responseMediaType: 'text/plain',
  handle: (_, { context }) => context.text(getClientIp(context)),
});

test.each([
  [0, '192.0.2.3'],
  [1, '192.0.2.2'],
  [2, '192.0.2.1'],
  [3, '192.0.2.3'],
])('behind %i trusted proxies, the client is %s', async (proxyCount, expectedIp) => {
  const config = { ...dependencies.config, TRUSTED_PROXY_COUNT: proxyCount };
  const response = await createApp({ ...dependencies, config }, [echoRoute]).request(
    '/ip',
    { headers: { 'X-Forwarded-For': '192.0.2.1, 192.0.2.2' } },
    { incoming: { socket: { remoteAddress: '192.0.2.3' } } },
  );
  expect(await response.text()).toBe(expectedIp);
});
