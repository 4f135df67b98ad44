// One search across Owned, Wishlist, Missing and the boards' names. It runs on the device, so it needs no signal.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { View, XStack } from 'tamagui';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { ScrollBody } from '../../components/ScrollBody';
import { ScrollRow } from '../../components/ScrollRow';
import { SearchField } from '../../components/SearchField';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePinColumnCount } from '../../hooks/usePinColumnCount';
import { usePinList } from '../../hooks/usePinList';
import { selectBoards, selectCachedPin, selectPinStatus } from '../../store/collection/selectors';
import { selectOwnedCount } from '../../store/collection/totals';
import { useAppSelector } from '../../store/hooks';
import { createTextMatcher, normalizeSearchText } from '../../utils/searchText';
import { CollectionTile } from './CollectionTile';
import { SectionedPinList, type PinSection } from './SectionedPinList';

function useResultSections(query: string): PinSection[] {
  const ownedIds = usePinList({ scope: 'owned', sort: 'name', query });
  const wishedIds = usePinList({ scope: 'wished', sort: 'name', query });
  const unlistedIds = usePinList({ scope: 'unlisted', sort: 'name', query });
  // Each pin appears once: an owned pin that is also wished for shows its star under Owned.
  const wishedOnlyIds = useAppSelector(
    (state) => wishedIds.filter((pinId) => selectPinStatus(state, pinId).ownedQuantity === 0),
    shallowEqual,
  );
  const missingIds = useAppSelector(
    (state) =>
      unlistedIds.filter(
        (pinId) => selectOwnedCount(state, selectCachedPin(state, pinId)?.set?.id ?? '') > 0,
      ),
    shallowEqual,
  );
  return [
    { title: 'Owned', icon: 'checkmark-circle-outline', pinIds: ownedIds },
    { title: 'On your wishlist', icon: 'star-outline', pinIds: wishedOnlyIds },
    { title: 'Missing from your sets', icon: 'ellipse-outline', pinIds: missingIds },
  ];
}

function SearchResults({ query }: { query: string }) {
  const navigation = useNavigation();
  const columnCount = usePinColumnCount();
  const matchesQuery = createTextMatcher(query);
  const boards = useAppSelector(selectBoards).filter((board) =>
    matchesQuery(normalizeSearchText(board.name)),
  );
  return (
    <SectionedPinList
      sections={useResultSections(query)}
      columnCount={columnCount}
      renderPin={(pinId) => <CollectionTile pinId={pinId} captionKind="status" />}
      header={
        <ScrollRow>
          {boards.map((board) => (
            <Chip
              key={board.id}
              label={board.name}
              icon="grid-outline"
              onPress={() => navigation.navigate('Board', { boardId: board.id })}
            />
          ))}
        </ScrollRow>
      }
      empty={
        <EmptyState
          icon="search"
          pin="owl"
          material="green"
          title="Not in your collection"
          message={`No pin that you own, wish for or are missing matches “${query}”.`}
        >
          <Button
            label="Search the catalog"
            variant="secondary"
            onPress={() => navigation.navigate('Search', { query })}
          />
        </EmptyState>
      }
    />
  );
}

export function CollectionSearch({ onClose }: { onClose: () => void }) {
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());
  return (
    <>
      <XStack alignItems="center" gap="$md" paddingHorizontal="$lg" paddingVertical="$sm">
        <View flex={1}>
          <SearchField
            label="Search your collection"
            placeholder="Search your pins"
            value={text}
            onChangeText={setText}
            autoFocus
          />
        </View>
        <Button label="Cancel" variant="link" onPress={onClose} />
      </XStack>
      {query ? (
        <SearchResults query={query} />
      ) : (
        <ScrollBody isFullBleed>
          <EmptyState
            icon="search"
            title="Do I have this one?"
            message="Type a name, set, character or catalog number. It works with no signal."
          />
        </ScrollBody>
      )}
    </>
  );
}
