// Migrates one template database per test run. Each test file works on a copy of it.
import { randomBytes } from 'node:crypto';
import type { TestProject } from 'vitest/node';
import {
  createDatabaseIfMissing,
  DEFAULT_DATABASE_URL,
  dropDatabase,
  replaceDatabaseName,
} from '../../dev/databases.ts';
import { readEnvironment } from '../config.ts';
import { migrateDatabase } from '../db/database.ts';
import { createLogger } from '../logger.ts';

declare module 'vitest' {
  export interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

export async function setup(project: TestProject): Promise<() => Promise<void>> {
  const templateUrl = replaceDatabaseName(
    readEnvironment().DATABASE_URL ?? DEFAULT_DATABASE_URL,
    `lanyard_test_${randomBytes(6).toString('hex')}`,
  );
  await createDatabaseIfMissing(templateUrl);
  await migrateDatabase(templateUrl, createLogger('warn'));
  project.provide('templateDatabaseUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
