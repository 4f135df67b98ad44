// A chip that filters by one of the sets, series or characters that occur in a list, chosen in a searchable sheet.
import { useMemo, useState } from 'react';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { List } from '../../components/List';
import { OptionRow } from '../../components/OptionRow';
import { SearchSheet } from '../../components/SearchSheet';
import { Text } from '../../components/Text';
import { useDisclosure } from '../../hooks/useDisclosure';
import { listPinGroups, type GroupKind, type PinGroup, type PinScope } from '../../store/collection/pinLists';
import { useAppStore } from '../../store/hooks';
import { formatCount } from '../../utils/format';
import { createTextMatcher, normalizeSearchText } from '../../utils/searchText';

interface GroupFilterChipProps {
  label: string;
  kind: GroupKind;
  scope: PinScope;
  value: PinGroup | undefined;
  onChange: (group: PinGroup | undefined) => void;
}

function GroupOptions({
  kind,
  scope,
  value,
  onChange,
  query,
}: Omit<GroupFilterChipProps, 'label'> & { query: string }) {
  const store = useAppStore();
  const [groups] = useState(() => listPinGroups(store.getState(), scope, kind));
  const matches = useMemo(() => {
    const matchesQuery = createTextMatcher(query);
    return groups.filter((group) => matchesQuery(normalizeSearchText(group.name)));
  }, [groups, query]);
  return (
    <List
      data={matches}
      keyExtractor={(group) => group.id}
      renderItem={(group) => (
        <OptionRow
          label={group.name}
          value={formatCount(group.pinCount, 'pin')}
          isSelected={group.id === value?.id}
          onPress={() => onChange(group)}
        />
      )}
      empty={
        <Text secondary centered padding="$xl">
          Nothing in this list matches.
        </Text>
      }
    />
  );
}

export function GroupFilterChip({ label, onChange, ...optionProps }: GroupFilterChipProps) {
  const { open, sheetProps } = useDisclosure();
  const { value } = optionProps;

  function chooseGroup(group: PinGroup | undefined) {
    sheetProps.onClose();
    onChange(group);
  }

  return (
    <>
      <Chip label={value?.name ?? label} isSelected={value !== undefined} opensSheet onPress={open} />
      <SearchSheet
        {...sheetProps}
        title={label}
        searchLabel={`Find a ${label.toLowerCase()}`}
        trailing={value && <Button label="Clear" variant="link" onPress={() => chooseGroup(undefined)} />}
        renderResults={(query) => <GroupOptions {...optionProps} query={query} onChange={chooseGroup} />}
      />
    </>
  );
}
