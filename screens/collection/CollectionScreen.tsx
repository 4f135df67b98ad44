// The Collection tab: five segments and one search, all read from the device.
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'tamagui';
import { BoardFormSheet } from '../../components/collection/BoardFormSheet';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useBackButton } from '../../hooks/useBackButton';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useAppSelector } from '../../store/hooks';
import { selectPreferences } from '../../store/preferences';
import { BoardsSegment } from '../../views/collection/BoardsSegment';
import { CollectionGate, useIsCollectionReady } from '../../views/collection/CollectionGate';
import { CollectionSearch } from '../../views/collection/CollectionSearch';
import { CollectionSegments } from '../../views/collection/CollectionSegments';
import { MissingSegment } from '../../views/collection/MissingSegment';
import { OwnedSegment } from '../../views/collection/OwnedSegment';
import { SyncIndicator } from '../../views/collection/SyncIndicator';
import { WishlistSegment } from '../../views/collection/WishlistSegment';

export function CollectionScreen() {
  const navigation = useNavigation();
  const segment = useAppSelector((state) => selectPreferences(state).collectionSegment);
  const isReady = useIsCollectionReady();
  const [isSearching, setIsSearching] = useState(false);
  const boardForm = useDisclosure();
  useBackButton(useIsFocused() && isSearching, () => setIsSearching(false));

  if (isSearching && isReady) {
    return (
      <Screen>
        <CollectionSearch onClose={() => setIsSearching(false)} />
      </Screen>
    );
  }
  return (
    <Screen>
      <TabHeader title="Collection">
        {isReady && segment === 'boards' && (
          <IconButton icon="add" label="Create a board" onPress={boardForm.open} />
        )}
        {isReady && (
          <IconButton icon="search" label="Search your collection" onPress={() => setIsSearching(true)} />
        )}
      </TabHeader>
      <CollectionGate>
        <CollectionSegments value={segment} />
        <View flex={1}>
          {(segment === 'owned' || segment === 'forTrade') && <OwnedSegment key={segment} scope={segment} />}
          {segment === 'boards' && <BoardsSegment onCreate={boardForm.open} />}
          {segment === 'wishlist' && <WishlistSegment />}
          {segment === 'missing' && <MissingSegment />}
        </View>
        <SyncIndicator />
      </CollectionGate>
      <BoardFormSheet
        {...boardForm.sheetProps}
        onCreated={(board) => navigation.navigate('Board', { boardId: board.id })}
      />
    </Screen>
  );
}
