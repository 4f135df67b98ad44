// Resamples the photo onto a template's pixel grid.
import { mapPlanes, type ColorImage } from '../image/color-image.ts';
import { createPlane, samplePlane, type Plane } from '../image/plane.ts';
import { measureScale, transformPoint, type Homography } from './homography.ts';
import { getTemplateCoordinate, TEMPLATE_PIXEL_SIZE, type Template } from './template.ts';

export const PHOTO_PYRAMID_LEVEL_COUNT = 5;

export interface WarpedPhoto {
  image: ColorImage;
  /** 1 at the centre of the photo, falling towards its edges, and 0 outside it. */
  centrality: Plane;
}

export function warpPhoto(pyramid: ColorImage[], template: Template, homography: Homography): WarpedPhoto {
  const { width, height } = template.foreground;
  const { width: photoWidth, height: photoHeight } = pyramid[0]![0];
  // The photo level whose resolution is nearest to the template's, so that both are equally sharp.
  const step = measureScale(homography) * TEMPLATE_PIXEL_SIZE;
  const level = Math.min(pyramid.length - 1, Math.max(0, Math.round(Math.log2(step) - 0.2) || 0));
  const [luminance, redGreen, yellowBlue] = pyramid[level]!;
  const reduction = 2 ** -level;

  const image = mapPlanes(template.image, () => createPlane(width, height));
  const centrality = createPlane(width, height);
  for (let row = 0; row < height; row++) {
    const templateY = getTemplateCoordinate(row);
    for (let column = 0; column < width; column++) {
      const { x, y } = transformPoint(homography, getTemplateCoordinate(column), templateY);
      const index = row * width + column;
      image[0].data[index] = samplePlane(luminance, x * reduction, y * reduction);
      image[1].data[index] = samplePlane(redGreen, x * reduction, y * reduction);
      image[2].data[index] = samplePlane(yellowBlue, x * reduction, y * reduction);
      const offsetX = (2 * x) / photoWidth - 1;
      const offsetY = (2 * y) / photoHeight - 1;
      const isVisible = Math.abs(offsetX) < 1 && Math.abs(offsetY) < 1;
      if (isVisible) centrality.data[index] = (1 - offsetX * offsetX) * (1 - offsetY * offsetY);
    }
  }
  return { image, centrality };
}
