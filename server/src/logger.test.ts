import { DrizzleQueryError } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createLogger } from './logger.ts';

test('a failed query is logged without its parameters', () => {
  const lines: string[] = [];
  const error = new DrizzleQueryError('select $1', ['robin@example.com'], new Error('Connection lost'));
  createLogger('error', { write: (line) => lines.push(line) }).error({ error }, 'Request failed');
  expect(lines.join()).toContain('Connection lost');
  expect(lines.join()).not.toContain('robin@example.com');
});
