// Finds the largest group of correspondences that agree on one position, scale and rotation.
import type { Frame } from '../features/extract-features.ts';

/** Each correspondence proposes a pose; only the strongest proposals are tried. */
const PROPOSAL_COUNT = 10;
const ANGLE_TOLERANCE = 0.5;
const SCALE_TOLERANCE = 1.5;
/** In catalog pixels. The error of a proposal's scale and angle adds a share of the distance from it. */
const POSITION_TOLERANCE = 6;
const POSITION_TOLERANCE_SHARE = 0.25;
/** Features this close in the catalog image describe one detail, and share its vote (burstiness). */
const BURST_CELL_SIZE = 16;

export interface Correspondence {
  photo: Frame;
  catalog: Frame;
  weight: number;
}

export interface Consensus {
  inliers: Correspondence[];
  score: number;
}

/** Several times faster than Math.hypot. */
function measureLength(x: number, y: number): number {
  return Math.sqrt(x * x + y * y);
}

function selectAgreeing(proposal: Correspondence, correspondences: Correspondence[]): Correspondence[] {
  const scale = proposal.catalog.sigma / proposal.photo.sigma;
  const rotation = proposal.catalog.angle - proposal.photo.angle;
  const cosine = scale * Math.cos(rotation);
  const sine = scale * Math.sin(rotation);
  return correspondences.filter(({ photo, catalog }) => {
    const scaleRatio = catalog.sigma / photo.sigma / scale;
    if (scaleRatio > SCALE_TOLERANCE || scaleRatio < 1 / SCALE_TOLERANCE) return false;
    if (Math.cos(catalog.angle - photo.angle - rotation) < Math.cos(ANGLE_TOLERANCE)) return false;
    const photoX = photo.x - proposal.photo.x;
    const photoY = photo.y - proposal.photo.y;
    const catalogX = catalog.x - proposal.catalog.x;
    const catalogY = catalog.y - proposal.catalog.y;
    const error = measureLength(
      cosine * photoX - sine * photoY - catalogX,
      sine * photoX + cosine * photoY - catalogY,
    );
    return error < POSITION_TOLERANCE + POSITION_TOLERANCE_SHARE * measureLength(catalogX, catalogY);
  });
}

/** `inliers` is sorted by descending weight. The nth vote from one cell counts 1/n. */
function scoreInliers(inliers: Correspondence[]): number {
  const voteCounts = new Map<number, number>();
  let score = 0;
  for (const { catalog, weight } of inliers) {
    const cell = Math.floor(catalog.x / BURST_CELL_SIZE) * 256 + Math.floor(catalog.y / BURST_CELL_SIZE);
    const voteCount = (voteCounts.get(cell) ?? 0) + 1;
    voteCounts.set(cell, voteCount);
    score += weight / voteCount;
  }
  return score;
}

export function findConsensus(correspondences: Correspondence[]): Consensus {
  const sorted = correspondences.toSorted((first, second) => second.weight - first.weight);
  let best: Consensus = { inliers: [], score: 0 };
  for (const proposal of sorted.slice(0, PROPOSAL_COUNT)) {
    const inliers = selectAgreeing(proposal, sorted);
    const score = scoreInliers(inliers);
    if (score > best.score) best = { inliers, score };
  }
  return best;
}
