// Imports CSV text into a test server's catalog.
import type { TestServer } from '../../../testing/test-server.ts';
import { importCatalog, type ImportOptions } from '../import/import-catalog.ts';
import { readCatalogFile } from '../import/read-catalog-file.ts';

export async function importCsv(server: TestServer, lines: string[], options: Partial<ImportOptions> = {}) {
  const { rows, skippedRows } = readCatalogFile(Buffer.from(lines.join('\n')), { currency: 'USD' });
  const imageDirectory = server.dependencies.config.MEDIA_DIRECTORY;
  return { skippedRows, ...(await importCatalog(server.dependencies, rows, { imageDirectory, ...options })) };
}
