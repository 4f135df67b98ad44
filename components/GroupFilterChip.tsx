// A filter chip that opens a searchable list of sets, series or characters.
import type { NamedReference } from '../api/generated';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { useDisclosure } from '../hooks/useDisclosure';
import { GROUP_LABELS, useGroupPages, type GroupKind } from '../hooks/useGroupPages';
import { formatCount } from '../utils/format';
import { Button } from './Button';
import { Chip } from './Chip';
import { OptionRow } from './OptionRow';
import { PagedList } from './PagedList';
import { PinImage } from './PinImage';
import { SearchSheet } from './SearchSheet';
import { Text } from './Text';

interface GroupFilterChipProps {
  kind: GroupKind;
  value: NamedReference | undefined;
  onChange: (group: NamedReference | undefined) => void;
}

function GroupOptions({ kind, value, onChange, query }: GroupFilterChipProps & { query: string }) {
  return (
    <PagedList
      query={useGroupPages(kind, useDebouncedValue(query))}
      onRefresh={undefined}
      empty={
        <Text secondary centered padding="$xl">
          No {GROUP_LABELS[kind].plural.toLowerCase()} found.
        </Text>
      }
      renderItem={({ id, name, pinCount, previewPins: [pin] }) => (
        <OptionRow
          label={name}
          caption={formatCount(pinCount, 'pin')}
          leading={pin && <PinImage pin={pin} isBare width="$touch" />}
          isSelected={id === value?.id}
          onPress={() => onChange({ id, name })}
        />
      )}
    />
  );
}

export function GroupFilterChip({ kind, value, onChange }: GroupFilterChipProps) {
  const { open, sheetProps } = useDisclosure();
  const { singular, plural } = GROUP_LABELS[kind];

  function selectGroup(group: NamedReference | undefined) {
    sheetProps.onClose();
    onChange(group);
  }

  return (
    <>
      <Chip label={value?.name ?? singular} opensSheet isSelected={value !== undefined} onPress={open} />
      <SearchSheet
        {...sheetProps}
        title={singular}
        searchLabel={`Search ${plural.toLowerCase()}`}
        trailing={value && <Button label="Clear" variant="link" onPress={() => selectGroup(undefined)} />}
        renderResults={(query) => (
          <GroupOptions kind={kind} value={value} onChange={selectGroup} query={query} />
        )}
      />
    </>
  );
}
