// The map component that an entry point hands to the app, and the device's location.
import type { ComponentType, ReactElement } from 'react';
import type { Coordinate, Region } from '../utils/geography';
import type { Permission } from './permission';

export interface MapMarker extends Coordinate {
  id: string;
  label: string;
  isSelected: boolean;
  /** Drawn centred on the coordinate. */
  content: ReactElement;
}

export interface MapProps {
  /** The map moves here each time this object changes; the collector may pan away in between. */
  focusRegion: Region;
  markers: MapMarker[];
  userCoordinate: Coordinate | null;
  themeName: 'light' | 'dark';
  onSelectMarker?: (id: string) => void;
  onRegionChange?: (region: Region) => void;
}

export type MapComponent = ComponentType<MapProps>;

export interface DeviceLocation {
  getPermission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** Rejects where location services are off or no position arrives. */
  getCoordinate(): Promise<Coordinate>;
}
