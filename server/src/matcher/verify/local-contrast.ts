// Removes lighting from an image, so that a dim photo and bright stock artwork can be compared.
import { mapPlanes, type ColorImage } from '../image/color-image.ts';
import { blurPlane, createPlane } from '../image/plane.ts';

const NEIGHBORHOOD_SIGMA = 2.2;
/** Chromaticity varies less than luminance but is not affected by reflections on the metal. */
const CHANNEL_GAINS = [1, 1.5, 1.5];
/** Keeps the noise of flat areas from being amplified. */
const NOISE_VARIANCE = 0.02 ** 2;

/** Subtracts each pixel's neighbourhood mean and divides by its neighbourhood's contrast. */
export function normalizeLocalContrast(image: ColorImage): ColorImage {
  const details = mapPlanes(image, (plane) => blurPlane(plane, NEIGHBORHOOD_SIGMA));
  const energy = createPlane(image[0].width, image[0].height);
  const energyData = energy.data;
  for (let channel = 0; channel < details.length; channel++) {
    const source = image[channel]!.data;
    const { data } = details[channel]!;
    const gain = CHANNEL_GAINS[channel]!;
    for (let index = 0; index < data.length; index++) {
      const detail = gain * (source[index]! - data[index]!);
      data[index] = detail;
      energyData[index]! += detail * detail;
    }
  }
  const variances = blurPlane(energy, NEIGHBORHOOD_SIGMA).data;
  for (let index = 0; index < variances.length; index++) {
    const gain = 1 / Math.sqrt(variances[index]! + NOISE_VARIANCE);
    details[0].data[index]! *= gain;
    details[1].data[index]! *= gain;
    details[2].data[index]! *= gain;
  }
  return details;
}
