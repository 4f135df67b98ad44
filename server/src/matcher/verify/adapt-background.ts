// Repaints a template's plain background in the colour that surrounds the pin in the photo. Otherwise a
// pin's outline would be dark on white in the catalog and light on black in the photo.
import type { ColorImage } from '../image/color-image.ts';
import { computeWeightedMean, mapValues } from '../image/plane.ts';
import type { Template } from './template.ts';
import type { WarpedPhoto } from './warp-photo.ts';

export function adaptBackground({ image, foreground }: Template, photo: WarpedPhoto): ColorImage {
  const background = mapValues(foreground, (value, index) =>
    value < 0.05 && photo.centrality.data[index]! > 0 ? 1 : 0,
  );
  const adaptChannel = (channel: 0 | 1 | 2) => {
    const change =
      computeWeightedMean(photo.image[channel], background) - computeWeightedMean(image[channel], background);
    return mapValues(image[channel], (value, index) => value + change * (1 - foreground.data[index]!));
  };
  return [adaptChannel(0), adaptChannel(1), adaptChannel(2)];
}
