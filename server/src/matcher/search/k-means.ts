// Lloyd's k-means over flat typed arrays. Points and centroids have `dimensionCount` values each.

const ITERATION_COUNT = 6;

/** The squared distance between two points, or some larger value as soon as it exceeds `bound`. */
export function measureSquaredDistance(
  point: Float32Array,
  centroids: Float32Array,
  offset: number,
  bound: number,
): number {
  let sum = 0;
  for (let index = 0; index < point.length && sum < bound; index += 4) {
    const first = point[index]! - centroids[offset + index]!;
    const second = point[index + 1]! - centroids[offset + index + 1]!;
    const third = point[index + 2]! - centroids[offset + index + 2]!;
    const fourth = point[index + 3]! - centroids[offset + index + 3]!;
    sum += first * first + second * second + (third * third + fourth * fourth);
  }
  return sum;
}

/** `point.length` is a multiple of 4. */
export function findNearestCentroid(point: Float32Array, centroids: Float32Array): number {
  let nearestOffset = 0;
  let nearestDistance = Infinity;
  for (let offset = 0; offset < centroids.length; offset += point.length) {
    const distance = measureSquaredDistance(point, centroids, offset, nearestDistance);
    if (distance < nearestDistance) {
      nearestDistance = distance;
      nearestOffset = offset;
    }
  }
  return nearestOffset / point.length;
}

/** Deterministic: starts from evenly spaced points. `points` is not empty. */
export function trainCentroids(points: Float32Array[], centroidCount: number): Float32Array {
  const dimensionCount = points[0]!.length;
  const centroids = new Float32Array(centroidCount * dimensionCount);
  for (let centroid = 0; centroid < centroidCount; centroid++) {
    centroids.set(points[Math.floor((centroid * points.length) / centroidCount)]!, centroid * dimensionCount);
  }
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const sums = new Float64Array(centroids.length);
    const memberCounts = new Uint32Array(centroidCount);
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
