// Holds a table lock, which stops a request at a known statement without depending on time.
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
