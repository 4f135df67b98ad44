// Opens the PostgreSQL connection pool and brings the schema up to date.
import { fileURLToPath } from 'node:url';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import pg from 'pg';
import { createQueueLogger } from '../jobs/queue-logger.ts';
import type { Logger } from '../logger.ts';
import { StartupError } from '../startup-error.ts';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** The database or a transaction. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const MIGRATION_LOCK_ID = 1;
const CONNECTION_TIMEOUT_MS = 10_000;
/** A connection is worth keeping for its prepared statements. */
const IDLE_TIMEOUT_MS = 300_000;

// The driver encodes a statement's Date values, by default in local time with the offset cut to whole minutes.
pg.defaults.parseInputDatesAsUTC = true;

const executorsByTransaction = new WeakMap<Executor, Executor>();

/** For a transaction, the long-lived executor of its connection, which keeps statements between transactions. */
export function getConnectionExecutor(executor: Executor): Executor {
  return executorsByTransaction.get(executor) ?? executor;
}

/** Drizzle's own `transaction` never returns a connection to the pool if `begin` fails on it. */
function createTransactionRunner(pool: pg.Pool): Database['transaction'] {
  const databasesByClient = new WeakMap<pg.PoolClient, NodePgDatabase>();
  return async (run, config) => {
    const client = await pool.connect();
    try {
      const database = databasesByClient.get(client) ?? drizzle({ client, casing: 'snake_case' });
      databasesByClient.set(client, database);
      return await database.transaction((transaction) => {
        executorsByTransaction.set(transaction, database);
        return run(transaction);
      }, config);
    } finally {
      client.release();
    }
  };
}

export function openDatabase(databaseUrl: string, poolSize: number, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    // Compiling a plan or starting parallel workers takes longer than this server's queries do,
    // and the default page cost is that of a spinning disk.
    options: '-c jit=off -c max_parallel_workers_per_gather=0 -c random_page_cost=1.1',
  });
  // Without these listeners, a connection that PostgreSQL closes would end the process.
  const logConnectionError = (error: Error) => logger.warn({ error }, 'Database connection failed');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  const database = drizzle({ client: pool, casing: 'snake_case' });
  database.transaction = createTransactionRunner(pool);
  return database;
}

export function createConnectionError(databaseUrl: string, cause: unknown): StartupError {
  const { host, pathname } = new URL(databaseUrl);
  const reason = cause instanceof Error ? cause.message || ('code' in cause && cause.code) : cause;
  return new StartupError(
    `Cannot connect to PostgreSQL at ${host}${pathname} (${String(reason)}). Start it, or correct DATABASE_URL.`,
  );
}

/** Safe to run from several processes at once: an advisory lock serializes them. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: unknown) => {
    throw createConnectionError(databaseUrl, error);
  });
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await migrateJobQueue({ connectionString: databaseUrl, logger: createQueueLogger(logger) });
  } finally {
    await client.end();
  }
}
