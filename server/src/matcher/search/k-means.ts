// Lloyd's k-means over flat typed arrays.

export const CENTROID_COUNT = 512;
const ITERATION_COUNT = 6;

/** Writes the squared distance from `point`, whose length is a multiple of 4, to each centroid. */
export function measureCentroidDistances(
  point: Float32Array,
  centroids: Float32Array,
  distances: Float64Array,
): void {
  const dimensionCount = point.length;
  distances.fill(0);
  // Four dimensions at a time stay in registers. This loop dominates indexing.
  for (let dimension = 0; dimension < dimensionCount; dimension += 4) {
    const first = point[dimension]!;
    const second = point[dimension + 1]!;
    const third = point[dimension + 2]!;
    const fourth = point[dimension + 3]!;
    for (
      let centroid = 0, offset = dimension;
      centroid < distances.length;
      centroid++, offset += dimensionCount
    ) {
      distances[centroid]! +=
        (first - centroids[offset]!) ** 2 +
        (second - centroids[offset + 1]!) ** 2 +
        ((third - centroids[offset + 2]!) ** 2 + (fourth - centroids[offset + 3]!) ** 2);
    }
  }
}

const centroidDistances = new Float64Array(CENTROID_COUNT);

export function findNearestCentroid(point: Float32Array, centroids: Float32Array): number {
  measureCentroidDistances(point, centroids, centroidDistances);
  let nearest = 0;
  let nearestDistance = Infinity;
  for (let centroid = 0; centroid < centroidDistances.length; centroid++) {
    if (centroidDistances[centroid]! < nearestDistance) {
      nearestDistance = centroidDistances[centroid]!;
      nearest = centroid;
    }
  }
  return nearest;
}

/** Deterministic: starts from evenly spaced points. `points` is not empty. */
export function trainCentroids(points: Float32Array[]): Float32Array {
  const dimensionCount = points[0]!.length;
  const centroids = new Float32Array(CENTROID_COUNT * dimensionCount);
  for (let centroid = 0; centroid < CENTROID_COUNT; centroid++) {
    centroids.set(
      points[Math.floor((centroid * points.length) / CENTROID_COUNT)]!,
      centroid * dimensionCount,
    );
  }
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const sums = new Float64Array(centroids.length);
    const memberCounts = new Uint32Array(CENTROID_COUNT);
    for (const point of points) {
      const centroid = findNearestCentroid(point, centroids);
      memberCounts[centroid]!++;
      for (let index = 0; index < dimensionCount; index++)
        sums[centroid * dimensionCount + index]! += point[index]!;
    }
    sums.forEach((sum, index) => {
      const memberCount = memberCounts[Math.floor(index / dimensionCount)]!;
      if (memberCount > 0) centroids[index] = sum / memberCount;
    });
  }
  return centroids;
}
