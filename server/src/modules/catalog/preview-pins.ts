// Chooses up to three pins to stand for a set, series or character, preferring pins that have an image.
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { selectJsonArray } from '../../db/json-columns.ts';
import { loadPinsById, pickPins } from './load-pins.ts';
import type { Pin } from './schemas.ts';
import { getPinSortKeys, pinCharacters, pinImages, pins } from './tables.ts';

const PREVIEW_PIN_COUNT = 3;
/** Bounds the work for a group with thousands of pins. */
const CANDIDATE_COUNT = 24;

const CANDIDATE_QUERIES = {
  set: (setId: SQL) => sql`select id from ${pins} where set_id = ${setId} order by id`,
  series: (seriesId: SQL) =>
    sql`select id from ${pins} where series_id = ${seriesId} order by ${getPinSortKeys(pins).newest} desc, id desc`,
  character: (characterId: SQL) =>
    sql`select pin_id as id from ${pinCharacters} where character_id = ${characterId} order by pin_id`,
};

/** A column for a select list. `groupId` is a column of the enclosing query. */
export function selectPreviewPinIds(groupType: keyof typeof CANDIDATE_QUERIES, groupId: SQLWrapper) {
  const candidates = sql`select id
    from (${CANDIDATE_QUERIES[groupType](sql`${groupId}`)} limit ${sql.raw(`${CANDIDATE_COUNT}`)}) as candidate`;
  const hasImage = sql`(select true from ${pinImages} where pin_id = candidate.id limit 1)`;
  // The second branch runs only if the first finds too few.
  return selectJsonArray<string>(sql`
    ${candidates} where ${hasImage} union all ${candidates} where ${hasImage} is null
    limit ${sql.raw(`${PREVIEW_PIN_COUNT}`)}`);
}

export async function attachPreviewPins<Group extends { previewPinIds: string[] }>(
  executor: Executor,
  groups: Group[],
): Promise<(Group & { previewPins: Pin[] })[]> {
  const pinsById = await loadPinsById(
    executor,
    groups.flatMap((group) => group.previewPinIds),
  );
  return groups.map((group) =>
    Object.assign(group, { previewPins: pickPins(pinsById, group.previewPinIds) }),
  );
}
