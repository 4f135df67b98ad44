// Imports a catalog file's rows in batches. Each batch commits, so an interrupted import can simply be repeated.
import { randomUUID } from 'node:crypto';
import { availableParallelism } from 'node:os';
import { isDeepStrictEqual } from 'node:util';
import { inArray, sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import type { Transaction } from '../../../db/database.ts';
import type { Dependencies } from '../../../dependencies.ts';
import type { CatalogImage } from '../catalog-images.ts';
import { loadPinDrafts } from '../load-pin-drafts.ts';
import { lockCatalog } from '../pin-revisions.ts';
import { refreshSets } from '../save-groups.ts';
import { type PinDraft, type PinFields, savePins } from '../save-pins.ts';
import { characters, pinCharacters, pinImages, pins, pinSets, searchTerms, series } from '../tables.ts';
import { type ImageOptions, importImages } from './import-images.ts';
import type { CatalogRow } from './parse-catalog-row.ts';
import type { RowProblem } from './read-catalog-file.ts';

const BATCH_SIZE = 250;

const EMPTY_FIELDS: Omit<PinFields, 'name'> = {
  externalId: null,
  setName: null,
  seriesName: null,
  characterNames: [],
  releaseDate: null,
  editionType: 'unknown',
  editionSize: null,
  origin: null,
  description: null,
  images: [],
  importedValue: null,
};

type ImportDependencies = Pick<Dependencies, 'database' | 'mediaStore' | 'clock'>;

export interface ImportOptions extends ImageOptions {
  onRowProcessed?: () => void;
}

export interface ImportReport {
  createdCount: number;
  updatedCount: number;
  unchangedCount: number;
  imageProblems: RowProblem[];
}

interface PreparedRow extends CatalogRow {
  images: CatalogImage[] | undefined;
  imageProblems: string[];
}

async function prepareRow(
  dependencies: ImportDependencies,
  row: CatalogRow,
  options: ImportOptions,
): Promise<PreparedRow> {
  const result = row.imagePaths && (await importImages(dependencies, row.imagePaths, options));
  options.onRowProcessed?.();
  return { ...row, images: result?.images, imageProblems: result?.problems ?? [] };
}

function createDraft(row: PreparedRow, stored: PinDraft | undefined): PinDraft {
  // An unreadable file never removes the images that a pin already has.
  const images = row.imageProblems.length > 0 && stored?.images.length ? undefined : row.images;
  const givenFields = Object.entries({ ...row.fields, images }).filter(([, value]) => value !== undefined);
  return {
    ...(stored ?? { ...EMPTY_FIELDS, id: randomUUID(), importKey: row.importKey, name: row.fields.name }),
    ...Object.fromEntries(givenFields),
  };
}

async function saveDeclaredSetSizes(transaction: Transaction, rows: CatalogRow[]): Promise<void> {
  const sizes = rows.flatMap(({ fields, setPinCount }) =>
    setPinCount ? [{ name: fields.setName, size: setPinCount }] : [],
  );
  const { rows: changedSets } = await transaction.execute<{ id: string }>(sql`
    update ${pinSets} set declared_pin_count = declared.size
    from (
      select name, max(size) as size from json_to_recordset(${JSON.stringify(sizes)}) as given (name text, size integer)
      group by name
    ) as declared
    where ${pinSets.name} = declared.name and declared_pin_count is distinct from declared.size
    returning id`);
  await refreshSets(
    transaction,
    changedSets.map((set) => set.id),
  );
}

function saveBatch({ database, clock }: ImportDependencies, rows: PreparedRow[], isDryRun = false) {
  return database.transaction(async (transaction) => {
    await lockCatalog(transaction);
    const storedDrafts = await loadPinDrafts(
      transaction,
      inArray(
        pins.importKey,
        rows.map((row) => row.importKey),
      ),
    );
    const storedByKey = new Map(storedDrafts.map((draft) => [draft.importKey, draft]));
    const changedDrafts = rows
      .map((row) => createDraft(row, storedByKey.get(row.importKey)))
      .filter((draft) => !isDeepStrictEqual(draft, storedByKey.get(draft.importKey)));
    if (!isDryRun) {
      await savePins(transaction, changedDrafts, clock.now());
      await saveDeclaredSetSizes(transaction, rows);
    }
    const createdCount = rows.length - storedDrafts.length;
    return { createdCount, updatedCount: changedDrafts.length - createdCount };
  });
}

export async function importCatalog(
  dependencies: ImportDependencies,
  rows: CatalogRow[],
  options: ImportOptions,
): Promise<ImportReport> {
  const limitConcurrency = pLimit(availableParallelism());
  const report: ImportReport = { createdCount: 0, updatedCount: 0, unchangedCount: 0, imageProblems: [] };

  for (let startIndex = 0; startIndex < rows.length; startIndex += BATCH_SIZE) {
    const batch = await limitConcurrency.map(rows.slice(startIndex, startIndex + BATCH_SIZE), (row) =>
      prepareRow(dependencies, row, options),
    );
    const { createdCount, updatedCount } = await saveBatch(dependencies, batch, options.isDryRun);
    report.createdCount += createdCount;
    report.updatedCount += updatedCount;
    report.unchangedCount += batch.length - createdCount - updatedCount;
    report.imageProblems.push(
      ...batch.flatMap(({ rowNumber, imageProblems }) =>
        imageProblems.map((message) => ({ rowNumber, message })),
      ),
    );
  }
  if (!options.isDryRun && report.createdCount > 0) {
    // The query planner needs statistics now, not when autovacuum next runs.
    await dependencies.database.execute(
      sql`analyze ${pins}, ${pinSets}, ${series}, ${characters}, ${pinCharacters}, ${pinImages}, ${searchTerms}`,
    );
  }
  return report;
}
