// The first step of a listing: choosing one of my pins.
import { useDeferredValue, useState } from 'react';
import { View } from 'tamagui';
import { AccountScreen } from '../../components/AccountScreen';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { PinTile } from '../../components/PinTile';
import { SearchField } from '../../components/SearchField';
import { GridSkeleton } from '../../components/Skeleton';
import { usePinColumnCount } from '../../hooks/usePinColumnCount';
import { usePinList } from '../../hooks/usePinList';
import { usePinStatus } from '../../hooks/usePinStatus';
import type { ScreenProps } from '../../navigation/types';
import { selectCachedPin, selectIsCollectionLoaded } from '../../store/collection/selectors';
import { useAppSelector } from '../../store/hooks';

const NO_FILTERS = {};

function OwnedPinChoice({ pinId, onPress }: { pinId: string; onPress: () => void }) {
  const pin = useAppSelector((state) => selectCachedPin(state, pinId));
  const { ownedQuantity } = usePinStatus(pinId);
  return pin ? <PinTile pin={pin} caption={`You own ${ownedQuantity}`} onPress={onPress} /> : null;
}

export function ChooseListingPinScreen({ navigation }: ScreenProps<'ChooseListingPin'>) {
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  const pinIds = usePinList({ scope: 'owned', sort: 'recent', filters: NO_FILTERS, query });
  const isLoaded = useAppSelector(selectIsCollectionLoaded);
  const emptyState = (
    <EmptyState
      title={query ? 'None of your pins match' : 'No pins to list yet'}
      message="A listing starts from a pin in your collection. Add it there first."
    >
      <Button
        label="Search the catalog"
        variant="secondary"
        onPress={() => navigation.navigate('Search', { query })}
      />
    </EmptyState>
  );
  return (
    <AccountScreen title="Choose a pin to list">
      <View paddingHorizontal="$lg" paddingBottom="$md">
        <SearchField label="Search your pins" value={text} onChangeText={setText} />
      </View>
      <List
        data={pinIds}
        numColumns={usePinColumnCount()}
        keyExtractor={(pinId) => pinId}
        renderItem={(pinId) => (
          <OwnedPinChoice pinId={pinId} onPress={() => navigation.replace('CreateListing', { pinId })} />
        )}
        empty={isLoaded ? emptyState : <GridSkeleton />}
      />
    </AccountScreen>
  );
}
