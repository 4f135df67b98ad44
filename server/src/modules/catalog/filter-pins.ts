// The filters that narrow both the sorted list of pins and search results.
import { and, eq, lte, type SQL, sql } from 'drizzle-orm';
import type { Placeholders } from '../../db/define-statement.ts';
import type { PinQuery } from './schemas.ts';
import { getPinSortKeys, pinCharacters, pins } from './tables.ts';

export type PinFilter = Pick<
  PinQuery,
  'setId' | 'seriesId' | 'characterId' | 'year' | 'editionType' | 'maxEditionSize'
>;

export function filterPins(filter: Placeholders<PinFilter>): SQL | undefined {
  const { setId, seriesId, characterId, year, editionType, maxEditionSize } = filter;
  return and(
    setId && eq(pins.setId, setId),
    seriesId && eq(pins.seriesId, seriesId),
    characterId &&
      sql`${pins.id} in (select pin_id from ${pinCharacters} where character_id = ${characterId})`,
    year && sql`${getPinSortKeys(pins).newest} between ${year} and ${year}::text || '-12-31'`,
    editionType && eq(pins.editionType, editionType),
    maxEditionSize && lte(pins.editionSize, maxEditionSize),
  );
}
