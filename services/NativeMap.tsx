// The map on a phone: Apple Maps on iOS and Google Maps on Android, through react-native-maps.
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import type { Region } from '../utils/geography';
import type { MapProps } from './mapTypes';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function toNativeRegion({ lat, lng, spanDegrees }: Region) {
  return { latitude: lat, longitude: lng, latitudeDelta: spanDegrees, longitudeDelta: spanDegrees };
}

export function NativeMap({
  focusRegion,
  markers,
  userCoordinate,
  themeName,
  onSelectMarker,
  onRegionChange,
}: MapProps) {
  const mapRef = useRef<MapView>(null);
  useEffect(() => mapRef.current?.animateToRegion(toNativeRegion(focusRegion)), [focusRegion]);
  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={toNativeRegion(focusRegion)}
      userInterfaceStyle={themeName}
      showsUserLocation={userCoordinate !== null}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      // A region set before the native map is ready is ignored.
      onMapReady={() => mapRef.current?.animateToRegion(toNativeRegion(focusRegion), 0)}
      onRegionChangeComplete={({ latitude, longitude, longitudeDelta }) =>
        onRegionChange?.({ lat: latitude, lng: longitude, spanDegrees: longitudeDelta })
      }
    >
      {markers.map(({ id, lat, lng, label, isSelected, content }) => (
        <Marker
          // Android draws a marker's content into a bitmap, so a marker that changes its look is mounted anew.
          key={`${id}:${isSelected}:${themeName}`}
          coordinate={{ latitude: lat, longitude: lng }}
          anchor={CENTER_ANCHOR}
          zIndex={isSelected ? 1 : 0}
          accessibilityLabel={label}
          onPress={() => onSelectMarker?.(id)}
        >
          {content}
        </Marker>
      ))}
    </MapView>
  );
}
