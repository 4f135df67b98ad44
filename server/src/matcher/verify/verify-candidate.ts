// Aligns one shortlisted image with the photo and collects the evidence that they show the same pin.
import type { ColorImage } from '../image/color-image.ts';
import type { Consensus } from '../search/pose-consensus.ts';
import { alignTemplate } from './align-template.ts';
import { compareTemplate } from './compare-template.ts';
import { estimateHomography } from './homography.ts';
import { decodeTemplate } from './template.ts';

export async function verifyCandidate(
  pyramid: ColorImage[],
  { inliers, score }: Consensus,
  encodedTemplate: Uint8Array,
) {
  const template = await decodeTemplate(encodedTemplate);
  const homography = alignTemplate(pyramid, template, estimateHomography(inliers));
  return { logVotes: Math.log(score + 0.1), ...compareTemplate(pyramid, template, homography) };
}

export type Evidence = Awaited<ReturnType<typeof verifyCandidate>>;
