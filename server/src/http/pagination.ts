// Keyset pagination: the list envelope, and opaque cursors that hold the last row's sort key.
import { z } from '@hono/zod-openapi';
import { asc, desc, type Placeholder, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Executor } from '../db/database.ts';
import {
  defineStatement,
  type Placeholders,
  type QueryBuilder,
  type StatementOptions,
} from '../db/define-statement.ts';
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

/** The parts of a page's query. Select `sortKey`, and apply `where`, `orderBy` and `limit`. */
export interface Keyset {
  sortKey: SQL<string>;
  where: SQL | undefined;
  orderBy: SQL[];
  limit: Placeholder;
  /** The sort key that ended the previous page. */
  cursorValues: SQL[] | undefined;
}

export interface Ordering {
  direction: 'asc' | 'desc';
  keys: SortKey[];
}

/** The query of a list that is used to read one row. */
export const FIRST_ROW: PageQuery = { limit: 1 };

const getCursorName = (index: number) => `cursor${index}`;

function decodeCursor(cursor: string, keys: SortKey[]): Record<string, unknown> {
  try {
    const values = z
      .array(z.unknown())
      .length(keys.length)
      .parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    return Object.fromEntries(
      keys.map(([, type], index) => [getCursorName(index), SORT_KEY_SCHEMAS[type].parse(values[index])]),
    );
  } catch {
    throw createValidationError({ cursor: 'is not a nextCursor of this list' });
  }
}

/** For a subquery that must be paged like the statement around it. */
export function createKeyset({ direction, keys }: Ordering, cursorValues: SQL[] | undefined): Keyset {
  const expressions = keys.map(([expression]) => sql`${expression}`);
  const columnList = sql.join(expressions, sql`, `);
  const operator = direction === 'asc' ? sql`>` : sql`<`;
  return {
    sortKey: sql`json_build_array(${columnList})::text`,
    where: cursorValues && sql`(${columnList}) ${operator} (${sql.join(cursorValues, sql`, `)})`,
    orderBy: expressions.map(direction === 'asc' ? asc : desc),
    limit: sql.placeholder('rowLimit'),
    cursorValues,
  };
}

/** Like `defineStatement`, for a query that returns one page of a list. */
export function definePageStatement<Values extends object, Row extends { sortKey: string }>(
  ordering: Ordering,
  createQuery: (
    executor: Executor,
    keyset: Keyset,
    placeholders: Placeholders<Values>,
  ) => QueryBuilder<Row[]>,
  options?: StatementOptions,
): (executor: Executor, query: PageQuery, values: Values) => Promise<Page<Row>> {
  const cursorValues = ordering.keys.map(
    ([, type], index) => sql`${sql.placeholder(getCursorName(index))}::${sql.raw(type)}`,
  );
  const selectRows = defineStatement<Values, Row[]>((executor, placeholders) => {
    const keyset = createKeyset(ordering, getCursorName(0) in placeholders ? cursorValues : undefined);
    return createQuery(executor, keyset, placeholders);
  }, options);

  return async (executor, { limit, cursor }, values) => {
    // The extra row tells whether another page follows.
    const pageValues = { rowLimit: limit + 1, ...(cursor && decodeCursor(cursor, ordering.keys)) };
    const rows = await selectRows(executor, { ...values, ...pageValues });
    const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
    return {
      items: rows.slice(0, limit),
      nextCursor: lastRow ? Buffer.from(lastRow.sortKey).toString('base64url') : null,
    };
  };
}

/** The ordering of most lists. */
export function orderByTime(direction: Ordering['direction'], time: SQLWrapper, id: SQLWrapper): Ordering {
  return {
    direction,
    keys: [
      [time, 'timestamptz'],
      [id, 'uuid'],
    ],
  };
}
