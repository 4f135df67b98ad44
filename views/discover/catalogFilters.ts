// The catalog's filters and sort orders, and the request that they make.
import type { EditionType, ListPinsApiArg, NamedReference, PinSort } from '../../api/generated';
import type { Choice } from '../../components/ChoiceChips';
import { formatNumber } from '../../utils/format';
import { EDITION_LABELS } from '../../utils/pinLabels';

export interface CatalogFilters {
  set?: NamedReference;
  series?: NamedReference;
  character?: NamedReference;
  year?: number;
  editionType?: EditionType;
  maxEditionSize?: number;
}

export const EDITION_CHOICES: Choice<EditionType>[] = (
  ['limited', 'limited_release', 'open', 'unknown'] as const
).map((value) => ({ value, label: EDITION_LABELS[value] }));

export const EDITION_SIZE_CHOICES: Choice<number>[] = [100, 250, 500, 1000, 2000, 5000].map((value) => ({
  value,
  label: `LE ${formatNumber(value)} or fewer`,
}));

export const SORT_CHOICES: Choice<PinSort>[] = [
  { value: 'newest', label: 'Newest' },
  { value: 'oldest', label: 'Oldest' },
  { value: 'name', label: 'A to Z' },
  { value: 'value', label: 'Most valuable' },
];

export function hasFilters(filters: CatalogFilters): boolean {
  return Object.values(filters).some((value) => value !== undefined);
}

export function createFilterArgs({
  set,
  series,
  character,
  ...otherFilters
}: CatalogFilters): ListPinsApiArg {
  return { setId: set?.id, seriesId: series?.id, characterId: character?.id, ...otherFilters };
}
