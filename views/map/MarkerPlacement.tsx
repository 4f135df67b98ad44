// A small map with a fixed marker at its centre. The collector moves the map under the marker.
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useThemeName, View } from 'tamagui';
import type { LocationType } from '../../api/generated';
import { Badge } from '../../components/Badge';
import { useServices } from '../../hooks/useServices';
import type { Coordinate, Region } from '../../utils/geography';
import { LocationMarker } from './LocationMarker';

interface MarkerPlacementProps {
  initialRegion: Region;
  type: LocationType;
  onChange: (coordinate: Coordinate) => void;
}

export function MarkerPlacement({ initialRegion, type, onChange }: MarkerPlacementProps) {
  const { Map } = useServices();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <View
      position="relative"
      // The keyboard needs the room on a small phone.
      display={isKeyboardVisible ? 'none' : 'flex'}
      height="30%"
      marginHorizontal="$lg"
      marginBottom="$lg"
      overflow="hidden"
      borderRadius="$card"
      borderWidth={1}
      borderColor="$border"
    >
      <Map
        focusRegion={initialRegion}
        markers={[]}
        userCoordinate={null}
        themeName={useThemeName()}
        onRegionChange={onChange}
      />
      <View style={StyleSheet.absoluteFill} alignItems="center" justifyContent="center" pointerEvents="none">
        <LocationMarker type={type} isSelected />
        <View position="absolute" top="$sm">
          <Badge icon="move" label="Move the map to place the marker" />
        </View>
      </View>
    </View>
  );
}
