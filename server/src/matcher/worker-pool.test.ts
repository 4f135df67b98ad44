// A crashed worker affects only its own task.
import { afterAll, expect, it } from 'vitest';
import { createWorkerPool } from './worker-pool.ts';

const pool = createWorkerPool(1, new URL('testing/crashing-tasks.mjs', import.meta.url));
afterAll(() => pool.close());

it('fails the task whose worker crashed and runs the queued one on a new worker', async () => {
  const results = await Promise.allSettled([
    pool.run('createVocabulary', []),
    pool.run('createVocabulary', [new Float32Array(1)]),
  ]);
  expect(results).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled', value: Uint8Array.of(1) }]);
});
