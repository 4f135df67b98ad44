// Ranks catalog images by the votes of the photo's features that agree on one pose.
import type { Frame } from '../features/extract-features.ts';
import { decodeFrame } from './feature-records.ts';
import { findNeighbors, type Neighbor } from './find-neighbors.ts';
import type { IndexSegment } from './index-segment.ts';
import { findConsensus, type Consensus, type Correspondence } from './pose-consensus.ts';
import type { Vocabulary } from './vocabulary.ts';

/** The images with the most votes, before poses are considered. */
const POSE_CHECK_COUNT = 600;
/** Verifying an image is expensive, and the right one is nearly always among the first few. */
const SHORTLIST_LENGTH = 12;
/** Votes from the photo's edges count less: they are mostly for pins on the same backer card. */
const CENTER_FALLOFF = 1.2;

export interface PhotoFeature {
  frame: Frame;
  vector: Float32Array;
  squaredRadius: number;
}

export interface Candidate extends Consensus {
  imageId: number;
}

interface Vote {
  frame: Frame;
  neighbor: Neighbor;
  weight: number;
}

function convertToCorrespondence({ frame, neighbor: { postings, offset }, weight }: Vote): Correspondence {
  return { photo: frame, catalog: decodeFrame(postings, offset), weight };
}

export function shortlistImages(
  vocabulary: Vocabulary,
  segments: IndexSegment[],
  features: PhotoFeature[],
): Candidate[] {
  const votesByImage = new Map<number, { total: number; votes: Vote[] }>();
  for (const { frame, vector, squaredRadius } of features) {
    const centrality = Math.exp(-CENTER_FALLOFF * squaredRadius);
    for (const neighbor of findNeighbors(vocabulary, segments, vector)) {
      const imageId = neighbor.postings[neighbor.offset]!;
      const weight = neighbor.weight * centrality;
      let tally = votesByImage.get(imageId);
      if (!tally) votesByImage.set(imageId, (tally = { total: 0, votes: [] }));
      // A repeated pattern gets one vote from each photo feature.
      if (tally.votes.at(-1)?.frame !== frame) tally.total += weight;
      tally.votes.push({ frame, neighbor, weight });
    }
  }
  const totals = Float64Array.from(votesByImage.values(), (tally) => tally.total).sort();
  const minimumTotal = totals.at(-POSE_CHECK_COUNT) ?? 0;
  const candidates: Candidate[] = [];
  for (const [imageId, { total, votes }] of votesByImage) {
    if (total >= minimumTotal)
      candidates.push({ imageId, ...findConsensus(votes.map(convertToCorrespondence)) });
  }
  return candidates
    .filter((candidate) => candidate.score > 0)
    .sort((first, second) => second.score - first.score)
    .slice(0, SHORTLIST_LENGTH);
}
