// Loads pins in their one API shape, with a single statement for any number of ids.
import { sql } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { memoizeByExecutor } from '../../db/queries.ts';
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
/** Every read checks the revision, so an entry is never stale. Requests share these objects and must not mutate them. */
const cachedPinsById = new Map<string, { revision: string; pin: Pin }>();

/** `row` is null where the pin still has the given revision. */
const getPinQuery = memoizeByExecutor((executor) =>
  executor
    .select({
      id: sql<string>`pin.id`,
      revision: sql<string>`pin.revision`,
      row: sql<PinRow | null>`case when pin.revision is distinct from cached.revision then ${PIN_JSON} end`,
    })
    .from(
      sql`unnest(${sql.placeholder('pinIds')}::uuid[], ${sql.placeholder('revisions')}::bigint[]) as cached (id, revision)
        join ${pins} as pin on pin.id = cached.id`,
    )
    .prepare('load_pins'),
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
  const entries = new Map(pinIds.map((pinId) => [pinId, cachedPinsById.get(pinId)]));
  const rows = await getPinQuery(executor).execute({
    pinIds: [...entries.keys()],
    revisions: [...entries.values()].map((entry) => entry?.revision ?? null),
  });
  for (const { id, revision, row } of rows) {
    const pin = row ? cachePin(row, revision) : entries.get(id)?.pin;
    if (pin) pinsById.set(id, pin);
  }
  return pinsById;
}

/** Returns the pins in the order of `pinIds`, without the unknown ones. */
export async function loadPins(executor: Executor, pinIds: readonly string[]): Promise<Pin[]> {
  const pinsById = await loadPinsById(executor, pinIds);
  return pinIds.flatMap((pinId) => pinsById.get(pinId) ?? []);
}

/** Adds `pin` to each row that has a `pinId`. */
export async function attachPins<Row extends { pinId: string }>(
  executor: Executor,
  rows: Row[],
): Promise<(Row & { pin: Pin })[]> {
  const pinsById = await loadPinsById(
    executor,
    rows.map((row) => row.pinId),
  );
  return rows.map((row) => ({ ...row, pin: requireFound(pinsById.get(row.pinId), `Pin ${row.pinId}`) }));
}

export async function getPin(executor: Executor, pinId: string): Promise<Pin> {
  const [pin] = await loadPins(executor, [pinId]);
  return requireFound(pin, `Pin ${pinId}`);
}
