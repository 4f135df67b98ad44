// Fixed-window rate limits, counted in PostgreSQL so that all server processes share them.
// Windows follow the system time, which the library reads itself.
import { createHash } from 'node:crypto';
import { getTableName, lt } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../db/database.ts';
import { defineCronJob } from '../jobs/define-job.ts';
import { ApiError } from './errors.ts';
import { rateLimits } from './tables.ts';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

/** Counts one use by `subject` (a user id, email address or IP address), or throws rate_limited. */
export async function consumeRateLimit(database: Database, limit: RateLimit, subject: string): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSeconds,
  });
  try {
    await limiter.consume(createHash('sha256').update(subject).digest('base64url'));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    throw new ApiError(
      'rate_limited',
      `Rate limit ${limit.name} allows ${limit.maxCount} requests per ${limit.windowSeconds} seconds`,
      { retryAfterSeconds: Math.max(1, Math.ceil(rejection.msBeforeNext / 1000)) },
    );
  }
}

export const deleteExpiredRateLimitsJob = defineCronJob({
  name: 'delete_expired_rate_limits',
  cron: '17 * * * *',
  async run({ database, clock }) {
    await database.delete(rateLimits).where(lt(rateLimits.expire, clock.now().getTime()));
  },
});
