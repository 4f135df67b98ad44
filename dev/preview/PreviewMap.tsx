// Stands in for the phone's map in a browser: drawn scenery with the real markers. Drag pans it.
import { useState } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { SIZE, SPACE } from '../../constants/theme';
import type { MapProps } from '../../services/mapTypes';
import type { Coordinate, Region } from '../../utils/geography';
import { PreviewScenery } from './PreviewScenery';

const ZOOM_FACTOR = 2;
const DRAG_THRESHOLD = 4;

interface Drag {
  pageX: number;
  pageY: number;
  region: Region;
}

export function PreviewMap({
  focusRegion,
  markers,
  userCoordinate,
  themeName,
  onSelectMarker,
  onRegionChange,
}: MapProps) {
  const [size, setSize] = useState({ width: 1, height: 1 });
  const [view, setView] = useState({ focusRegion, region: focusRegion });
  const [drag, setDrag] = useState<Drag | null>(null);
  if (view.focusRegion !== focusRegion) setView({ focusRegion, region: focusRegion });
  const { region } = view;
  const pixelsPerLat = Math.min(size.width, size.height) / region.spanDegrees;
  const pixelsPerLng = pixelsPerLat * Math.cos((region.lat * Math.PI) / 180);

  function projectCoordinate({ lat, lng }: Coordinate) {
    return {
      x: size.width / 2 + (lng - region.lng) * pixelsPerLng,
      y: size.height / 2 - (lat - region.lat) * pixelsPerLat,
    };
  }

  function moveTo(nextRegion: Region) {
    setView({ focusRegion, region: nextRegion });
    onRegionChange?.(nextRegion);
  }

  function startDrag({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    setDrag({ pageX, pageY, region });
    return false;
  }

  function continueDrag({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    if (!drag) return;
    const lat = drag.region.lat + (pageY - drag.pageY) / pixelsPerLat;
    moveTo({ ...region, lat, lng: drag.region.lng - (pageX - drag.pageX) / pixelsPerLng });
  }

  const visibleMarkers = markers
    .map((marker) => ({ ...marker, ...projectCoordinate(marker) }))
    .filter(
      ({ x, y }) =>
        x > -SIZE.touch && y > -SIZE.touch && x < size.width + SIZE.touch && y < size.height + SIZE.touch,
    );

  return (
    <View
      aria-label="Map"
      style={styles.map}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onStartShouldSetResponderCapture={startDrag}
      onMoveShouldSetResponderCapture={({ nativeEvent: { pageX, pageY } }) =>
        drag !== null && Math.hypot(pageX - drag.pageX, pageY - drag.pageY) > DRAG_THRESHOLD
      }
      onResponderMove={continueDrag}
    >
      <PreviewScenery
        themeName={themeName}
        size={size}
        origin={projectCoordinate(focusRegion)}
        scale={focusRegion.spanDegrees / region.spanDegrees}
        userPoint={userCoordinate && projectCoordinate(userCoordinate)}
      />
      {visibleMarkers.map(({ id, label, isSelected, content, x, y }) => (
        <Pressable
          key={id}
          role="button"
          aria-label={`Marker: ${label}`}
          style={[styles.marker, { left: x, top: y, zIndex: isSelected ? 1 : 0 }]}
          onPress={() => onSelectMarker?.(id)}
        >
          {content}
        </Pressable>
      ))}
      <View style={styles.zoomControls}>
        <IconButton
          icon="add"
          label="Zoom in"
          onPress={() => moveTo({ ...region, spanDegrees: region.spanDegrees / ZOOM_FACTOR })}
        />
        <IconButton
          icon="remove"
          label="Zoom out"
          onPress={() => moveTo({ ...region, spanDegrees: region.spanDegrees * ZOOM_FACTOR })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden' },
  marker: { position: 'absolute', transform: [{ translateX: '-50%' }, { translateY: '-50%' }] },
  zoomControls: { position: 'absolute', right: SPACE.md, bottom: SPACE.md, gap: SPACE.sm, zIndex: 2 },
});
