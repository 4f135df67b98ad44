// Creates the real matcher for an entry point, and loads its index in the background.
import type { Database } from '../../db/database.ts';
import type { Logger } from '../../logger.ts';
import { createImageMatcher } from '../../matcher/image-matcher.ts';
import type { Matcher } from '../../matcher/matcher.ts';
import { createWorkerPool } from '../../matcher/worker-pool.ts';
import { createFeatureStore } from './feature-store.ts';

const RETRY_DELAY_MS = 5_000;

export function startMatcher(database: Database, threadCount: number, logger: Logger): Matcher {
  const matcher = createImageMatcher(createFeatureStore(database), createWorkerPool(threadCount));
  function loadIndexWithRetry(): void {
    matcher.refreshIndex().catch((error: unknown) => {
      logger.error({ error }, "Loading the matcher's index failed");
      setTimeout(loadIndexWithRetry, RETRY_DELAY_MS).unref();
    });
  }
  loadIndexWithRetry();
  return matcher;
}
