// The CPU-heavy steps of indexing and scanning. Worker threads run these by name.
import { deserialize, serialize } from 'node:v8';
import { DESCRIPTOR_LENGTH } from './features/describe-keypoint.ts';
import {
  CATALOG_FEATURE_COUNT,
  extractFeatures,
  measureSquaredRadius,
  PHOTO_FEATURE_COUNT,
} from './features/extract-features.ts';
import { buildPyramid, convertToColorImage, type RgbImage } from './image/color-image.ts';
import { decodeCatalogImage, decodePhoto } from './image/decode-image.ts';
import type { CatalogIndex } from './load-index.ts';
import { encodeFeatures } from './search/feature-records.ts';
import type { Consensus } from './search/pose-consensus.ts';
import { shortlistImages } from './search/shortlist-images.ts';
import { projectDescriptor, splitRows, trainVocabulary, type Vocabulary } from './search/vocabulary.ts';
import type { VerifiedImage } from './verify/score-matches.ts';
import { encodeTemplate } from './verify/template.ts';
import { verifyCandidate } from './verify/verify-candidate.ts';
import { PHOTO_PYRAMID_LEVEL_COUNT } from './verify/warp-photo.ts';

/** Up to `count` descriptors of a catalog image, spread over its strong and weak features. */
export async function sampleDescriptors({ image, count }: { image: Uint8Array; count: number }) {
  const { descriptors } = extractFeatures(
    convertToColorImage((await decodeCatalogImage(image)).image),
    CATALOG_FEATURE_COUNT,
  );
  const stride = Math.ceil(CATALOG_FEATURE_COUNT / count);
  return splitRows(descriptors, DESCRIPTOR_LENGTH)
    .filter((_, index) => index % stride === 0)
    .map((descriptor) => descriptor.slice());
}

export function createVocabulary(descriptors: Float32Array[]): Uint8Array {
  return serialize(trainVocabulary(descriptors));
}

export async function encodeCatalogImage({
  image,
  vocabulary,
}: {
  image: Uint8Array;
  vocabulary: Uint8Array;
}): Promise<{ records: Uint8Array; template: Uint8Array }> {
  const decoded = await decodeCatalogImage(image);
  const encodeView = (view: RgbImage, featureCount: number) => {
    const features = extractFeatures(convertToColorImage(view), featureCount);
    return new Uint8Array(encodeFeatures(deserialize(vocabulary) as Vocabulary, features).buffer);
  };
  const records = [encodeView(decoded.image, CATALOG_FEATURE_COUNT)];
  // A plain pin's features are mostly on its outline, which looks different on a dark surface.
  if (decoded.imageOnDark) records.push(encodeView(decoded.imageOnDark, CATALOG_FEATURE_COUNT / 2));
  return { records: Buffer.concat(records), template: await encodeTemplate(decoded.image) };
}

export async function shortlistPhoto({ photo, index }: { photo: Uint8Array; index: CatalogIndex }) {
  const rgbImage = await decodePhoto(photo);
  const { frames, descriptors } = extractFeatures(convertToColorImage(rgbImage), PHOTO_FEATURE_COUNT);
  const features = splitRows(descriptors, DESCRIPTOR_LENGTH).map((descriptor, feature) => ({
    frame: frames[feature]!,
    squaredRadius: measureSquaredRadius(rgbImage, frames[feature]!.x, frames[feature]!.y),
    vector: projectDescriptor(index.vocabulary, descriptor),
  }));
  return { rgbImage, candidates: shortlistImages(index.vocabulary, index.segments, features) };
}

export async function verifyCandidates({
  rgbImage,
  candidates,
}: {
  rgbImage: RgbImage;
  candidates: (Consensus & { pinId: string; template: Uint8Array })[];
}): Promise<VerifiedImage[]> {
  const pyramid = buildPyramid(convertToColorImage(rgbImage), PHOTO_PYRAMID_LEVEL_COUNT);
  const images: VerifiedImage[] = [];
  for (const candidate of candidates) {
    images.push({
      pinId: candidate.pinId,
      evidence: await verifyCandidate(pyramid, candidate, candidate.template),
    });
  }
  return images;
}
