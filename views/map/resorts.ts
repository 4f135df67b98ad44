// The resorts that the map can jump to. The first is the default region.
import type { Region } from '../../utils/geography';

export interface Resort {
  name: string;
  region: Region;
}

export const RESORTS = [
  { name: 'Orlando', region: { lat: 28.38, lng: -81.56, spanDegrees: 0.125 } },
  { name: 'Anaheim', region: { lat: 33.8092, lng: -117.9215, spanDegrees: 0.014 } },
  { name: 'Paris', region: { lat: 48.8695, lng: 2.7825, spanDegrees: 0.012 } },
  { name: 'Tokyo', region: { lat: 35.6315, lng: 139.8835, spanDegrees: 0.02 } },
  { name: 'Hong Kong', region: { lat: 22.3105, lng: 114.041, spanDegrees: 0.014 } },
  { name: 'Shanghai', region: { lat: 31.143, lng: 121.6584, spanDegrees: 0.02 } },
] as const satisfies Resort[];
