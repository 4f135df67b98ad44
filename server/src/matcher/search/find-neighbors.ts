// Finds the catalog features nearest to one photo feature. The number of postings read is capped, so
// the time hardly grows with the catalog.
import { measureRecordDistance, RECORD_LENGTH } from './feature-records.ts';
import type { IndexSegment } from './index-segment.ts';
import { measureSquaredDistance } from './k-means.ts';
import { NearestList } from './nearest-list.ts';
import { CENTROID_COUNT, selectHalf, type Vocabulary } from './vocabulary.ts';

const CENTROIDS_PER_HALF = 16;
const MAXIMUM_WORD_COUNT = 64;
const MAXIMUM_POSTING_COUNT = 3000;
const NEIGHBOR_COUNT = 24;
/** Between unit vectors. Few true correspondences are further apart. */
export const MAXIMUM_SQUARED_DISTANCE = 0.8;

export interface Neighbor {
  postings: Int32Array;
  offset: number;
  /**
   * How much nearer the neighbour is than the furthest one kept. This acts as an inverse document
   * frequency: a feature that many pins share (a logo, a backer card) has only equally near neighbours.
   */
  weight: number;
}

function findNearestCentroids(point: Float32Array, codebook: Float32Array): NearestList {
  const nearest = new NearestList(CENTROIDS_PER_HALF, Infinity);
  for (let centroid = 0; centroid < CENTROID_COUNT; centroid++) {
    const distance = measureSquaredDistance(point, codebook, centroid * point.length, nearest.bound);
    if (distance < nearest.bound) nearest.insert(centroid, distance);
  }
  return nearest;
}

/** The words nearest to `vector`, nearest first. */
function findNearestWords({ codebooks }: Vocabulary, vector: Float32Array): Float64Array {
  const rows = findNearestCentroids(selectHalf(vector, 0), codebooks[0]!);
  const columns = findNearestCentroids(selectHalf(vector, 1), codebooks[1]!);
  const words = new NearestList(MAXIMUM_WORD_COUNT, Infinity);
  for (let row = 0; row < rows.length; row++) {
    for (
      let column = 0;
      column < columns.length && (row + 1) * (column + 1) <= MAXIMUM_WORD_COUNT;
      column++
    ) {
      const distance = rows.distances[row]! + columns.distances[column]!;
      if (distance < words.bound)
        words.insert(rows.items[row]! * CENTROID_COUNT + columns.items[column]!, distance);
    }
  }
  return words.items;
}

export function findNeighbors(
  vocabulary: Vocabulary,
  segments: IndexSegment[],
  vector: Float32Array,
  distanceTable: Float32Array,
): Neighbor[] {
  const nearest = new NearestList(NEIGHBOR_COUNT, MAXIMUM_SQUARED_DISTANCE);
  let postingCount = 0;
  for (const word of findNearestWords(vocabulary, vector)) {
    if (postingCount >= MAXIMUM_POSTING_COUNT) break;
    for (let segment = 0; segment < segments.length; segment++) {
      const { wordOffsets, postings } = segments[segment]!;
      const end = wordOffsets[word + 1]!;
      for (let offset = wordOffsets[word]!; offset < end; offset += RECORD_LENGTH) {
        const bound = nearest.bound;
        const distance = measureRecordDistance(distanceTable, postings, offset, bound);
        if (distance < bound) nearest.insert(offset * segments.length + segment, distance);
        postingCount++;
      }
    }
  }
  const neighbors: Neighbor[] = [];
  for (let rank = 0; rank < nearest.length; rank++) {
    const item = nearest.items[rank]!;
    neighbors.push({
      postings: segments[item % segments.length]!.postings,
      offset: Math.floor(item / segments.length),
      weight: nearest.bound - nearest.distances[rank]!,
    });
  }
  return neighbors;
}
