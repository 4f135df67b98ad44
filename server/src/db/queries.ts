// Small helpers for writing queries and reading their results.
import { DrizzleQueryError, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Executor } from './database.ts';

/** Like `inArray` for UUIDs, with one array parameter, so the list may have any length. */
export function isAnyId(column: SQLWrapper, ids: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(ids)}::uuid[])`;
}

/** The `set` of a multi-row upsert, which takes `columns` from each proposed row. */
export function createUpsertSet<Table extends PgTable>(
  _table: Table,
  columns: (keyof Table['$inferSelect'] & string)[],
): Record<string, SQL> {
  return Object.fromEntries(
    columns.map((column) => [column, sql`excluded.${sql.identifier(toSnakeCase(column))}`]),
  );
}

/** For a prepared query that most requests run: Drizzle then builds its SQL once, and not on each call. */
export function memoizeByExecutor<Query>(
  createQuery: (executor: Executor) => Query,
): (executor: Executor) => Query {
  const queries = new WeakMap<Executor, Query>();
  return (executor) => {
    const query = queries.get(executor) ?? createQuery(executor);
    queries.set(executor, query);
    return query;
  };
}

/** Returns the row of a statement that always produces one, such as an insert. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected one row, received none');
  return row;
}

export function isUniqueViolation(error: unknown, constraintName: string): boolean {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof pg.DatabaseError && cause.code === '23505' && cause.constraint === constraintName;
}
