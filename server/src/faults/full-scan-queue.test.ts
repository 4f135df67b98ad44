// The real matcher's queue is filled with scans that cannot proceed.
import { expect, onTestFinished, test } from 'vitest';
import { SCANS_PER_THREAD } from '../matcher/image-matcher.ts';
import { startMatcher } from '../modules/scans/start-matcher.ts';
import { createCollector, createImage } from '../testing/fixtures.ts';
import { lockTable } from '../testing/table-lock.ts';
import { startTestServer } from '../testing/test-server.ts';

const server = await startTestServer({ DATABASE_POOL_SIZE: '5' });

test('other routes answer while the scan queue is full, and the queued scans then finish', async () => {
  const matcher = startMatcher(server.database, 1, server.dependencies.logger);
  onTestFinished(() => matcher.close());
  server.dependencies.matcher = matcher;
  await expect.poll(() => matcher.isReady(), { timeout: 20_000 }).toBe(true);
  const collector = await createCollector(server);
  const photo = await createImage().jpeg().toBuffer();

  // Every scan starts by reading this table.
  const lock = await lockTable(server, 'matcher_vocabularies', 'access exclusive');
  const scans = Array.from({ length: SCANS_PER_THREAD + 1 }, () => collector.upload('/scans', photo));
  expect((await Promise.race(scans)).error?.code).toBe('scanner_busy');
  const others = await Promise.all([
    collector.get('/health'),
    collector.get('/pins'),
    collector.upload('/media', photo),
  ]);
  expect(others.map(({ status }) => status)).toEqual([200, 200, 200]);

  await lock.release();
  expect((await Promise.all(scans)).filter(({ status }) => status === 200)).toHaveLength(SCANS_PER_THREAD);
});
