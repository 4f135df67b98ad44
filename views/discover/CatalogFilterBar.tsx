// The row of combinable catalog filters.
import { useListReleaseYearsQuery } from '../../api/generated';
import { Chip } from '../../components/Chip';
import { FilterChip } from '../../components/FilterChip';
import { GroupFilterChip } from '../../components/GroupFilterChip';
import { ScrollRow } from '../../components/ScrollRow';
import { SPACE } from '../../constants/theme';
import { EDITION_CHOICES, EDITION_SIZE_CHOICES, hasFilters, type CatalogFilters } from './catalogFilters';

interface CatalogFilterBarProps {
  filters: CatalogFilters;
  onChange: (filters: CatalogFilters) => void;
}

export function CatalogFilterBar({ filters, onChange }: CatalogFilterBarProps) {
  const years = useListReleaseYearsQuery().data?.items ?? [];

  function bindFilter<Name extends keyof CatalogFilters>(name: Name) {
    return {
      value: filters[name],
      onChange: (value: CatalogFilters[Name]) => onChange({ ...filters, [name]: value }),
    };
  }

  return (
    <ScrollRow contentContainerStyle={{ paddingBottom: SPACE.xs }}>
      {hasFilters(filters) && <Chip label="Clear" icon="close" onPress={() => onChange({})} />}
      <GroupFilterChip kind="set" {...bindFilter('set')} />
      <GroupFilterChip kind="series" {...bindFilter('series')} />
      <GroupFilterChip kind="character" {...bindFilter('character')} />
      <FilterChip
        label="Year"
        choices={years.map((value) => ({ value, label: String(value) }))}
        {...bindFilter('year')}
      />
      <FilterChip label="Edition" choices={EDITION_CHOICES} {...bindFilter('editionType')} />
      <FilterChip label="LE size" choices={EDITION_SIZE_CHOICES} {...bindFilter('maxEditionSize')} />
    </ScrollRow>
  );
}
