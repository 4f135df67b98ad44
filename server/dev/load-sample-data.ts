// Loads the fictional catalog and collectors. On a database that has them, it changes nothing.
import { readFile } from 'node:fs/promises';
import type { Dependencies } from '../src/dependencies.ts';
import { importCatalog } from '../src/modules/catalog/import/import-catalog.ts';
import { readCatalogFile } from '../src/modules/catalog/import/read-catalog-file.ts';
import { indexCatalogImages } from '../src/modules/scans/index-catalog-images.ts';
import { loadSampleCollection } from './load-sample-collection.ts';
import { SAMPLE_CATALOG_FILE, SAMPLE_IMAGE_DIRECTORY } from './sample-catalog/paths.ts';
import { SAMPLE_COLLECTIONS } from './sample-collections.ts';
import { findOrCreateCollector, SAMPLE_COLLECTORS } from './sample-collectors.ts';

async function loadSampleCatalog(dependencies: Dependencies): Promise<void> {
  const file = readCatalogFile(await readFile(SAMPLE_CATALOG_FILE), {
    currency: dependencies.config.MARKET_CURRENCY,
  });
  const report = await importCatalog(dependencies, file.rows, { imageDirectory: SAMPLE_IMAGE_DIRECTORY });
  const [problem] = [...file.skippedRows, ...report.imageProblems];
  if (problem) throw new Error(`Sample catalog, row ${problem.rowNumber}: ${problem.message}`);
  await indexCatalogImages(dependencies);
}

export async function loadSampleData(dependencies: Dependencies): Promise<void> {
  await loadSampleCatalog(dependencies);
  for (const { handle } of SAMPLE_COLLECTORS) {
    const userId = await findOrCreateCollector(dependencies, handle);
    const collection = SAMPLE_COLLECTIONS[handle];
    if (collection) await loadSampleCollection(dependencies, userId, collection);
  }
}
