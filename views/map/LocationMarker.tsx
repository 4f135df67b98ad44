// A location's round marker on the map. The selected one is larger and dark, and a cluster shows its count.
import { View } from 'tamagui';
import type { LocationType } from '../../api/generated';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { SIZE } from '../../constants/theme';
import { LOCATION_TYPES } from '../../utils/locationLabels';

const MARKER_STYLE = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: '$pill',
  borderWidth: 3,
  borderColor: '$surface',
} as const;

export function LocationMarker({ type, isSelected }: { type: LocationType; isSelected: boolean }) {
  const size = isSelected ? SIZE.control : SIZE.chip;
  return (
    <View {...MARKER_STYLE} width={size} height={size} backgroundColor={isSelected ? '$text' : '$selected'}>
      <Icon
        name={LOCATION_TYPES[type].icon}
        size={isSelected ? 'large' : 'small'}
        color={isSelected ? '$background' : '$onSelected'}
      />
    </View>
  );
}

export function ClusterMarker({ count }: { count: number }) {
  return (
    <View
      {...MARKER_STYLE}
      minWidth="$chip"
      height="$chip"
      paddingHorizontal="$xs"
      backgroundColor="$onSelected"
    >
      <Text variant="caption" weight="bold" color="$selected" allowFontScaling={false}>
        {count}
      </Text>
    </View>
  );
}
