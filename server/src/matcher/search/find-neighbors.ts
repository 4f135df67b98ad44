// Finds the catalog features nearest to one photo feature. The number of postings read is capped, so
// the time hardly grows with the catalog.
import { measureRecordDistance, RECORD_LENGTH, setQueryVector } from './feature-records.ts';
import type { IndexSegment } from './index-segment.ts';
import { CENTROID_COUNT, measureCentroidDistances } from './k-means.ts';
import { NearestList } from './nearest-list.ts';
import { selectHalf, type Vocabulary } from './vocabulary.ts';

const CENTROIDS_PER_HALF = 16;
const MAXIMUM_WORD_COUNT = 64;
/** Twice as many found no more real pins in a catalog of 40,000. */
const MAXIMUM_POSTING_COUNT = 1500;
const NEIGHBOR_COUNT = 24;
/** Between unit vectors. Few true correspondences are further apart. */
const MAXIMUM_SQUARED_DISTANCE = 0.8;

export interface Neighbor {
  postings: Int32Array;
  offset: number;
  /**
   * How much nearer the neighbour is than the furthest one kept. This acts as an inverse document
   * frequency: a feature that many pins share (a logo, a backer card) has only equally near neighbours.
   */
  weight: number;
}

const centroidDistances = new Float64Array(CENTROID_COUNT);

function findNearestCentroids(point: Float32Array, codebook: Float32Array): NearestList {
  const nearest = new NearestList(CENTROIDS_PER_HALF, Infinity);
  measureCentroidDistances(point, codebook, centroidDistances);
  for (let centroid = 0; centroid < CENTROID_COUNT; centroid++) {
    const distance = centroidDistances[centroid]!;
    if (distance < nearest.bound) nearest.insert(centroid, distance);
  }
  return nearest;
}

/** The words nearest to `vector`, nearest first: a merge of the rows of a table of centroid pairs. */
function* listNearestWords({ codebooks }: Vocabulary, vector: Float32Array): Generator<number> {
  const rows = findNearestCentroids(selectHalf(vector, 0), codebooks[0]!);
  const columns = findNearestCentroids(selectHalf(vector, 1), codebooks[1]!);
  const nextColumns = new Array<number>(CENTROIDS_PER_HALF).fill(0);
  for (let wordCount = 0; wordCount < MAXIMUM_WORD_COUNT; wordCount++) {
    let nearestRow = 0;
    let nearestDistance = Infinity;
    for (let row = 0; row < CENTROIDS_PER_HALF; row++) {
      const column = nextColumns[row]!;
      const distance =
        column < CENTROIDS_PER_HALF ? rows.distances[row]! + columns.distances[column]! : Infinity;
      if (distance < nearestDistance) {
        nearestRow = row;
        nearestDistance = distance;
      }
      if (column === 0) break;
    }
    yield rows.items[nearestRow]! * CENTROID_COUNT + columns.items[nextColumns[nearestRow]!++]!;
  }
}

/** Adds a word's postings to `nearest`, and returns how many there were. */
function scanPostings(segments: IndexSegment[], word: number, nearest: NearestList): number {
  const recordLength = RECORD_LENGTH;
  let bound = nearest.bound;
  let postingCount = 0;
  for (let segment = 0; segment < segments.length; segment++) {
    const { wordOffsets, postings } = segments[segment]!;
    const end = wordOffsets[word + 1]!;
    for (let offset = wordOffsets[word]!; offset < end; offset += recordLength, postingCount++) {
      const distance = measureRecordDistance(postings, offset);
      if (distance >= bound) continue;
      nearest.insert(offset * segments.length + segment, distance);
      bound = nearest.bound;
    }
  }
  return postingCount;
}

export function findNeighbors(
  vocabulary: Vocabulary,
  segments: IndexSegment[],
  vector: Float32Array,
): Neighbor[] {
  setQueryVector(vocabulary, vector);
  const nearest = new NearestList(NEIGHBOR_COUNT, MAXIMUM_SQUARED_DISTANCE);
  let postingCount = 0;
  for (const word of listNearestWords(vocabulary, vector)) {
    postingCount += scanPostings(segments, word, nearest);
    if (postingCount >= MAXIMUM_POSTING_COUNT) break;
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
