// Creates and drops databases on the PostgreSQL server that DATABASE_URL names, for development and tests.
import pg from 'pg';
import { createConnectionError } from '../src/db/database.ts';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/lanyard_dev';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function runOnServer(
  databaseUrl: string,
  action: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  await client.connect().catch((error: unknown) => {
    throw createConnectionError(databaseUrl, error);
  });
  try {
    await action(client);
  } finally {
    await client.end();
  }
}

/** With `templateUrl`, the new database is a copy of that one. */
export function createDatabaseIfMissing(databaseUrl: string, templateUrl?: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const template = templateUrl ? `template ${pg.escapeIdentifier(getDatabaseName(templateUrl))}` : '';
  return runOnServer(databaseUrl, async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 0) await client.query(`create database ${pg.escapeIdentifier(name)} ${template}`);
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  return runOnServer(databaseUrl, (client) => client.query(`drop database if exists ${name} with (force)`));
}
