// The market's filter and sort chips.
import { Chip } from '../../components/Chip';
import { CountryFilterChip } from '../../components/CountryFilterChip';
import { FilterChip } from '../../components/FilterChip';
import { OptionSheet } from '../../components/OptionSheet';
import { ScrollRow } from '../../components/ScrollRow';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { MarketFilters } from '../../store/preferences';
import { CONDITION_LABELS, listChoices } from '../../utils/collectionLabels';
import { PriceFilterChip } from './PriceFilterChip';

const SHIPPING_LABELS = { ships_to_me: 'Ships to me', free: 'Free shipping' };
const SORT_LABELS = { newest: 'Newest', price_low: 'Lowest price', price_high: 'Highest price' };

interface MarketFilterBarProps {
  filters: MarketFilters;
  /** Without it there is no price chip: while it loads, and among listings for trade. */
  currency: string | undefined;
  onChange: (filters: MarketFilters) => void;
}

export function MarketFilterBar({ filters, currency, onChange }: MarketFilterBarProps) {
  const sortSheet = useDisclosure();
  const { country, sort = 'newest' } = filters;
  const changeFilters = (changes: MarketFilters) => onChange({ ...filters, ...changes });
  return (
    <ScrollRow>
      {currency && <PriceFilterChip range={filters} currency={currency} onChange={changeFilters} />}
      <FilterChip
        label="Condition"
        choices={listChoices(CONDITION_LABELS)}
        value={filters.condition}
        onChange={(condition) => changeFilters({ condition })}
      />
      <CountryFilterChip value={country} onChange={(code) => changeFilters({ country: code })} />
      <FilterChip
        label="Shipping"
        choices={listChoices(SHIPPING_LABELS)}
        value={filters.shipping}
        onChange={(shipping) => changeFilters({ shipping })}
      />
      <Chip
        icon="swap-vertical"
        label={SORT_LABELS[sort]}
        accessibilityHint="Changes the order"
        onPress={sortSheet.open}
      />
      <OptionSheet
        {...sortSheet.sheetProps}
        title="Sort by"
        choices={listChoices(SORT_LABELS)}
        value={sort}
        onChange={(value) => changeFilters({ sort: value })}
      />
    </ScrollRow>
  );
}
