// A location's round marker on the map. The selected one is larger and dark.
import { View } from 'tamagui';
import type { LocationType } from '../../api/generated';
import { Icon } from '../../components/Icon';
import { SIZE } from '../../constants/theme';
import { LOCATION_TYPES } from '../../utils/locationLabels';

export function LocationMarker({ type, isSelected }: { type: LocationType; isSelected: boolean }) {
  const size = isSelected ? SIZE.control : SIZE.chip;
  return (
    <View
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      borderRadius="$pill"
      borderWidth={3}
      borderColor="$surface"
      backgroundColor={isSelected ? '$text' : '$selected'}
    >
      <Icon
        name={LOCATION_TYPES[type].icon}
        size={isSelected ? 'large' : 'small'}
        color={isSelected ? '$background' : '$onSelected'}
      />
    </View>
  );
}
