// The `catalog:import` command. docs/catalog-import.md describes the file format.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { Presets, SingleBar } from 'cli-progress';
import { z } from 'zod';
import { createDiskMediaStore } from '../adapters/media-store.ts';
import { systemClock } from '../clock.ts';
import { parseConfig, readEnvironment, storageConfigSchema } from '../config.ts';
import { migrateDatabase, openDatabase } from '../db/database.ts';
import { createLogger } from '../logger.ts';
import { importCatalog, type ImportReport } from '../modules/catalog/import/import-catalog.ts';
import type { ParseOptions } from '../modules/catalog/import/parse-catalog-row.ts';
import { type CatalogFile, readCatalogFile } from '../modules/catalog/import/read-catalog-file.ts';
import { indexCatalogImages } from '../modules/scans/index-catalog-images.ts';
import { TableError } from '../spreadsheet/errors.ts';
import { DATE_ORDERS } from '../spreadsheet/parse-date.ts';
import { runEntryPoint, StartupError } from '../startup-error.ts';

const USAGE = `Usage: catalog:import --file FILE [--image-directory DIRECTORY] [--date-order ${DATE_ORDERS.join('|')}] [--dry-run]`;

function readArguments() {
  // npm runs scripts in the package's directory, and records the caller's in INIT_CWD.
  const resolvePath = (value: string) => path.resolve(process.env.INIT_CWD ?? '', value);
  try {
    const { values } = parseArgs({
      options: {
        file: { type: 'string' },
        'image-directory': { type: 'string' },
        'date-order': { type: 'string' },
        'dry-run': { type: 'boolean', default: false },
      },
    });
    const filePath = resolvePath(z.string().parse(values.file));
    return {
      filePath,
      imageDirectory: resolvePath(values['image-directory'] ?? path.dirname(filePath)),
      dateOrder: z.enum(DATE_ORDERS).optional().parse(values['date-order']),
      isDryRun: values['dry-run'],
    };
  } catch {
    throw new StartupError(USAGE);
  }
}

async function loadFile(filePath: string, options: ParseOptions): Promise<CatalogFile> {
  const content = await readFile(filePath).catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(`Cannot read ${filePath} (${error.code}).`);
  });
  try {
    return readCatalogFile(content, options);
  } catch (error) {
    throw error instanceof TableError ? new StartupError(`${filePath}: ${error.message}`) : error;
  }
}

function printReport(file: CatalogFile, report: ImportReport, isDryRun: boolean): void {
  for (const { rowNumber, message } of file.skippedRows) console.log(`Row ${rowNumber} skipped: ${message}`);
  for (const { rowNumber, message } of report.imageProblems) console.log(`Row ${rowNumber} lacks ${message}`);
  if (file.ignoredHeaders.length > 0) console.log(`Ignored columns: ${file.ignoredHeaders.join(', ')}`);
  console.log(
    `${report.createdCount} created, ${report.updatedCount} updated, ${report.unchangedCount} unchanged, ` +
      `${file.skippedRows.length} skipped, ${report.imageProblems.length} unusable images` +
      (isDryRun ? ' (dry run: nothing was saved)' : ''),
  );
}

await runEntryPoint(async () => {
  const { filePath, imageDirectory, dateOrder, isDryRun } = readArguments();
  const config = parseConfig(storageConfigSchema, readEnvironment());
  const file = await loadFile(filePath, { currency: config.MARKET_CURRENCY, dateOrder });
  const logger = createLogger(config.LOG_LEVEL);
  await migrateDatabase(config.DATABASE_URL, logger);
  const database = openDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE, logger);
  const dependencies = {
    database,
    logger,
    clock: systemClock,
    mediaStore: createDiskMediaStore(config.MEDIA_DIRECTORY),
  };

  const progressBar = new SingleBar({ clearOnComplete: true }, Presets.shades_classic);
  try {
    progressBar.start(file.rows.length, 0);
    const report = await importCatalog(dependencies, file.rows, {
      imageDirectory,
      isDryRun,
      onRowProcessed: () => progressBar.increment(),
    });
    progressBar.stop();
    printReport(file, report, isDryRun);
    if (file.rows.length === 0) process.exitCode = 1;
    if (isDryRun) return;

    console.log('Indexing the images for the scanner');
    progressBar.start(1, 0);
    const { indexedCount, failedCount } = await indexCatalogImages(dependencies, {
      onProgress(processedCount, totalCount) {
        progressBar.setTotal(totalCount);
        progressBar.update(processedCount);
      },
    });
    progressBar.stop();
    console.log(`${indexedCount} images indexed, ${failedCount} failed`);
  } finally {
    progressBar.stop();
    await database.$client.end();
  }
});
