// Measures how well the aligned photo agrees with a template, in detail and in colour.
import type { ColorImage } from '../image/color-image.ts';
import { blurPlane, computeWeightedMean, createPlane, mapValues, type Plane } from '../image/plane.ts';
import { adaptBackground } from './adapt-background.ts';
import { measureScale, type Homography } from './homography.ts';
import { normalizeLocalContrast } from './local-contrast.ts';
import { TEMPLATE_PIXEL_SIZE, type Template } from './template.ts';
import { warpPhoto } from './warp-photo.ts';

const EPSILON = 1e-6;
/** The size of the smallest region whose colour can tell two pins apart, in template pixels. */
const REGION_SIGMA = 2.2;
/** Keeps the saturation of a grey pin from being scaled up. */
const COLOR_NOISE_VARIANCE = 1e-4;
/** The mean of centrality to the fourth power over a whole photo. */
const MEAN_CENTER_WEIGHT = 0.165;

/** The per-pixel dot product of two images' channels. */
function multiplyImages(first: Plane[], second: Plane[]): Plane {
  const product = createPlane(first[0]!.width, first[0]!.height);
  const { data } = product;
  for (let channel = 0; channel < first.length; channel++) {
    const firstData = first[channel]!.data;
    const secondData = second[channel]!.data;
    for (let index = 0; index < data.length; index++) data[index]! += firstData[index]! * secondData[index]!;
  }
  return product;
}

function computeProducts(expected: Plane[], actual: Plane[]) {
  return {
    cross: multiplyImages(expected, actual),
    expected: multiplyImages(expected, expected),
    actual: multiplyImages(actual, actual),
  };
}

function computeCorrelation(
  { cross, expected, actual }: ReturnType<typeof computeProducts>,
  weights: Plane,
): number {
  const energy = computeWeightedMean(expected, weights) * computeWeightedMean(actual, weights);
  return computeWeightedMean(cross, weights) / Math.sqrt(energy + EPSILON);
}

function sumValues({ data }: Plane): number {
  return data.reduce((sum, value) => sum + value, EPSILON);
}

/** Ignores a colour cast and a change of saturation. */
function compareColors(template: ColorImage, photo: ColorImage, interior: Plane) {
  const centerChromaticity = (image: ColorImage) =>
    image.slice(1).map((plane) => {
      const mean = computeWeightedMean(plane, interior);
      return mapValues(plane, (value) => value - mean);
    });
  const products = computeProducts(centerChromaticity(template), centerChromaticity(photo));
  const { cross, expected, actual } = products;
  const saturationRatio = Math.sqrt(
    (computeWeightedMean(expected, interior) + COLOR_NOISE_VARIANCE) /
      (computeWeightedMean(actual, interior) + COLOR_NOISE_VARIANCE),
  );
  const errors = mapValues(cross, (product, index) => {
    const squaredError =
      expected.data[index]! / saturationRatio + actual.data[index]! * saturationRatio - 2 * product;
    return interior.data[index]! * Math.sqrt(Math.max(0, squaredError));
  });
  return {
    colorCorrelation: computeCorrelation(products, interior),
    worstColorError: Math.max(...blurPlane(errors, REGION_SIGMA).data),
  };
}

export function compareTemplate(pyramid: ColorImage[], template: Template, homography: Homography) {
  const photo = warpPhoto(pyramid, template, homography);
  const centrality = photo.centrality.data;
  const visible = mapValues(template.foreground, (value, index) => (centrality[index]! > 0 ? value : 0));
  const center = mapValues(visible, (value, index) => value * (centrality[index]! ** 2) ** 2);
  const interior = mapValues(visible, (value) => (value > 0.95 ? 1 : 0));
  const details = computeProducts(
    normalizeLocalContrast(adaptBackground(template, photo)),
    normalizeLocalContrast(photo.image),
  );
  const { width, height } = pyramid[0]![0];
  const photoArea = (width * height) / (measureScale(homography) * TEMPLATE_PIXEL_SIZE) ** 2;
  return {
    ...compareColors(template.image, photo.image, interior),
    /** Agreement of detail where the pin is: in the middle of the photo. */
    centerCorrelation: computeCorrelation(details, center),
    /** Agreement anywhere. Above centerCorrelation, it points to the same frame or card with another pin. */
    overallCorrelation: computeCorrelation(details, visible),
    /** How much of the photo's middle the template explains. Low for a logo in a corner. */
    centerCoverage: Math.sqrt(Math.min(1, sumValues(center) / (MEAN_CENTER_WEIGHT * photoArea))),
    visibleShare: sumValues(visible) / sumValues(template.foreground),
  };
}
