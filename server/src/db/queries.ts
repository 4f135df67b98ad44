// Small helpers for writing queries and reading their results.
import { DrizzleQueryError, SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Operand } from './define-statement.ts';

export function toIdArray(ids: Operand<readonly string[]>): SQL {
  return sql`${ids instanceof SQL ? ids : sql.param(ids)}::uuid[]`;
}

/** Like `inArray` for UUIDs, with one array parameter, so the list may have any length. */
export function isAnyId(column: SQLWrapper, ids: Operand<readonly string[]>): SQL {
  return sql`${column} = any(${toIdArray(ids)})`;
}

/** The `from` of a query that selects only expressions. */
export const SINGLE_ROW = sql`(select) as single_row`;

/** The `set` of a multi-row upsert, which takes `columns` from each proposed row. */
export function createUpsertSet<Table extends PgTable>(
  _table: Table,
  columns: (keyof Table['$inferSelect'] & string)[],
): Record<string, SQL> {
  return Object.fromEntries(
    columns.map((column) => [column, sql`excluded.${sql.identifier(toSnakeCase(column))}`]),
  );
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
