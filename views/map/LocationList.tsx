// The list under the map, nearest to the chosen area first.
import { View } from 'tamagui';
import type { TradingLocation } from '../../api/generated';
import { List } from '../../components/List';
import { Text } from '../../components/Text';
import { sortByDistance, type Coordinate } from '../../utils/geography';
import { LocationPrompt } from './LocationPrompt';
import { LocationRow } from './LocationRow';
import type { useUserLocation } from './useUserLocation';

interface LocationListProps {
  locations: TradingLocation[];
  center: Coordinate;
  userLocation: ReturnType<typeof useUserLocation>;
  onSelect: (location: TradingLocation) => void;
  onRefresh: () => unknown;
}

export function LocationList({ locations, center, userLocation, onSelect, onRefresh }: LocationListProps) {
  return (
    <List
      data={sortByDistance(locations, center)}
      keyExtractor={(location) => location.id}
      onRefresh={onRefresh}
      header={
        <View paddingHorizontal="$lg" paddingVertical="$xs">
          <LocationPrompt status={userLocation.status} onRequest={userLocation.requestLocation} />
        </View>
      }
      footer={
        <Text variant="small" secondary centered padding="$lg">
          Some locations © OpenStreetMap contributors
        </Text>
      }
      empty={
        <Text secondary centered padding="$xl">
          No spots of this type yet. Know one? Suggest it with the + button.
        </Text>
      }
      renderItem={(location) => (
        <LocationRow
          location={location}
          origin={userLocation.coordinate}
          onPress={() => onSelect(location)}
        />
      )}
    />
  );
}
