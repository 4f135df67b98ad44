// The map with its markers. Locations that would overlap share one marker, which zooms in on them.
import { useMemo, useState } from 'react';
import { useThemeName } from 'tamagui';
import type { TradingLocation } from '../../api/generated';
import { useServices } from '../../hooks/useServices';
import type { MapMarker } from '../../services/mapTypes';
import { formatCount } from '../../utils/format';
import type { Coordinate, Region } from '../../utils/geography';
import { ClusterMarker, LocationMarker } from './LocationMarker';
import { createClusters, type Cluster } from './markerClusters';

interface LocationMapProps {
  locations: TradingLocation[];
  selected: TradingLocation | undefined;
  focusRegion: Region;
  userCoordinate: Coordinate | null;
  onSelect: (locationId: string) => void;
  /** A cluster was tapped: this region should become `focusRegion`. */
  onZoom: (region: Region) => void;
  onRegionChange: (region: Region) => void;
}

/** A cluster's radius still fits the map after zooming by this factor. */
const CLUSTER_ZOOM_FACTOR = 3;

function createLocationMarker({ id, name, lat, lng, type }: TradingLocation, isSelected: boolean): MapMarker {
  return {
    id,
    lat,
    lng,
    label: name,
    isSelected,
    content: <LocationMarker type={type} isSelected={isSelected} />,
  };
}

function createClusterMarker({ lat, lng, items }: Cluster<TradingLocation>): MapMarker {
  const [first] = items;
  if (items.length === 1) return createLocationMarker(first, false);
  return {
    id: `${first.id}+${items.length}`,
    lat,
    lng,
    label: `${formatCount(items.length, 'spot')} around ${first.name}`,
    isSelected: false,
    content: <ClusterMarker count={items.length} />,
  };
}

export function LocationMap({
  locations,
  selected,
  focusRegion,
  userCoordinate,
  onSelect,
  onZoom,
  onRegionChange,
}: LocationMapProps) {
  const { Map } = useServices();
  // The span that the map last reported holds until `focusRegion` moves it.
  const [zoom, setZoom] = useState({ focusRegion, spanDegrees: focusRegion.spanDegrees });
  const { spanDegrees } = zoom.focusRegion === focusRegion ? zoom : focusRegion;
  const markers = useMemo(() => {
    const others = locations.filter(({ id }) => id !== selected?.id);
    const otherMarkers = createClusters(others, spanDegrees).map(createClusterMarker);
    return selected ? [...otherMarkers, createLocationMarker(selected, true)] : otherMarkers;
  }, [locations, selected, spanDegrees]);

  function selectMarker(markerId: string) {
    if (locations.some(({ id }) => id === markerId)) return onSelect(markerId);
    const marker = markers.find(({ id }) => id === markerId);
    if (marker) onZoom({ lat: marker.lat, lng: marker.lng, spanDegrees: spanDegrees / CLUSTER_ZOOM_FACTOR });
  }

  function trackRegion(region: Region) {
    setZoom({ focusRegion, spanDegrees: region.spanDegrees });
    onRegionChange(region);
  }

  return (
    <Map
      focusRegion={focusRegion}
      markers={markers}
      userCoordinate={userCoordinate}
      themeName={useThemeName()}
      onSelectMarker={selectMarker}
      onRegionChange={trackRegion}
    />
  );
}
