// The geometry of the camera's framing guide, on the screen and in the photo.

interface Size {
  width: number;
  height: number;
}

/** The crop is this much wider than the guide, so a pin that overhangs it is still whole. */
const CROP_MARGIN = 1.35;

/** The side of the square guide, which is centred in the camera view. */
export function getGuideSize(view: Size): number {
  return Math.min(view.width * 0.72, view.height * 0.38);
}

/** The centred square of `photo` that was in and around the guide. The live view shows the photo scaled to cover it. */
export function getGuideCrop(view: Size, photo: Size) {
  // By short and long side, because a phone held sideways returns a landscape photo.
  const shortSide = Math.min(photo.width, photo.height);
  const longSide = Math.max(photo.width, photo.height);
  const pixelsPerPoint = Math.min(shortSide / view.width, longSide / view.height);
  const side = Math.floor(Math.min(shortSide, getGuideSize(view) * CROP_MARGIN * pixelsPerPoint));
  return {
    originX: Math.floor((photo.width - side) / 2),
    originY: Math.floor((photo.height - side) / 2),
    width: side,
    height: side,
  };
}
