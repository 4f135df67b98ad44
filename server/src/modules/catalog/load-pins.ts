// Loads pins in their one API shape, with a single statement for any number of ids.
import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { isAnyId } from '../../db/queries.ts';
import { requireFound } from '../../http/errors.ts';
import { getMediaUrl } from '../media/media-urls.ts';
import type { Pin } from './schemas.ts';
import { characters, pinCharacters, pinImages, pins, pinSets, series } from './tables.ts';

type ImageRow = Pick<
  typeof pinImages.$inferSelect,
  'imageKey' | 'thumbnailKey' | 'greyscaleThumbnailKey' | 'isOpaque'
>;

const PIN_SELECTION = {
  id: pins.id,
  externalId: pins.externalId,
  name: pins.name,
  releaseDate: pins.releaseDate,
  editionType: pins.editionType,
  editionSize: pins.editionSize,
  origin: pins.origin,
  description: pins.description,
  marketValue: pins.marketValue,
  set: { id: pinSets.id, name: pinSets.name, pinCount: pinSets.pinCount },
  series: { id: series.id, name: series.name },
  characters: sql<Pin['characters']>`(
    select coalesce(json_agg(json_build_object('id', ${characters.id}, 'name', ${characters.name})
      order by ${pinCharacters.position}), '[]')
    from ${pinCharacters} join ${characters} on ${characters.id} = ${pinCharacters.characterId}
    where ${pinCharacters.pinId} = ${pins.id})`,
  images: sql<ImageRow[]>`(
    select coalesce(json_agg(json_build_object(
      'imageKey', ${pinImages.imageKey}, 'thumbnailKey', ${pinImages.thumbnailKey},
      'greyscaleThumbnailKey', ${pinImages.greyscaleThumbnailKey}, 'isOpaque', ${pinImages.isOpaque})
      order by ${pinImages.position}), '[]')
    from ${pinImages} where ${pinImages.pinId} = ${pins.id})`,
};

function describeImages(images: ImageRow[]) {
  const [mainImage] = images;
  return {
    imageUrls: images.map((image) => getMediaUrl(image.imageKey)),
    thumbnailUrl: mainImage ? getMediaUrl(mainImage.thumbnailKey) : null,
    greyscaleThumbnailUrl: mainImage ? getMediaUrl(mainImage.greyscaleThumbnailKey) : null,
    isImageOpaque: mainImage?.isOpaque ?? false,
  };
}

/** Unknown ids are absent from the result. */
export async function loadPinsById(executor: Executor, pinIds: readonly string[]): Promise<Map<string, Pin>> {
  if (pinIds.length === 0) return new Map();
  const rows = await executor
    .select(PIN_SELECTION)
    .from(pins)
    .leftJoin(pinSets, eq(pinSets.id, pins.setId))
    .leftJoin(series, eq(series.id, pins.seriesId))
    .where(isAnyId(pins.id, pinIds));
  return new Map(rows.map(({ images, ...pin }) => [pin.id, { ...pin, ...describeImages(images) }]));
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
