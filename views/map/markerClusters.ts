// Groups the locations whose markers would overlap at the map's zoom.
import { computeDistanceMeters, type Coordinate } from '../../utils/geography';

export interface Cluster<Item> extends Coordinate {
  items: [Item, ...Item[]];
}

const METERS_PER_DEGREE = 111_195;
/** About one marker's diameter on a phone's map. */
const RADIUS_TO_SPAN_RATIO = 0.15;
/** At this span and below, every location has its own marker, even where two share a coordinate. */
export const MAX_UNCLUSTERED_SPAN_DEGREES = 0.002;

/** A cluster stays at its first item's coordinate, so no two clusters are closer than the radius. */
export function createClusters<Item extends Coordinate>(
  items: readonly Item[],
  spanDegrees: number,
): Cluster<Item>[] {
  const radiusMeters =
    spanDegrees > MAX_UNCLUSTERED_SPAN_DEGREES ? spanDegrees * METERS_PER_DEGREE * RADIUS_TO_SPAN_RATIO : 0;
  const clusters: Cluster<Item>[] = [];
  // The result depends on the order, so sorting keeps it the same for any order of `items`.
  for (const item of [...items].sort((first, second) => second.lat - first.lat)) {
    const cluster = clusters.find((candidate) => computeDistanceMeters(candidate, item) < radiusMeters);
    if (cluster) cluster.items.push(item);
    else clusters.push({ lat: item.lat, lng: item.lng, items: [item] });
  }
  return clusters;
}
