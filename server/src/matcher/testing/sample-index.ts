// Sample pins as the matcher's stages see them, and a feature store in memory.
import { readSampleImage } from '../../../dev/sample-catalog/sample-photo.ts';
import type { FeatureStore } from '../feature-store.ts';
import { decodeCatalogImage } from '../image/decode-image.ts';
import { createVocabulary, encodeCatalogImage, sampleDescriptors } from '../tasks.ts';

export async function decodeSamplePin(pinName: string) {
  return (await decodeCatalogImage(await readSampleImage(pinName))).image;
}

/** Indexes the named sample pins. A pin's id is its name. */
export async function createSampleStore(pinNames: string[]) {
  const images = await Promise.all(pinNames.map(readSampleImage));
  const descriptors = await Promise.all(images.map((image) => sampleDescriptors({ image, count: 320 })));
  const vocabulary = createVocabulary(descriptors.flat());
  const rows: { id: number; pinId: string; records: Uint8Array; template: Uint8Array }[] = [];

  async function addImage(pinId: string, image: Uint8Array): Promise<void> {
    const features = await encodeCatalogImage({ image, vocabulary });
    rows.push({ id: rows.length + 1, pinId, ...features });
  }
  for (const [index, image] of images.entries()) await addImage(pinNames[index]!, image);

  const store: FeatureStore = {
    readRevision: () => Promise.resolve({ vocabularyId: 1, lastImageId: rows.length }),
    readVocabulary: () => Promise.resolve(vocabulary),
    readRecords: ({ lastImageId }, afterImageId, limit) =>
      Promise.resolve(rows.slice(afterImageId, lastImageId).slice(0, limit)),
    readTemplates: (imageIds) => Promise.resolve(rows.filter((row) => imageIds.includes(row.id))),
  };
  return { store, addImage };
}
