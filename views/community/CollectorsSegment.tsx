// Finds collectors by name or handle, and suggests some before anything is typed.
import { useState } from 'react';
import { View } from 'tamagui';
import { useCollectorPagesInfiniteQuery } from '../../api/communityPages';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { SearchField } from '../../components/SearchField';
import { SectionHeader } from '../../components/SectionHeader';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { FollowRow } from './FollowRow';

export function CollectorsSegment() {
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const query = useCollectorPagesInfiniteQuery({ query: searchText || undefined });
  const hasSuggestions = !searchText && Boolean(query.data?.pages[0]?.items.length);
  return (
    <>
      <View paddingHorizontal="$lg" paddingBottom="$sm">
        <SearchField label="Search by name or handle" value={text} onChangeText={setText} />
      </View>
      <PagedList
        query={query}
        header={hasSuggestions && <SectionHeader title="Suggested for you" isInset />}
        empty={
          <EmptyState
            icon="search"
            pin="owl"
            material="green"
            title={searchText ? 'Nobody by that name' : 'Find your people'}
            message={
              searchText
                ? 'Check the spelling, or try part of their handle.'
                : 'We have nobody new to suggest. Search for a collector you’ve met.'
            }
          />
        }
        renderItem={(collector) => <FollowRow collector={collector} />}
      />
    </>
  );
}
