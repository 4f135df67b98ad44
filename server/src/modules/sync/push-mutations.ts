// Applies a device's queued mutations in one transaction and returns the rows that they affected.
import { sql } from 'drizzle-orm';
import { defineStatement, type Placeholders } from '../../db/define-statement.ts';
import { selectJsonArray } from '../../db/json-columns.ts';
import { getOnlyRow, isAnyId, SINGLE_ROW, toIdArray } from '../../db/queries.ts';
import type { Dependencies } from '../../dependencies.ts';
import { pins } from '../catalog/tables.ts';
import { applyEdit } from '../collection/apply-edit.ts';
import {
  type CollectionWriter,
  EditRejectedError,
  writeCollection,
} from '../collection/collection-writer.ts';
import { loadChanges } from '../collection/load-changes.ts';
import type { RejectionCode } from '../collection/schemas.ts';
import type { CollectionMutation, PushResult } from './schemas.ts';
import { syncMutations } from './tables.ts';

const selectKnownRows = defineStatement(
  (
    executor,
    {
      userId,
      pinIds,
      mutationIds,
    }: Placeholders<{ userId: string; pinIds: string[]; mutationIds: string[] }>,
  ) =>
    executor
      .select({
        pinIds: selectJsonArray<string>(sql`select id from ${pins} where ${isAnyId(pins.id, pinIds)}`),
        outcomes: selectJsonArray<[string, RejectionCode | null]>(sql`
          select json_build_array(mutation_id, rejection_code) from ${syncMutations}
          where user_id = ${userId} and ${isAnyId(syncMutations.mutationId, mutationIds)}`),
      })
      .from(SINGLE_ROW),
);

type Outcomes = {
  userId: string;
  mutationIds: string[];
  rejectionCodes: (RejectionCode | null)[];
  now: Date;
};

const insertOutcomes = defineStatement(
  (executor, { userId, mutationIds, rejectionCodes, now }: Placeholders<Outcomes>) =>
    executor
      .insert(syncMutations)
      .select(
        sql`select ${userId}::uuid, unnest(${toIdArray(mutationIds)}), unnest(${rejectionCodes}::text[]), ${now}::timestamptz`,
      )
      .onConflictDoNothing(),
);

/** Finds which of the named pins exist, and the outcomes of the mutations that were received before. */
async function findKnownRows({ transaction, userId }: CollectionWriter, mutations: CollectionMutation[]) {
  const pinIds = mutations.flatMap(({ edit }) => ('pinId' in edit ? edit.pinId : []));
  const mutationIds = mutations.map((mutation) => mutation.id);
  const known = getOnlyRow(await selectKnownRows(transaction, { userId, pinIds, mutationIds }));
  return { catalogPinIds: new Set(known.pinIds), outcomes: new Map(known.outcomes) };
}

async function tryMutation(
  writer: CollectionWriter,
  { edit, editedAt }: CollectionMutation,
  now: Date,
): Promise<RejectionCode | null> {
  try {
    // An edit dated in the future would otherwise win against every edit until then.
    await applyEdit(writer, edit, new Date(Math.min(editedAt, now.getTime())));
    return null;
  } catch (error) {
    if (error instanceof EditRejectedError) return error.code;
    throw error;
  }
}

export function pushMutations(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  userId: string,
  mutations: CollectionMutation[],
): Promise<PushResult> {
  return database.transaction((transaction) =>
    writeCollection(transaction, userId, async (writer) => {
      const now = clock.now();
      const { catalogPinIds, outcomes } = await findKnownRows(writer, mutations);

      for (const mutation of mutations) {
        if (outcomes.has(mutation.id)) continue;
        const isPinUnknown = 'pinId' in mutation.edit && !catalogPinIds.has(mutation.edit.pinId);
        outcomes.set(mutation.id, isPinUnknown ? 'pin_not_found' : await tryMutation(writer, mutation, now));
      }

      const results = [...outcomes].map(([mutationId, rejectionCode]) => ({ mutationId, rejectionCode }));
      await insertOutcomes(transaction, {
        userId,
        mutationIds: [...outcomes.keys()],
        rejectionCodes: [...outcomes.values()],
        now,
      });

      // A repeated mutation changes nothing, but its device still needs the rows that it names.
      const pinIds = new Set([...catalogPinIds, ...writer.changedPinIds]);
      const boardIds = mutations.flatMap(({ edit }) => ('boardId' in edit ? edit.boardId : []));
      const changes = await loadChanges(transaction, userId, [...pinIds], boardIds);
      return { results, changes, serverTime: now.getTime() };
    }),
  );
}
