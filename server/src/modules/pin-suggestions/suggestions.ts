// Creates and lists pin suggestions.
import { and, eq, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createValidationError, requireFound } from '../../http/errors.ts';
import { createKeyset, type Page, type PageQuery } from '../../http/pagination.ts';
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

async function listSuggestions(
  executor: Executor,
  filter: SQL,
  direction: 'asc' | 'desc',
  query: PageQuery,
): Promise<Page<PinSuggestion>> {
  const keyset = createKeyset(query, direction, [
    [pinSuggestions.createdAt, 'timestamptz'],
    [pinSuggestions.id, 'uuid'],
  ]);
  const { items, nextCursor } = keyset.createPage(
    await executor
      .select({
        row: pinSuggestions,
        collector: selectCollectorSummary(pinSuggestions.userId),
        sortKey: keyset.sortKey,
      })
      .from(pinSuggestions)
      .where(and(filter, keyset.where))
      .orderBy(...keyset.orderBy)
      .limit(keyset.limit),
  );
  const pinsById = await loadPinsById(
    executor,
    items.flatMap(({ row }) => row.pinId ?? []),
  );
  return {
    items: items.map(({ row, collector }) => ({
      ...row,
      collector,
      pin: pinsById.get(row.pinId ?? '') ?? null,
      createdAt: row.createdAt.toISOString(),
    })),
    nextCursor,
  };
}

export function listOwnSuggestions(executor: Executor, userId: string, query: PageQuery) {
  return listSuggestions(executor, eq(pinSuggestions.userId, userId), 'desc', query);
}

export function listPendingSuggestions(executor: Executor, query: PageQuery) {
  return listSuggestions(executor, eq(pinSuggestions.status, 'pending'), 'asc', query);
}

export async function getSuggestion(executor: Executor, suggestionId: string): Promise<PinSuggestion> {
  const { items } = await listSuggestions(executor, eq(pinSuggestions.id, suggestionId), 'asc', { limit: 1 });
  return requireFound(items[0], `Pin suggestion ${suggestionId}`);
}
