import { eq, sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { searchTerms } from '../modules/catalog/tables.ts';
import { startTestServer } from '../testing/test-server.ts';
import type { Executor } from './database.ts';
import { defineStatement, type Placeholders } from './define-statement.ts';
import { selectIsoTime } from './json-columns.ts';
import { SINGLE_ROW } from './queries.ts';

const { database } = await startTestServer();

const createEcho = (executor: Executor, { text }: Placeholders<{ text?: string | null }>) =>
  executor.select({ text: text ? sql`${text}::text` : sql`'absent'` }).from(SINGLE_ROW);

test('a query is built once for any number of values', async () => {
  const createQuery = vi.fn(createEcho);
  const selectText = defineStatement(createQuery);
  await selectText(database, { text: 'first' });
  expect(await selectText(database, { text: 'second' })).toEqual([{ text: 'second' }]);
  expect(createQuery).toHaveBeenCalledOnce();
});

test.each([
  [undefined, 'absent'],
  ['', ''],
  [null, null],
  ["'; select $1 --", "'; select $1 --"],
])('the value %j selects %j', async (text, expected) => {
  expect(await defineStatement(createEcho)(database, { text })).toEqual([{ text: expected }]);
});

test('a statement in a transaction rolls back with it', async () => {
  const insertTerm = defineStatement((executor, { term }: Placeholders<{ term: string }>) =>
    executor.insert(searchTerms).values({ term }),
  );
  await insertTerm(database, { term: 'outside' });
  await expect(
    database.transaction(async (transaction) => {
      await insertTerm(transaction, { term: 'inside' });
      throw new Error('Rolled back');
    }),
  ).rejects.toThrow('Rolled back');
  expect(await database.$count(searchTerms, eq(searchTerms.term, 'inside'))).toBe(0);
});

test.each([
  [[], 1],
  [['text'], 0],
])('with replanFor %j, PostgreSQL keeps %i plans', async (replanFor, expectedCount) => {
  const marker = `marker_${expectedCount}`;
  const selectText = defineStatement(
    (executor, { text }: Placeholders<{ text: string }>) =>
      executor.select({ text: sql`${text}::text`.as(marker) }).from(SINGLE_ROW),
    { replanFor },
  );
  const planCount = await database.transaction(async (transaction) => {
    await selectText(transaction, { text: 'a' });
    return transaction.$count(sql`pg_prepared_statements`, sql`strpos(statement, ${marker}) > 0`);
  });
  expect(planCount).toBe(expectedCount);
});

// Until 1972 Liberia's offset from UTC was not a whole number of minutes.
test.each(['America/Los_Angeles', 'Africa/Monrovia'])(
  'a Date keeps its instant with TZ=%s',
  async (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    onTestFinished(() => void vi.unstubAllEnvs());
    const selectTime = defineStatement((executor, { time }: Placeholders<{ time: Date }>) =>
      executor.select({ time: selectIsoTime(sql`${time}::timestamptz`) }).from(SINGLE_ROW),
    );
    expect(await selectTime(database, { time: new Date(1) })).toEqual([{ time: '1970-01-01T00:00:00.001Z' }]);
  },
);

test('an array keeps quotes, backslashes and nulls', async () => {
  const items = ['"', '\\', '{a,b}', 'NULL', '', null];
  const selectItems = defineStatement((executor, values: Placeholders<{ items: typeof items }>) =>
    executor.select({ items: sql`to_json(${values.items}::text[])` }).from(SINGLE_ROW),
  );
  expect(await selectItems(database, { items })).toEqual([{ items }]);
});

test('a statement that failed runs in the next transaction of its connection', async () => {
  const selectQuotient = defineStatement((executor, { divisor }: Placeholders<{ divisor: number }>) =>
    executor.select({ quotient: sql`6 / ${divisor}::integer` }).from(SINGLE_ROW),
  );
  const divideBy = (divisor: number) =>
    database.transaction((transaction) => selectQuotient(transaction, { divisor }));
  await expect(divideBy(0)).rejects.toMatchObject({ cause: { code: '22012' } });
  expect(await divideBy(2)).toEqual([{ quotient: 3 }]);
});
