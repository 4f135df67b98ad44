// The collector's words and the icon for each type of trading location.
import type { LocationType } from '../api/generated';

export const LOCATION_TYPES = {
  park: { label: 'Park', pluralLabel: 'Parks', icon: 'ticket' },
  resort: { label: 'Resort', pluralLabel: 'Resorts', icon: 'bed' },
  store: { label: 'Store', pluralLabel: 'Stores', icon: 'storefront' },
  event: { label: 'Event', pluralLabel: 'Events', icon: 'calendar' },
  other: { label: 'Other', pluralLabel: 'Other', icon: 'location' },
} as const satisfies Record<LocationType, object>;

export const LOCATION_TYPE_NAMES = Object.keys(LOCATION_TYPES) as LocationType[];
