// Measures how well the aligned photo agrees with a template, in detail and in colour.
import type { ColorImage } from '../image/color-image.ts';
import { blurPlane, createPlane, type Plane } from '../image/plane.ts';
import { measureHomography, type Homography } from './homography.ts';
import { normalizeLocalContrast } from './local-contrast.ts';
import type { Template, TemplateLevel } from './template.ts';
import { warpPhoto } from './warp-photo.ts';

const EPSILON = 1e-6;
const REGION_SIGMA = 2.2;

function computeMean(values: Float32Array, weights: Float32Array): number {
  let sum = 0;
  let totalWeight = EPSILON;
  for (let index = 0; index < values.length; index++) {
    sum += values[index]! * weights[index]!;
    totalWeight += weights[index]!;
  }
  return sum / totalWeight;
}

/** The per-pixel dot product of two images' channels. */
function multiplyImages(first: Plane[], second: Plane[]): Plane {
  const product = createPlane(first[0]!.width, first[0]!.height);
  for (let channel = 0; channel < first.length; channel++) {
    const firstData = first[channel]!.data;
    const secondData = second[channel]!.data;
    for (let index = 0; index < firstData.length; index++)
      product.data[index]! += firstData[index]! * secondData[index]!;
  }
  return product;
}

function mapValues(
  { width, height, data }: Plane,
  transform: (value: number, index: number) => number,
): Plane {
  const output = createPlane(width, height);
  for (let index = 0; index < data.length; index++) output.data[index] = transform(data[index]!, index);
  return output;
}

/** Returns a function that gives the two images' correlation under any pixel weights. */
function prepareCorrelation(first: Plane[], second: Plane[]) {
  const product = multiplyImages(first, second);
  const firstEnergy = multiplyImages(first, first);
  const secondEnergy = multiplyImages(second, second);
  const correlate = ({ data }: Plane) =>
    computeMean(product.data, data) /
    Math.sqrt(computeMean(firstEnergy.data, data) * computeMean(secondEnergy.data, data) + EPSILON);
  return { product, firstEnergy, secondEnergy, correlate };
}

function subtractMeans(planes: Plane[], weights: Plane): Plane[] {
  return planes.map((plane) => {
    const mean = computeMean(plane.data, weights.data);
    return mapValues(plane, (value) => value - mean);
  });
}

function compareDetails(pyramid: ColorImage[], level: TemplateLevel, homography: Homography) {
  const { image, centrality } = warpPhoto(pyramid, level, homography);
  const visible = mapValues(level.foreground, (value, index) => (centrality.data[index]! > 0 ? value : 0));
  const details = prepareCorrelation(normalizeLocalContrast(level.image), normalizeLocalContrast(image));
  return { image, centrality, visible, details };
}

export function compareTemplate(pyramid: ColorImage[], template: Template, homography: Homography) {
  const fine = compareDetails(pyramid, template.fine, homography);
  const { image, centrality, visible, details } = compareDetails(pyramid, template.medium, homography);
  const { width, height } = visible;
  const { scale, distortion } = measureHomography(homography);
  const photoArea = (pyramid[0]![0].width * pyramid[0]![0].height) / (scale * template.medium.pixelSize) ** 2;

  const templateCenter = mapValues(
    visible,
    (value, index) =>
      value * Math.exp(-16 * (((index % width) / width - 0.5) ** 2 + (index / width / height - 0.5) ** 2)),
  );
  const photoCenter = mapValues(visible, (value, index) => value * centrality.data[index]! ** 4);
  const mismatch = blurPlane(
    mapValues(
      details.product,
      (product, index) =>
        visible.data[index]! *
        (details.firstEnergy.data[index]! + details.secondEnergy.data[index]! - 2 * product),
    ),
    REGION_SIGMA,
  );
  const interior = mapValues(visible, (value) => (value > 0.95 ? 1 : 0));
  const expectedColors = subtractMeans(template.medium.image.slice(1), interior);
  const actualColors = subtractMeans(image.slice(1), interior);
  const colors = prepareCorrelation(expectedColors, actualColors);
  const saturationRatio = Math.sqrt(
    (computeMean(colors.firstEnergy.data, interior.data) + 1e-4) /
      (computeMean(colors.secondEnergy.data, interior.data) + 1e-4),
  );
  const colorError = blurPlane(
    mapValues(
      colors.product,
      (product, index) =>
        interior.data[index]! *
        Math.sqrt(
          Math.max(
            0,
            colors.firstEnergy.data[index]! / saturationRatio +
              colors.secondEnergy.data[index]! * saturationRatio -
              2 * product,
          ),
        ),
    ),
    REGION_SIGMA,
  );
  const sum = ({ data }: Plane) => data.reduce((total, value) => total + value, EPSILON);
  const findMaximum = ({ data }: Plane) => data.reduce((maximum, value) => Math.max(maximum, value), 0);
  return {
    fineCorrelation: fine.details.correlate(fine.visible),
    mediumCorrelation: details.correlate(visible),
    interiorCorrelation: details.correlate(interior),
    templateCenterCorrelation: details.correlate(templateCenter),
    photoCenterCorrelation: details.correlate(photoCenter),
    fineCenterCorrelation: fine.details.correlate(
      mapValues(fine.visible, (value, index) => value * fine.centrality.data[index]! ** 4),
    ),
    worstMismatch: findMaximum(mismatch),
    mismatchShare: computeMean(mapValues(mismatch, (value) => (value > 1 ? 1 : 0)).data, visible.data),
    colorCorrelation: colors.correlate(interior),
    rawColorCorrelation: prepareCorrelation(template.medium.image.slice(1), image.slice(1)).correlate(
      interior,
    ),
    luminanceCorrelation: prepareCorrelation(
      subtractMeans([template.medium.image[0]], interior),
      subtractMeans([image[0]], interior),
    ).correlate(interior),
    saturationChange: Math.abs(Math.log(saturationRatio)),
    meanColorError: computeMean(colorError.data, interior.data),
    worstColorError: findMaximum(colorError),
    visibleShare: sum(visible) / sum(template.medium.foreground),
    centerCoverage: Math.sqrt(Math.min(1, sum(photoCenter) / (0.165 * photoArea))),
    distortion: Math.min(1, distortion),
  };
}
