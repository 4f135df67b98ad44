// Creates sets, series and characters by name, and keeps their derived columns current.
import { and, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { isAnyId } from '../../db/queries.ts';
import { characters, pinCharacters, pins, pinSets, series } from './tables.ts';

export interface GroupIds {
  setIds: string[];
  seriesIds: string[];
  characterIds: string[];
}

/** Returns a function from name to id. The caller holds the catalog lock. */
export async function findOrCreateGroups(
  transaction: Transaction,
  table: typeof pinSets | typeof series | typeof characters,
  names: (string | null)[],
): Promise<(name: string | null) => string | null> {
  const nameArray = sql`${sql.param([...new Set(names.filter(Boolean))])}::text[]`;
  await transaction.execute(
    sql`insert into ${table} (name) select unnest(${nameArray}) on conflict do nothing`,
  );
  const rows = await transaction
    .select({ id: table.id, name: table.name })
    .from(table)
    .where(sql`${table.name} = any(${nameArray})`);
  const idsByName = new Map<string | null, string>(rows.map((row) => [row.name, row.id]));
  return (name) => idsByName.get(name) ?? null;
}

export async function findGroupIds(transaction: Transaction, pinIds: string[]): Promise<GroupIds> {
  const rows = await transaction
    .select({ setId: pins.setId, seriesId: pins.seriesId, characterId: pinCharacters.characterId })
    .from(pins)
    .leftJoin(pinCharacters, sql`${pinCharacters.pinId} = ${pins.id}`)
    .where(isAnyId(pins.id, pinIds));
  return {
    setIds: rows.flatMap((row) => row.setId ?? []),
    seriesIds: rows.flatMap((row) => row.seriesId ?? []),
    characterIds: rows.flatMap((row) => row.characterId ?? []),
  };
}

export async function refreshSets(transaction: Transaction, setIds: string[]): Promise<void> {
  const fromItsPins = sql`from ${pins} where set_id = ${pinSets.id}`;
  const pinCount = sql`greatest(${pinSets.declaredPinCount}, (select count(*) ${fromItsPins}))`;
  const resizedSets = await transaction
    .update(pinSets)
    .set({ pinCount })
    .where(and(isAnyId(pinSets.id, setIds), sql`${pinSets.pinCount} <> ${pinCount}`))
    .returning({ id: pinSets.id });
  // A pin's representation includes its set's pinCount.
  await transaction
    .update(pins)
    .set({ revision: sql`default` })
    .where(
      isAnyId(
        pins.setId,
        resizedSets.map((set) => set.id),
      ),
    );
  await transaction
    .update(pinSets)
    .set({
      releaseDate: sql`(select coalesce(min(${pins.releaseDate}), '') ${fromItsPins})`,
      seriesId: sql`(select mode() within group (order by ${pins.seriesId}) ${fromItsPins})`,
    })
    .where(isAnyId(pinSets.id, setIds));
}

export async function refreshGroups(transaction: Transaction, groupIdLists: GroupIds[]): Promise<void> {
  const collectIds = (key: keyof GroupIds) => [...new Set(groupIdLists.flatMap((groupIds) => groupIds[key]))];
  await refreshSets(transaction, collectIds('setIds'));
  await transaction
    .update(series)
    .set({ pinCount: sql`(select count(*) from ${pins} where series_id = ${series.id})` })
    .where(isAnyId(series.id, collectIds('seriesIds')));
  await transaction
    .update(characters)
    .set({ pinCount: sql`(select count(*) from ${pinCharacters} where character_id = ${characters.id})` })
    .where(isAnyId(characters.id, collectIds('characterIds')));
}
