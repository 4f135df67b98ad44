// The one place where untrusted image bytes are checked and decoded.
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';
import { ApiError } from '../../http/errors.ts';
import { LIMITS } from '../../limits.ts';

// Each image is decoded once, so libvips's operation cache would only hold memory.
sharp.cache(false);

/** Bounds how many requests hold pixels. The others wait with their compressed file, which is far smaller. */
export const limitImageWork = pLimit(3);

const SIGNATURES = [/^ffd8ff/, /^89504e470d0a1a0a/, /^52494646.{8}57454250/];

/**
 * Returns the upright sRGB pixels, without metadata, scaled down to fit `maxEdge`.
 * Throws image_too_large, image_unsupported or image_corrupt.
 */
export async function decodeImage(content: Uint8Array, maxEdge: number): Promise<Sharp> {
  if (content.byteLength > LIMITS.imageBytes) {
    throw new ApiError('image_too_large', `file exceeds the limit of ${LIMITS.imageBytes} bytes`);
  }
  // Checking the signature keeps every other decoder of libvips away from uploads.
  const header = Buffer.from(content.subarray(0, 12)).toString('hex');
  if (!SIGNATURES.some((signature) => signature.test(header))) {
    throw new ApiError('image_unsupported', 'file is not a JPEG, PNG or WebP image');
  }
  try {
    const { data, info } = await sharp(content, {
      autoOrient: true,
      failOn: 'error',
      limitInputPixels: LIMITS.imagePixels,
    })
      .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true })
      .toColourspace('srgb')
      .raw()
      .toBuffer({ resolveWithObject: true });
    return sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
  } catch (error) {
    if (error instanceof Error && error.message.includes('pixel limit')) {
      throw new ApiError('image_too_large', `file exceeds the limit of ${LIMITS.imagePixels} pixels`);
    }
    throw new ApiError('image_corrupt', 'file is a truncated or corrupt image');
  }
}
