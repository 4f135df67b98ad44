import { readMigrationFiles } from 'drizzle-orm/migrator';
import { expect, inject, onTestFinished, test } from 'vitest';
import { createDatabaseIfMissing, dropDatabase } from '../../dev/databases.ts';
import { createLogger } from '../logger.ts';
import { createConnectionError, migrateDatabase, MIGRATIONS_DIRECTORY } from './database.ts';

test('migration times increase, because the migrator skips one that precedes the last applied', () => {
  const times = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).map(
    (file) => file.folderMillis,
  );
  expect(times).toEqual([...new Set(times)].sort((first, second) => first - second));
});

test('three processes can migrate an empty database at once', async () => {
  const databaseUrl = `${inject('templateDatabaseUrl')}_empty`;
  await createDatabaseIfMissing(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
  const results = await Promise.allSettled(
    [1, 2, 3].map(() => migrateDatabase(databaseUrl, createLogger('error'))),
  );
  expect(results.filter((result) => result.status === 'rejected')).toEqual([]);
});

test('a connection error names the address and the variable, without the password', () => {
  const { message } = createConnectionError(
    'postgres://owner:secret@localhost:5432/pins',
    new Error('refused'),
  );
  expect(message).toMatch(/localhost:5432\/pins.*DATABASE_URL/);
  expect(message).not.toContain('secret');
});
