// A location in the list under the map.
import { View, XStack } from 'tamagui';
import type { TradingLocation } from '../../api/generated';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import type { Coordinate } from '../../utils/geography';
import { LOCATION_TYPES } from '../../utils/locationLabels';
import { describeLocation } from './describeLocation';
import { DirectionsButton } from './DirectionsButton';

interface LocationRowProps {
  location: TradingLocation;
  origin: Coordinate | null;
  onPress: () => void;
}

export function LocationRow({ location, origin, onPress }: LocationRowProps) {
  return (
    <XStack alignItems="center" gap="$sm">
      <ListRow
        flex={1}
        label={location.name}
        caption={describeLocation(location, origin)}
        leading={
          <View
            width="$touch"
            height="$touch"
            alignItems="center"
            justifyContent="center"
            borderRadius="$field"
            backgroundColor="$surfaceMuted"
          >
            <Icon name={`${LOCATION_TYPES[location.type].icon}-outline`} />
          </View>
        }
        trailing={null}
        onPress={onPress}
      />
      <DirectionsButton location={location} isInRow />
    </XStack>
  );
}
