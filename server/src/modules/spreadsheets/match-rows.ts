// Finds the catalog pins that a collection file's rows name, in three statements however long the file is.
import { type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { pins, pinSets } from '../catalog/tables.ts';
import type { Cells } from './parse-collection-row.ts';

interface Candidate extends Record<string, unknown> {
  rowIndex: number;
  pinId: string;
  /** The row has no name, or one of the two names contains the other. */
  agreesOnName: boolean;
  /** The row has no set, or the pin's. */
  agreesOnSet: boolean;
}

export interface RowMatch {
  pinId: string | null;
  candidateIds: string[];
}

/** More pins than this under one name cannot be told apart by eye. */
const MAX_CANDIDATE_COUNT = 12;

async function findCandidates(
  executor: Executor,
  rows: Cells[],
  condition: SQL,
): Promise<Map<number, Candidate[]>> {
  const toArray = (column: keyof Cells) => sql`${sql.param(rows.map((cells) => cells[column]))}::text[]`;
  const result = await executor.execute<Candidate>(sql`
    with file_rows as materialized (
      select position::int - 1 as row_index, lanyard_id, catalog_number,
        normalize_search_text(name) as sort_name, normalize_search_text(set_name) as set_sort_name
      from unnest(${toArray('lanyard_id')}, ${toArray('catalog_number')}, ${toArray('name')}, ${toArray('set')})
        with ordinality as entry (lanyard_id, catalog_number, name, set_name, position)
    ), candidates as (
      select row_index, ${pins.id} as pin_id,
        strpos(${pins.sortName}, file_rows.sort_name) > 0 or strpos(file_rows.sort_name, ${pins.sortName}) > 0 as agrees_on_name,
        set_sort_name in ('', coalesce(${pinSets.sortName}, '')) as agrees_on_set
      from file_rows join ${pins} on ${condition} left join ${pinSets} on ${pinSets.id} = ${pins.setId}
    )
    select row_index as "rowIndex", pin_id as "pinId", agrees_on_name as "agreesOnName", agrees_on_set as "agreesOnSet"
    from (select *, row_number() over (partition by row_index order by agrees_on_set desc, pin_id) as rank from candidates) as ranked
    where rank <= ${MAX_CANDIDATE_COUNT}`);
  const candidatesByRow = new Map<number, Candidate[]>();
  for (const candidate of result.rows) {
    candidatesByRow.set(candidate.rowIndex, [...(candidatesByRow.get(candidate.rowIndex) ?? []), candidate]);
  }
  return candidatesByRow;
}

function chooseMatch(byId: Candidate[], byNumber: Candidate[], byName: Candidate[]): RowMatch {
  // A number counts only if the name agrees: an "ID" column often holds the collector's own numbering.
  const inSet = byName.filter(({ agreesOnSet }) => agreesOnSet);
  const exactMatch =
    byId[0] ??
    byNumber.find(({ agreesOnName }) => agreesOnName) ??
    (inSet.length === 1 ? inSet[0] : undefined);
  if (exactMatch) return { pinId: exactMatch.pinId, candidateIds: [] };
  const candidates = [...byNumber, ...(inSet.length > 0 ? inSet : byName)];
  return { pinId: null, candidateIds: candidates.map(({ pinId }) => pinId) };
}

export async function matchRows(executor: Executor, rows: Cells[]): Promise<RowMatch[]> {
  const byId = await findCandidates(executor, rows, sql`${pins.id}::text = lanyard_id`);
  const byNumber = await findCandidates(executor, rows, sql`${pins.externalId} = catalog_number`);
  const byName = await findCandidates(
    executor,
    rows,
    sql`${pins.sortName} = file_rows.sort_name and file_rows.sort_name <> ''`,
  );
  return rows.map((_cells, index) =>
    chooseMatch(byId.get(index) ?? [], byNumber.get(index) ?? [], byName.get(index) ?? []),
  );
}
