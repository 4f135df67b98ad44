// Filters the map and its list by type of location.
import type { LocationType } from '../../api/generated';
import { Chip } from '../../components/Chip';
import { ScrollRow } from '../../components/ScrollRow';
import { LOCATION_TYPE_NAMES, LOCATION_TYPES } from '../../utils/locationLabels';

export function LocationTypeChips({
  value,
  onChange,
}: {
  value: LocationType | null;
  onChange: (type: LocationType | null) => void;
}) {
  return (
    <ScrollRow role="radiogroup" aria-label="Type">
      {[null, ...LOCATION_TYPE_NAMES].map((type) => (
        <Chip
          key={type}
          role="radio"
          label={type ? LOCATION_TYPES[type].pluralLabel : 'All'}
          isSelected={type === value}
          onPress={() => onChange(type)}
        />
      ))}
    </ScrollRow>
  );
}
