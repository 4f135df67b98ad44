// Reads stored pins back in the shape that `savePins` takes, so that they can be compared and edited.
import { eq, type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { MARKET_VALUE_JSON } from './market-values.ts';
import type { PinDraft } from './save-pins.ts';
import { characters, marketValues, pinCharacters, pinImages, pins, pinSets, series } from './tables.ts';

export function loadPinDrafts(executor: Executor, filter: SQL): Promise<PinDraft[]> {
  return executor
    .select({
      id: pins.id,
      importKey: pins.importKey,
      externalId: pins.externalId,
      name: pins.name,
      releaseDate: pins.releaseDate,
      editionType: pins.editionType,
      editionSize: pins.editionSize,
      origin: pins.origin,
      description: pins.description,
      setName: pinSets.name,
      seriesName: series.name,
      characterNames: sql<string[]>`array(
        select ${characters.name} from ${pinCharacters} join ${characters} on ${characters.id} = character_id
        where pin_id = ${pins.id} order by position)`,
      images: sql<PinDraft['images']>`array(
        select json_build_object('contentHash', content_hash, 'isOpaque', is_opaque) from ${pinImages}
        where pin_id = ${pins.id} order by position)`,
      importedValue: sql<PinDraft['importedValue']>`(
        select ${MARKET_VALUE_JSON} from ${marketValues} where pin_id = ${pins.id} and source = 'import')`,
    })
    .from(pins)
    .leftJoin(pinSets, eq(pinSets.id, pins.setId))
    .leftJoin(series, eq(series.id, pins.seriesId))
    .where(filter);
}
