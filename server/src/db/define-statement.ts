// Prepared statements for the queries that requests run most: Drizzle builds each one's SQL once, not on every call.
import { createHash } from 'node:crypto';
import { type Query, type SQL, sql } from 'drizzle-orm';
import { type Executor, getConnectionExecutor } from './database.ts';

/** Stands for `Values` while a query is built. The placeholder of an undefined value is undefined. */
export type Placeholders<Values> = {
  [Name in keyof Values]: undefined extends Values[Name] ? SQL | undefined : SQL;
};

/** An argument of a query fragment that serves both statements and ordinary queries. */
export type Operand<Value> = Value | SQL;

interface PreparedQuery<Result> {
  execute: (values: Record<string, unknown>) => Promise<Result>;
}

export interface QueryBuilder<Result> {
  toSQL: () => Query;
  prepare: (name: string) => PreparedQuery<Result>;
}

export interface StatementOptions {
  /**
   * Names of the values on which the best plan depends, such as a search term. PostgreSQL plans every call that has one,
   * because a plan that suits a common value can take seconds for a rare one.
   */
  replanFor?: readonly string[];
}

const MAX_VARIANT_COUNT = 256;
const UNNAMED_STATEMENT = '';

/**
 * `createQuery` runs once for each combination of defined values, so it can test whether a value is undefined
 * and nothing else about it. The driver encodes the values: an object as JSON, and an array as an SQL array.
 */
export function defineStatement<Values extends object, Result>(
  createQuery: (executor: Executor, placeholders: Placeholders<Values>) => QueryBuilder<Result>,
  { replanFor = [] }: StatementOptions = {},
): (executor: Executor, values: Values) => Promise<Result> {
  const variantsByExecutor = new WeakMap<Executor, Map<string, PreparedQuery<Result>>>();

  function prepareVariant(executor: Executor, names: string[]): PreparedQuery<Result> {
    const placeholders = Object.fromEntries(names.map((name) => [name, sql`${sql.placeholder(name)}`]));
    const query = createQuery(executor, placeholders as Placeholders<Values>);
    if (replanFor.some((name) => name in placeholders)) return query.prepare(UNNAMED_STATEMENT);
    return query.prepare(createHash('sha256').update(query.toSQL().sql).digest('base64url'));
  }

  return (executor, values) => {
    const connectionExecutor = getConnectionExecutor(executor);
    const variants = variantsByExecutor.get(connectionExecutor) ?? new Map<string, PreparedQuery<Result>>();
    variantsByExecutor.set(connectionExecutor, variants);

    const valuesByName = values as Record<string, unknown>;
    const names = Object.keys(values).filter((name) => valuesByName[name] !== undefined);
    const variantKey = names.join();
    const variant = variants.get(variantKey) ?? prepareVariant(connectionExecutor, names);
    if (variants.size >= MAX_VARIANT_COUNT) variants.clear();
    variants.set(variantKey, variant);
    return variant.execute(valuesByName);
  };
}
