// The searchable lists of sets, series and characters.
import { useState } from 'react';
import { View } from 'tamagui';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Segments } from '../../components/Segments';
import { StackHeader } from '../../components/StackHeader';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { GROUP_LABELS, useGroupPages } from '../../hooks/useGroupPages';
import type { ScreenProps } from '../../navigation/types';
import { GroupCard } from '../../views/discover/GroupCard';

const SEGMENTS = (['set', 'series', 'character'] as const).map((value) => ({
  value,
  label: GROUP_LABELS[value].plural,
}));

export function BrowseScreen({ route }: ScreenProps<'Browse'>) {
  const [kind, setKind] = useState(
    SEGMENTS.find(({ value }) => value === route.params?.kind)?.value ?? 'set',
  );
  const [text, setText] = useState('');
  const groups = useGroupPages(kind, useDebouncedValue(text.trim()));
  const pluralName = GROUP_LABELS[kind].plural.toLowerCase();
  return (
    <Screen>
      <StackHeader title="Browse" />
      <Segments segments={SEGMENTS} value={kind} onChange={setKind} />
      <View paddingHorizontal="$lg" paddingTop="$xs" paddingBottom="$md">
        <SearchField label={`Search ${pluralName}`} value={text} onChangeText={setText} />
      </View>
      <PagedList
        key={kind}
        query={groups}
        empty={
          <EmptyState
            icon="search"
            pin="owl"
            material="green"
            title={`No ${pluralName} found`}
            message="Try another name."
          />
        }
        renderItem={(group) => <GroupCard kind={kind} group={group} />}
      />
    </Screen>
  );
}
