// Checks an uploaded photo and finds the matches that a collector is shown.
import { ApiError } from '../../http/errors.ts';
import { MatcherBusyError, type Match, type Matcher } from '../../matcher/matcher.ts';
import { decodeImage, limitImageWork } from '../media/decode-image.ts';

const STORED_IMAGE_EDGE = 1_024;
const MINIMUM_SCORE = 0.4;
const MAXIMUM_MATCH_COUNT = 10;
const BUSY_RETRY_SECONDS = 2;

/** `image` is the photo as it is stored: a JPEG without metadata. */
export async function matchPhoto(
  matcher: Matcher,
  content: Uint8Array,
): Promise<{ image: Buffer; matches: Match[] }> {
  const image = await limitImageWork(async () => {
    const decoded = await decodeImage(content, STORED_IMAGE_EDGE);
    return decoded.flatten({ background: 'white' }).jpeg({ quality: 90 }).toBuffer();
  });
  const allMatches = await matcher.findMatches(image).catch((error: unknown) => {
    if (!(error instanceof MatcherBusyError)) throw error;
    throw new ApiError('scanner_busy', error.message, { retryAfterSeconds: BUSY_RETRY_SECONDS });
  });
  const matches = allMatches
    .map(({ pinId, score }) => ({ pinId, score: Math.round(score * 100) / 100 }))
    .filter(({ score }) => score >= MINIMUM_SCORE)
    .slice(0, MAXIMUM_MATCH_COUNT);
  return { image, matches };
}
