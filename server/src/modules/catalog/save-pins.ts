// Creates or replaces catalog pins, with their groups, images, imported values and search terms.
import { and, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { createUpsertSet, isAnyId } from '../../db/queries.ts';
import { type CatalogImage, getRenditionKeys } from './catalog-images.ts';
import { saveMarketValues } from './market-values.ts';
import { lockCatalog } from './pin-revisions.ts';
import { findGroupIds, findOrCreateGroups, refreshGroups } from './save-groups.ts';
import type { MarketValue, Pin } from './schemas.ts';
import { characters, pinCharacters, pinImages, pins, pinSets, searchTerms, series } from './tables.ts';

export interface PinFields extends Pick<
  Pin,
  'externalId' | 'name' | 'releaseDate' | 'editionType' | 'editionSize' | 'origin' | 'description'
> {
  setName: string | null;
  seriesName: string | null;
  characterNames: string[];
  /** From `storeCatalogImage`, without duplicates. */
  images: CatalogImage[];
  importedValue: MarketValue | null;
}

export interface PinDraft extends PinFields {
  id: string;
  importKey: string | null;
}

async function savePinRows(transaction: Transaction, drafts: PinDraft[], now: Date): Promise<void> {
  const getSetId = await findOrCreateGroups(
    transaction,
    pinSets,
    drafts.map((draft) => draft.setName),
  );
  const getSeriesId = await findOrCreateGroups(
    transaction,
    series,
    drafts.map((draft) => draft.seriesName),
  );
  const rows = drafts.map(({ setName, seriesName, characterNames, images, importedValue, ...columns }) => ({
    ...columns,
    setId: getSetId(setName),
    seriesId: getSeriesId(seriesName),
    groupNames: [setName, seriesName, ...characterNames].join(' '),
    createdAt: now,
  }));
  const set = createUpsertSet(pins, [
    'externalId',
    'name',
    'setId',
    'seriesId',
    'releaseDate',
    'editionType',
    'editionSize',
    'origin',
    'description',
    'groupNames',
    'revision',
  ]);
  await transaction.insert(pins).values(rows).onConflictDoUpdate({ target: pins.id, set });
}

async function saveCharacters(transaction: Transaction, drafts: PinDraft[]): Promise<void> {
  const getId = await findOrCreateGroups(
    transaction,
    characters,
    drafts.flatMap((draft) => draft.characterNames),
  );
  const rows = drafts.flatMap(({ id, characterNames }) =>
    characterNames
      .flatMap((name) => getId(name) ?? [])
      .map((characterId, position) => ({ pinId: id, characterId, position })),
  );
  await transaction.delete(pinCharacters).where(
    isAnyId(
      pinCharacters.pinId,
      drafts.map((draft) => draft.id),
    ),
  );
  if (rows.length > 0) await transaction.insert(pinCharacters).values(rows);
}

/** An image that stays keeps its row, and with it whatever was computed from it. */
async function saveImages(transaction: Transaction, drafts: PinDraft[], now: Date): Promise<void> {
  const rows = drafts.flatMap(({ id, images }) =>
    images.map((image, position) => ({
      pinId: id,
      position,
      ...image,
      ...getRenditionKeys(image.contentHash),
      createdAt: now,
    })),
  );
  const keptRows =
    rows.length === 0
      ? []
      : await transaction
          .insert(pinImages)
          .values(rows)
          .onConflictDoUpdate({
            target: [pinImages.pinId, pinImages.contentHash],
            set: createUpsertSet(pinImages, ['position']),
          })
          .returning({ id: pinImages.id });
  const isKept = isAnyId(
    pinImages.id,
    keptRows.map((row) => row.id),
  );
  await transaction.delete(pinImages).where(
    and(
      isAnyId(
        pinImages.pinId,
        drafts.map((draft) => draft.id),
      ),
      sql`not ${isKept}`,
    ),
  );
}

/** Pass at most a few hundred drafts at a time. */
export async function savePins(transaction: Transaction, drafts: PinDraft[], now: Date): Promise<void> {
  if (drafts.length === 0) return;
  const pinIds = drafts.map((draft) => draft.id);
  await lockCatalog(transaction);
  const previousGroupIds = await findGroupIds(transaction, pinIds);

  await savePinRows(transaction, drafts, now);
  await saveCharacters(transaction, drafts);
  await saveImages(transaction, drafts, now);
  await saveMarketValues(
    transaction,
    'import',
    drafts.map(({ id, importedValue }) => ({ pinId: id, value: importedValue })),
    now,
  );
  await refreshGroups(transaction, [previousGroupIds, await findGroupIds(transaction, pinIds)]);
  await transaction.execute(sql`
    insert into ${searchTerms}
    select distinct term from ${pins}, unnest(tsvector_to_array(${pins.searchVector})) as term
    where ${isAnyId(pins.id, pinIds)} and term !~ '[0-9]'
    on conflict do nothing`);
}
