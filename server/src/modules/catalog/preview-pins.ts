// Adds up to three pins to each set, series or character, preferring pins that have an image.
import { type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { loadPinsById } from './load-pins.ts';
import type { Pin } from './schemas.ts';
import { pinCharacters, pinImages, pins } from './tables.ts';

const PREVIEW_PIN_COUNT = 3;
/** Bounds the work for a group with thousands of pins. */
const CANDIDATE_COUNT = 24;

const CANDIDATE_QUERIES = {
  set: sql`select id from ${pins} where set_id = group_id`,
  series: sql`select id from ${pins} where series_id = group_id`,
  character: sql`select pin_id as id from ${pinCharacters} where character_id = group_id`,
} satisfies Record<string, SQL>;

export async function attachPreviewPins<Group extends { id: string }>(
  executor: Executor,
  groupType: keyof typeof CANDIDATE_QUERIES,
  groups: Group[],
): Promise<(Group & { previewPins: Pin[] })[]> {
  const { rows } = await executor.execute<{ groupId: string; pinIds: string[] }>(sql`
    select group_id as "groupId", array(
      select id from (${CANDIDATE_QUERIES[groupType]} limit ${CANDIDATE_COUNT}) as candidate
      order by (select true from ${pinImages} where pin_id = candidate.id limit 1) nulls last, id
      limit ${PREVIEW_PIN_COUNT}
    ) as "pinIds"
    from unnest(${sql.param(groups.map((group) => group.id))}::uuid[]) as group_id`);
  const pinsById = await loadPinsById(
    executor,
    rows.flatMap((row) => row.pinIds),
  );
  const pinIdsByGroupId = new Map(rows.map((row) => [row.groupId, row.pinIds]));
  return groups.map((group) => ({
    ...group,
    previewPins: (pinIdsByGroupId.get(group.id) ?? []).flatMap((pinId) => pinsById.get(pinId) ?? []),
  }));
}
