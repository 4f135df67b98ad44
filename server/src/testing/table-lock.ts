// Holds a table lock, which stops a request at a known statement without depending on time.
import { sql } from 'drizzle-orm';
import pg from 'pg';
import { expect, onTestFinished } from 'vitest';
import type { TestServer } from './test-server.ts';

/** The `share` mode blocks writes, and `access exclusive` also reads. */
export async function lockTable(server: TestServer, tableName: string, mode: 'share' | 'access exclusive') {
  const client = new pg.Client(server.dependencies.config.DATABASE_URL);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`begin; lock table ${tableName} in ${mode} mode`);

  async function countBlockedStatements(): Promise<number> {
    const { rows } = await client.query(
      `select from pg_locks where not granted and relation = $1::regclass
       and database = (select oid from pg_database where datname = current_database())`,
      [tableName],
    );
    return rows.length;
  }
  return {
    waitForBlockedStatement: () =>
      expect.poll(countBlockedStatements, { timeout: 20_000 }).toBeGreaterThan(0),
    release: () => client.query('rollback'),
  };
}

/**
 * Stops the first request at its write to `tableName`, and resumes it once the second has finished or waits for a lock.
 * Returns both statuses.
 */
export async function interleaveRequests(
  server: TestServer,
  tableName: string,
  sendFirst: () => Promise<{ status: number }>,
  sendSecond: () => Promise<{ status: number }>,
): Promise<number[]> {
  const lock = await lockTable(server, tableName, 'share');
  const firstRequest = sendFirst();
  await lock.waitForBlockedStatement();

  let isSecondFinished = false;
  const secondRequest = sendSecond().finally(() => (isSecondFinished = true));
  const isBlocked = sql`datname = current_database() and wait_event_type = 'Lock'`;
  const areBothBlocked = async () => (await server.database.$count(sql`pg_stat_activity`, isBlocked)) === 2;
  await expect.poll(() => isSecondFinished || areBothBlocked(), { timeout: 20_000 }).toBe(true);

  await lock.release();
  return (await Promise.all([firstRequest, secondRequest])).map(({ status }) => status);
}
