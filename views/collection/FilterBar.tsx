// The chips that sort and filter Owned, Wishlist and For trade.
import { Chip } from '../../components/Chip';
import type { Choice } from '../../components/ChoiceChips';
import type { IconName } from '../../components/Icon';
import { OptionSheet } from '../../components/OptionSheet';
import { ScrollRow } from '../../components/ScrollRow';
import { SPACE } from '../../constants/theme';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { PinFilters, PinScope, PinSort } from '../../store/collection/pinLists';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPreferences, updatePreferences } from '../../store/preferences';
import { CONDITION_LABELS, listChoices } from '../../utils/collectionLabels';
import { EDITION_LABELS } from '../../utils/pinLabels';
import { GroupFilterChip } from './GroupFilterChip';

const SORT_CHOICES = listChoices<PinSort>({
  recent: 'Recently added',
  name: 'Name',
  set: 'Set name',
  release: 'Newest release',
  value: 'Highest value',
});
const CONDITION_CHOICES = [{ value: undefined, label: 'Any condition' }, ...listChoices(CONDITION_LABELS)];
const EDITION_CHOICES = [{ value: undefined, label: 'Any edition' }, ...listChoices(EDITION_LABELS)];

export const NO_FILTERS: PinFilters = {};

export function useCollectionSort(): PinSort {
  return useAppSelector((state) => selectPreferences(state).collectionSort);
}

interface ChoiceChipProps<Value> {
  title: string;
  icon?: IconName;
  choices: readonly Choice<Value>[];
  value: Value;
  isSelected?: boolean;
  onChange: (value: Value) => void;
}

function ChoiceChip<Value>({ icon, isSelected, ...optionProps }: ChoiceChipProps<Value>) {
  const { open, sheetProps } = useDisclosure();
  const { title, choices, value } = optionProps;
  const chosenLabel = choices.find((choice) => value !== undefined && choice.value === value)?.label;
  return (
    <>
      <Chip
        label={chosenLabel ?? title}
        icon={icon}
        isSelected={isSelected ?? value !== undefined}
        opensSheet={!icon}
        onPress={open}
      />
      <OptionSheet {...sheetProps} {...optionProps} />
    </>
  );
}

interface FilterBarProps {
  scope: PinScope;
  filters: PinFilters;
  onChange: (filters: PinFilters) => void;
  /** Shows the Select chip. */
  onSelect?: () => void;
}

export function FilterBar({ scope, filters, onChange, onSelect }: FilterBarProps) {
  const dispatch = useAppDispatch();
  const sort = useCollectionSort();
  const updateFilters = (changes: PinFilters) => onChange({ ...filters, ...changes });
  const isOwnedList = scope !== 'wished';
  return (
    <ScrollRow contentContainerStyle={{ paddingBottom: SPACE.xs }}>
      {onSelect && <Chip label="Select" icon="checkmark-circle-outline" onPress={onSelect} />}
      {Object.values(filters).some(Boolean) && (
        <Chip label="Clear" icon="close" onPress={() => onChange(NO_FILTERS)} />
      )}
      <ChoiceChip
        title="Sort by"
        icon="swap-vertical"
        choices={SORT_CHOICES}
        value={sort}
        isSelected={false}
        onChange={(collectionSort) => dispatch(updatePreferences({ collectionSort }))}
      />
      <GroupFilterChip
        label="Set"
        kind="set"
        scope={scope}
        value={filters.set}
        onChange={(set) => updateFilters({ set })}
      />
      <GroupFilterChip
        label="Series"
        kind="series"
        scope={scope}
        value={filters.series}
        onChange={(series) => updateFilters({ series })}
      />
      <GroupFilterChip
        label="Character"
        kind="character"
        scope={scope}
        value={filters.character}
        onChange={(character) => updateFilters({ character })}
      />
      <ChoiceChip
        title="Edition"
        choices={EDITION_CHOICES}
        value={filters.editionType}
        onChange={(editionType) => updateFilters({ editionType })}
      />
      {isOwnedList && (
        <ChoiceChip
          title="Condition"
          choices={CONDITION_CHOICES}
          value={filters.condition}
          onChange={(condition) => updateFilters({ condition })}
        />
      )}
      {isOwnedList && (
        <Chip
          label="Doubles"
          role="checkbox"
          isSelected={Boolean(filters.hasDuplicates)}
          onPress={() => updateFilters({ hasDuplicates: !filters.hasDuplicates })}
        />
      )}
    </ScrollRow>
  );
}
