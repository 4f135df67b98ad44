// The production adapters meet an SMTP server, a processor and a disk that fail or never answer.
import { execFileSync } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import type { Socket } from 'node:net';
import path from 'node:path';
import { afterEach, describe, expect, onTestFinished, test } from 'vitest';
import { createSmtpMailer } from '../adapters/mailer.ts';
import { createDiskMediaStore } from '../adapters/media-store.ts';
import { createStripeProcessor } from '../adapters/stripe-processor.ts';
import { createMarketFixtures } from '../modules/orders/testing/market-fixtures.ts';
import { createCollector, createImage } from '../testing/fixtures.ts';
import { startTcpServer } from '../testing/tcp-server.ts';
import { startTestServer } from '../testing/test-server.ts';

const server = await startTestServer({ LOG_LEVEL: 'silent' });
const market = createMarketFixtures(server);
const { dependencies } = server;
const workingDependencies = { ...dependencies };
const restoreAdapters = () => void Object.assign(dependencies, workingDependencies);
afterEach(restoreAdapters);

const TIMEOUT_MS = 200;
const NETWORK_FAULTS: [string, (socket: Socket) => void][] = [
  ['resets the connection', (socket) => socket.resetAndDestroy()],
  ['never answers', (socket) => socket.resume()],
];

describe.each([
  ...NETWORK_FAULTS,
  ['stops after its greeting', (socket: Socket) => void socket.write('220 ready\r\n')],
  ['refuses the service', (socket: Socket) => void socket.end('421 unavailable\r\n')],
])('an SMTP server that %s', (_, handleConnection) => {
  test('gives email_unavailable, and an immediate retry sends a code', async () => {
    const { host } = await startTcpServer(handleConnection);
    const { email } = await createCollector(server);
    dependencies.mailer = createSmtpMailer(`smtp://${host}`, 'hello@example.com', TIMEOUT_MS);
    expect((await server.guest.post('/auth/email-codes', { email })).error?.code).toBe('email_unavailable');

    restoreAdapters();
    await server.guest.post('/auth/email-codes', { email });
    expect(server.sentEmails.at(-1)?.to).toBe(email);
  });
});

describe.each(NETWORK_FAULTS)('a processor that %s', (_, handleConnection) => {
  async function installFaultyProcessor(): Promise<void> {
    const { host } = await startTcpServer(handleConnection);
    const settings = { apiUrl: `http://${host}`, secretKey: 'sk_test_1', webhookSecret: 'whsec_1' };
    dependencies.paymentProcessor = createStripeProcessor(settings, TIMEOUT_MS);
  }

  test('gives payment_unavailable at checkout, and the unit can be bought afterwards', async () => {
    const buyer = await market.createBuyer([await market.createListing()]);
    await installFaultyProcessor();
    expect((await buyer.checkOut()).error?.code).toBe('payment_unavailable');

    restoreAdapters();
    expect((await buyer.checkOut()).body.status).toBe('pending_payment');
  });

  test('delays an acknowledged refund until it works again', async () => {
    const order = await market.createOrder('paid');
    await installFaultyProcessor();
    expect((await order.seller.post(`${order.path}/refund`)).status).toBe(204);

    restoreAdapters();
    await server.runDueJobs();
    expect(await order.getPaymentState()).toBe('refunded');
  });
});

describe('the media directory', () => {
  const { MEDIA_DIRECTORY } = dependencies.config;

  test.each(['/media', '/scans'])(
    'gives service_unavailable for POST %s when it is unwritable',
    async (route) => {
      const filePath = path.join(MEDIA_DIRECTORY, 'not-a-directory');
      await writeFile(filePath, '');
      dependencies.mediaStore = createDiskMediaStore(filePath);
      const collector = await createCollector(server);
      const { error } = await collector.upload(route, await createImage().jpeg().toBuffer());
      expect(error?.code).toBe('service_unavailable');
    },
  );

  test('gives service_unavailable when a read never returns', async () => {
    // Opening a named pipe blocks until it has a writer.
    const pipePath = path.join(MEDIA_DIRECTORY, 'catalog', 'blocked.webp');
    await mkdir(path.dirname(pipePath), { recursive: true });
    execFileSync('mkfifo', [pipePath]);
    onTestFinished(() => writeFile(pipePath, ''));
    dependencies.mediaStore = createDiskMediaStore(MEDIA_DIRECTORY, TIMEOUT_MS);
    expect((await server.guest.get('/media/catalog/blocked.webp')).error?.code).toBe('service_unavailable');
  });
});
