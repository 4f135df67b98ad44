// Creates and lists pin suggestions.
import { and, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import type { Placeholders } from '../../db/define-statement.ts';
import { selectIsoTime } from '../../db/json-columns.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createValidationError, requireFound } from '../../http/errors.ts';
import {
  definePageStatement,
  FIRST_ROW,
  orderByTime,
  type Ordering,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import { getPin, loadPinsById } from '../catalog/load-pins.ts';
import { requireOwnUploads } from '../media/uploads.ts';
import { selectCollectorSummary } from '../users/collector-summary.ts';
import type { PinSuggestion, PinSuggestionInput } from './schemas.ts';
import { pinSuggestions } from './tables.ts';

export async function createSuggestion(
  { database, clock }: Dependencies,
  userId: string,
  input: PinSuggestionInput,
): Promise<void> {
  await requireOwnUploads(database, userId, 'photoUrl', [input.photoUrl]);
  if (input.pinId && (await getPin(database, input.pinId)).imageUrls.length > 0) {
    throw createValidationError({ pinId: 'must be a pin without an image' });
  }
  await database.insert(pinSuggestions).values({ ...input, userId, createdAt: clock.now() });
}

type SuggestionFilter = { userId?: string; suggestionId?: string };

function defineSuggestionPage(direction: Ordering['direction'], status?: SQL) {
  return definePageStatement(
    orderByTime(direction, pinSuggestions.createdAt, pinSuggestions.id),
    (executor, keyset, { userId, suggestionId }: Placeholders<SuggestionFilter>) =>
      executor
        .select({
          ...getTableColumns(pinSuggestions),
          collector: selectCollectorSummary(pinSuggestions.userId),
          createdAt: selectIsoTime(pinSuggestions.createdAt),
          sortKey: keyset.sortKey,
        })
        .from(pinSuggestions)
        .where(
          and(
            status,
            userId && eq(pinSuggestions.userId, userId),
            suggestionId && eq(pinSuggestions.id, suggestionId),
            keyset.where,
          ),
        )
        .orderBy(...keyset.orderBy)
        .limit(keyset.limit),
  );
}

const selectNewestPage = defineSuggestionPage('desc');
const selectPendingPage = defineSuggestionPage('asc', sql`${pinSuggestions.status} = 'pending'`);

async function describeSuggestions(
  executor: Executor,
  { items, nextCursor }: Awaited<ReturnType<typeof selectNewestPage>>,
): Promise<Page<PinSuggestion>> {
  const pinsById = await loadPinsById(
    executor,
    items.flatMap((row) => row.pinId ?? []),
  );
  return {
    items: items.map((row) => Object.assign(row, { pin: pinsById.get(row.pinId ?? '') ?? null })),
    nextCursor,
  };
}

export async function listOwnSuggestions(executor: Executor, userId: string, query: PageQuery) {
  return describeSuggestions(executor, await selectNewestPage(executor, query, { userId }));
}

export async function listPendingSuggestions(executor: Executor, query: PageQuery) {
  return describeSuggestions(executor, await selectPendingPage(executor, query, {}));
}

export async function getSuggestion(executor: Executor, suggestionId: string): Promise<PinSuggestion> {
  const { items } = await describeSuggestions(
    executor,
    await selectNewestPage(executor, FIRST_ROW, { suggestionId }),
  );
  return requireFound(items[0], `Pin suggestion ${suggestionId}`);
}
