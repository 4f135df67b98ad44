// Distances on the globe, and the link that hands a destination to the phone's maps app.

export interface Coordinate {
  lat: number;
  lng: number;
}

/** A centre, and the number of degrees that is visible around it. */
export interface Region extends Coordinate {
  spanDegrees: number;
}

const EARTH_RADIUS_METERS = 6_371_009;
const METERS_PER_MILE = 1609.344;

const toRadians = (degrees: number) => (degrees * Math.PI) / 180;

/** The haversine formula. */
export function computeDistanceMeters(from: Coordinate, to: Coordinate): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function sortByDistance<Item extends Coordinate>(items: readonly Item[], origin: Coordinate): Item[] {
  return items
    .map((item) => ({ item, meters: computeDistanceMeters(origin, item) }))
    .sort((first, second) => first.meters - second.meters)
    .map(({ item }) => item);
}

export function formatDistance(meters: number, unit: 'mi' | 'km'): string {
  const distance = meters / (unit === 'mi' ? METERS_PER_MILE : 1000);
  if (distance < 0.1) return `Under 0.1 ${unit}`;
  return `${distance < 10 ? distance.toFixed(1) : Math.round(distance).toLocaleString('en-US')} ${unit}`;
}

/** iOS opens Apple Maps; Android's geo: scheme opens whichever maps app the collector uses. */
export function createDirectionsUrl(
  { lat, lng, name }: Coordinate & { name: string },
  platform: string,
): string {
  if (platform === 'ios') return `https://maps.apple.com/?daddr=${lat},${lng}`;
  // The label ends at the first closing parenthesis.
  return `geo:0,0?q=${lat},${lng}(${encodeURIComponent(name.replace(/[()]/g, ''))})`;
}
