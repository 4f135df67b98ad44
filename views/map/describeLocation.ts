// The line under a location's name: its type and, where the collector's position is known, its distance.
import { getLocales } from 'expo-localization';
import type { TradingLocation } from '../../api/generated';
import { joinDetails } from '../../utils/format';
import { computeDistanceMeters, formatDistance, type Coordinate } from '../../utils/geography';
import { LOCATION_TYPES } from '../../utils/locationLabels';

/** Where the system reports no measurement preference, these regions use miles on their roads. */
const MILE_REGIONS = ['US', 'GB'];

function getDistanceUnit(): 'mi' | 'km' {
  const [{ measurementSystem, regionCode }] = getLocales();
  const usesMiles = measurementSystem
    ? measurementSystem !== 'metric'
    : MILE_REGIONS.includes(regionCode ?? '');
  return usesMiles ? 'mi' : 'km';
}

export function describeLocation(location: TradingLocation, origin: Coordinate | null): string {
  return joinDetails(
    LOCATION_TYPES[location.type].label,
    origin && formatDistance(computeDistanceMeters(origin, location), getDistanceUnit()),
    location.status === 'pending' && 'Awaiting approval',
  );
}
