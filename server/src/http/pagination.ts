// Keyset pagination: the list envelope, and opaque cursors that hold the last row's sort key.
import { z } from '@hono/zod-openapi';
import { asc, desc, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { LIMITS } from '../limits.ts';
import { createValidationError } from './errors.ts';
import { createQueryIntegerSchema, createTextSchema, idSchema } from './schemas.ts';

const DEFAULT_PAGE_SIZE = 30;
const MAX_CURSOR_LENGTH = 4_000;

export const pageQuerySchema = z.object({
  limit: createQueryIntegerSchema(1, LIMITS.pageSize).default(DEFAULT_PAGE_SIZE),
  cursor: z.string().max(MAX_CURSOR_LENGTH).optional(),
});

export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(name: string, itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() }).openapi(name);
}

const SORT_KEY_SCHEMAS = {
  uuid: idSchema,
  integer: z.int32(),
  text: createTextSchema(MAX_CURSOR_LENGTH),
  timestamptz: z.iso.datetime({ offset: true }).regex(/^[12].*[+-](0\d|1[0-4]):\d\d$/),
};

/** A non-null column or expression, and its SQL type. The last key of an ordering must be unique. */
export type SortKey = [expression: SQLWrapper, type: keyof typeof SORT_KEY_SCHEMAS];

function decodeCursor(cursor: string, keys: SortKey[]): SQL[] {
  try {
    const values = z
      .array(z.unknown())
      .length(keys.length)
      .parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    return keys.map(
      ([, type], index) => sql`${SORT_KEY_SCHEMAS[type].parse(values[index])}::${sql.raw(type)}`,
    );
  } catch {
    throw createValidationError({ cursor: 'is not a nextCursor of this list' });
  }
}

/**
 * Returns the parts of a page's query. Select `sortKey`, apply `where`, `orderBy` and `limit`,
 * and pass the rows to `createPage`.
 */
export function createKeyset({ limit, cursor }: PageQuery, direction: 'asc' | 'desc', keys: SortKey[]) {
  const expressions = keys.map(([expression]) => sql`${expression}`);
  const columnList = sql.join(expressions, sql`, `);
  const cursorValues = cursor ? decodeCursor(cursor, keys) : undefined;
  const operator = direction === 'asc' ? sql`>` : sql`<`;
  return {
    sortKey: sql<unknown[]>`json_build_array(${columnList})`,
    cursorValues,
    where: cursorValues ? sql`(${columnList}) ${operator} (${sql.join(cursorValues, sql`, `)})` : undefined,
    orderBy: expressions.map((expression) => (direction === 'asc' ? asc(expression) : desc(expression))),
    // The extra row tells whether another page follows.
    limit: limit + 1,
    createPage<Row extends { sortKey: unknown[] }>(rows: Row[]): Page<Row> {
      const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
      return {
        items: rows.slice(0, limit),
        nextCursor: lastRow ? Buffer.from(JSON.stringify(lastRow.sortKey)).toString('base64url') : null,
      };
    },
  };
}
