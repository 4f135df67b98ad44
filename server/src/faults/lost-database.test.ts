// The server reaches PostgreSQL through a proxy, which drops its connections as a restart would.
import { connect } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../db/database.ts';
import { createLogger } from '../logger.ts';
import { changeQuantity, createSyncClient } from '../modules/sync/testing/sync-client.ts';
import { createPin } from '../testing/fixtures.ts';
import { startTcpServer } from '../testing/tcp-server.ts';
import { startTestServer } from '../testing/test-server.ts';

const server = await startTestServer({ LOG_LEVEL: 'silent' });
const POOL_SIZE = 5;

/** The proxy drops a connection whose next packet to PostgreSQL contains `state.dropAtText`. */
async function connectThroughProxy() {
  const url = new URL(server.dependencies.config.DATABASE_URL);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const state: { isDown: boolean; dropAtText?: string } = { isDown: false };
  const proxy = await startTcpServer((socket) => {
    if (state.isDown) return void socket.destroy();
    const upstream = connect(target).on('error', () => socket.destroy());
    upstream.pipe(socket);
    socket.on('close', () => upstream.destroy());
    socket.on('data', (packet) => {
      if (state.dropAtText && packet.includes(state.dropAtText)) socket.destroy();
      else upstream.write(packet);
    });
  });
  url.host = proxy.host;
  const database = openDatabase(url.href, POOL_SIZE, createLogger('silent'));
  server.dependencies.database = database;
  onTestFinished(async () => {
    server.dependencies.database = server.database;
    await database.$client.end();
  });
  return { state, dropConnections: proxy.dropConnections };
}

test('requests get service_unavailable while the database is down', async () => {
  const { state } = await connectThroughProxy();
  state.isDown = true;
  expect((await server.guest.get('/pins')).error?.code).toBe('service_unavailable');
});

test('connections that are lost as their transactions begin do not exhaust the pool', async () => {
  const collector = await createSyncClient(server);
  const { state } = await connectThroughProxy();
  state.dropAtText = 'begin';
  for (let count = 0; count < POOL_SIZE; count++) await collector.pull();
  state.dropAtText = undefined;
  expect((await server.guest.get('/health')).status).toBe(200);
});

test('an outage under load loses no acknowledged write, and retries apply the others once', async () => {
  const pin = await createPin(server);
  const collectors = await Promise.all(Array.from({ length: 8 }, () => createSyncClient(server)));
  const { state, dropConnections } = await connectThroughProxy();
  const pushCount = 10;
  let responseCount = 0;

  const failures = await Promise.all(
    collectors.map(async (collector) => {
      const failedPushes = [];
      for (let count = 0; count < pushCount; count++) {
        const mutations = [collector.createMutation(changeQuantity(pin.id, 1))];
        const { error } = await collector.post('/sync/push', { mutations });
        if (error) failedPushes.push({ collector, mutations, code: error.code });
        responseCount += 1;
        state.isDown = responseCount >= 20 && responseCount < 50;
        if (responseCount === 20) dropConnections();
      }
      return failedPushes;
    }),
  );
  for (const { collector, mutations } of failures.flat()) await collector.pushMutations(mutations);

  expect(new Set(failures.flat().map(({ code }) => code))).toEqual(new Set(['service_unavailable']));
  for (const collector of collectors) expect((await collector.getRow(pin.id))?.quantity).toBe(pushCount);
});
