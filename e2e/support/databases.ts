// The databases of browser flows: one seeded template, and a copy of it for each worker.
import os from 'node:os';
import path from 'node:path';
import { Client, escapeIdentifier } from 'pg';

const SERVER_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/postgres';

function getDatabaseUrl(name: string): string {
  return Object.assign(new URL(SERVER_URL), { pathname: `/${name}` }).href;
}

export function getMediaDirectory(templateName: string): string {
  return path.join(os.tmpdir(), templateName);
}

export function createServerEnvironment(databaseName: string, templateName: string): Record<string, string> {
  return {
    PORT: '0',
    DATABASE_URL: getDatabaseUrl(databaseName),
    MEDIA_DIRECTORY: getMediaDirectory(templateName),
  };
}

async function runStatement(statement: string): Promise<void> {
  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export function copyDatabase(templateName: string, name: string): Promise<void> {
  return runStatement(`create database ${escapeIdentifier(name)} template ${escapeIdentifier(templateName)}`);
}

export function dropDatabase(name: string): Promise<void> {
  return runStatement(`drop database if exists ${escapeIdentifier(name)} with (force)`);
}
