// Reads and stores the image files that a catalog row names.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Dependencies } from '../../../dependencies.ts';
import { ApiError } from '../../../http/errors.ts';
import { CellError } from '../../../spreadsheet/errors.ts';
import { type CatalogImage, storeCatalogImage } from '../catalog-images.ts';

export interface ImageOptions {
  imageDirectory: string;
  isDryRun?: boolean;
}

async function readImageFile(imageDirectory: string, imagePath: string): Promise<Buffer> {
  if (/^https?:/i.test(imagePath)) throw new CellError('is a URL; download it into the image directory');
  const filePath = path.resolve(imageDirectory, imagePath.replaceAll('\\', '/'));
  if (path.relative(imageDirectory, filePath).split(path.sep)[0] === '..') {
    throw new CellError('is outside the image directory');
  }
  return readFile(filePath).catch((error: NodeJS.ErrnoException) => {
    throw new CellError(`cannot be read from ${imageDirectory} (${error.code})`);
  });
}

export async function importImages(
  dependencies: Pick<Dependencies, 'database' | 'mediaStore'>,
  imagePaths: string[],
  { imageDirectory, isDryRun }: ImageOptions,
): Promise<{ images: CatalogImage[]; problems: string[] }> {
  const imagesByHash = new Map<string, CatalogImage>();
  const problems: string[] = [];
  for (const imagePath of imagePaths) {
    try {
      const image = await storeCatalogImage(dependencies, await readImageFile(imageDirectory, imagePath), {
        isDryRun,
      });
      imagesByHash.set(image.contentHash, image);
    } catch (error) {
      if (!(error instanceof CellError || error instanceof ApiError)) throw error;
      problems.push(`image "${imagePath}": ${error.message}`);
    }
  }
  return { images: [...imagesByHash.values()], problems };
}
