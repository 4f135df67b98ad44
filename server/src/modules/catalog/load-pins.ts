// Loads pins in their one API shape, with a single statement for any number of ids.
import { sql } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { defineStatement, type Placeholders } from '../../db/define-statement.ts';
import { toIdArray } from '../../db/queries.ts';
import { requireFound } from '../../http/errors.ts';
import { getMediaUrl } from '../media/media-urls.ts';
import type { Pin } from './schemas.ts';
import { characters, pinCharacters, pinImages, pins, pinSets, series } from './tables.ts';

type ImageRow = Pick<
  typeof pinImages.$inferSelect,
  'imageKey' | 'thumbnailKey' | 'greyscaleThumbnailKey' | 'isOpaque'
>;
type PinRow = Omit<Pin, keyof ReturnType<typeof describeImages>> & { images: ImageRow[] };

const PIN_JSON = sql`json_build_object(
  'id', pin.id, 'externalId', external_id, 'name', name, 'releaseDate', release_date,
  'editionType', edition_type, 'editionSize', edition_size, 'origin', origin,
  'description', description, 'marketValue', market_value,
  'set', (select json_build_object('id', id, 'name', name, 'pinCount', pin_count) from ${pinSets} where id = pin.set_id),
  'series', (select json_build_object('id', id, 'name', name) from ${series} where id = pin.series_id),
  'characters', array(
    select json_build_object('id', id, 'name', name) from ${pinCharacters} join ${characters} on id = character_id
    where pin_id = pin.id order by position),
  'images', array(
    select json_build_object('imageKey', image_key, 'thumbnailKey', thumbnail_key,
      'greyscaleThumbnailKey', greyscale_thumbnail_key, 'isOpaque', is_opaque)
    from ${pinImages} where pin_id = pin.id order by position))`;

const MAX_CACHED_PIN_COUNT = 20_000;
/** Revisions start at 1. */
const UNCACHED_REVISION = '0';
/** Every read checks the revision, so an entry is never stale. Requests share these objects and must not mutate them. */
const cachedPinsById = new Map<string, { revision: string; pin: Pin }>();

/** Returns nothing for a pin that still has the given revision, and a null `row` for one that does not exist. */
const selectChangedPins = defineStatement(
  (executor, { pinIds, revisions }: Placeholders<{ pinIds: string[]; revisions: string[] }>) =>
    executor
      .select({
        id: sql<string>`cached.id`,
        revision: sql<string>`pin.revision`,
        row: sql<PinRow | null>`case when pin.id is not null then ${PIN_JSON} end`,
      })
      .from(
        sql`unnest(${toIdArray(pinIds)}, ${revisions}::bigint[]) as cached (id, revision)
        left join ${pins} as pin on pin.id = cached.id`,
      )
      .where(sql`pin.revision is distinct from cached.revision`),
);

function describeImages(images: ImageRow[]) {
  const [mainImage] = images;
  return {
    imageUrls: images.map((image) => getMediaUrl(image.imageKey)),
    thumbnailUrl: mainImage ? getMediaUrl(mainImage.thumbnailKey) : null,
    greyscaleThumbnailUrl: mainImage ? getMediaUrl(mainImage.greyscaleThumbnailKey) : null,
    isImageOpaque: mainImage?.isOpaque ?? false,
  };
}

function cachePin({ images, ...fields }: PinRow, revision: string): Pin {
  const pin = Object.assign(fields, describeImages(images));
  if (cachedPinsById.size >= MAX_CACHED_PIN_COUNT) cachedPinsById.clear();
  cachedPinsById.set(pin.id, { revision, pin });
  return pin;
}

/** Unknown ids are absent from the result. */
export async function loadPinsById(executor: Executor, pinIds: readonly string[]): Promise<Map<string, Pin>> {
  const pinsById = new Map<string, Pin>();
  if (pinIds.length === 0) return pinsById;
  const uniqueIds = [...new Set(pinIds)];
  const revisions: string[] = [];
  for (const pinId of uniqueIds) {
    const entry = cachedPinsById.get(pinId);
    if (entry) pinsById.set(pinId, entry.pin);
    revisions.push(entry?.revision ?? UNCACHED_REVISION);
  }
  for (const { id, revision, row } of await selectChangedPins(executor, { pinIds: uniqueIds, revisions })) {
    if (row) pinsById.set(id, cachePin(row, revision));
    else pinsById.delete(id);
  }
  return pinsById;
}

/** Returns the pins in the order of `pinIds`, without the unknown ones. */
export function pickPins(pinsById: Map<string, Pin>, pinIds: readonly string[]): Pin[] {
  return pinIds.map((pinId) => pinsById.get(pinId)).filter((pin) => pin !== undefined);
}

export async function loadPins(executor: Executor, pinIds: readonly string[]): Promise<Pin[]> {
  return pickPins(await loadPinsById(executor, pinIds), pinIds);
}

/** Mutates each row to add `pin`: copying a row costs more than the rest of the work on it. */
export async function attachPins<Row extends { pinId: string }>(
  executor: Executor,
  rows: Row[],
): Promise<(Row & { pin: Pin })[]> {
  const pinsById = await loadPinsById(
    executor,
    rows.map((row) => row.pinId),
  );
  return rows.map((row) =>
    Object.assign(row, { pin: requireFound(pinsById.get(row.pinId), `Pin ${row.pinId}`) }),
  );
}

export async function getPin(executor: Executor, pinId: string): Promise<Pin> {
  const [pin] = await loadPins(executor, [pinId]);
  return requireFound(pin, `Pin ${pinId}`);
}
