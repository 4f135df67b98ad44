// Ranks catalog images by the votes of the photo's features that agree on one pose.
import type { Frame } from '../features/extract-features.ts';
import { createDistanceTable, decodeFrame } from './feature-records.ts';
import { findNeighbors } from './find-neighbors.ts';
import type { IndexSegment } from './index-segment.ts';
import { findConsensus, type Consensus, type Correspondence } from './pose-consensus.ts';
import type { Vocabulary } from './vocabulary.ts';

/** The images with the most votes, before poses are considered. */
const POSE_CHECK_COUNT = 1500;
export const SHORTLIST_LENGTH = 24;

export interface PhotoFeature {
  frame: Frame;
  vector: Float32Array;
}

export interface Candidate extends Consensus {
  imageId: number;
}

export function shortlistImages(
  vocabulary: Vocabulary,
  segments: IndexSegment[],
  features: PhotoFeature[],
): Candidate[] {
  const votesByImage = new Map<number, { total: number; correspondences: Correspondence[] }>();
  for (const { frame, vector } of features) {
    const distanceTable = createDistanceTable(vocabulary, vector);
    for (const { postings, offset, weight } of findNeighbors(vocabulary, segments, vector, distanceTable)) {
      const imageId = postings[offset]!;
      let votes = votesByImage.get(imageId);
      if (!votes) votesByImage.set(imageId, (votes = { total: 0, correspondences: [] }));
      // A repeated pattern gets one vote from each photo feature.
      if (votes.correspondences.at(-1)?.photo !== frame) votes.total += weight;
      votes.correspondences.push({ photo: frame, catalog: decodeFrame(postings, offset), weight });
    }
  }
  return [...votesByImage]
    .sort(([, first], [, second]) => second.total - first.total)
    .slice(0, POSE_CHECK_COUNT)
    .map(([imageId, votes]) => ({ imageId, ...findConsensus(votes.correspondences) }))
    .sort((first, second) => second.score - first.score)
    .slice(0, SHORTLIST_LENGTH);
}
