// The location permission and the collector's position. Both are read again when the app returns to the foreground.
import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import type { Permission } from '../../services/permission';
import type { Coordinate } from '../../utils/geography';

export interface UserLocation {
  /** "unavailable": allowed, but the device found no position. */
  status: Permission | 'checking' | 'unavailable';
  coordinate: Coordinate | null;
}

export function useUserLocation() {
  const { deviceLocation, appActivity } = useServices();
  const [location, setLocation] = useState<UserLocation>({ status: 'checking', coordinate: null });

  const readLocation = useCallback(
    async (permission: Permission): Promise<UserLocation> => {
      if (permission !== 'granted') return { status: permission, coordinate: null };
      const coordinate = await deviceLocation.getCoordinate().catch(() => null);
      return { status: coordinate ? 'granted' : 'unavailable', coordinate };
    },
    [deviceLocation],
  );

  useEffect(() => {
    const refreshLocation = () => void deviceLocation.getPermission().then(readLocation).then(setLocation);
    refreshLocation();
    return appActivity.subscribe((isForeground) => isForeground && refreshLocation());
  }, [deviceLocation, appActivity, readLocation]);

  return {
    ...location,
    requestLocation: () => void deviceLocation.requestPermission().then(readLocation).then(setLocation),
  };
}
