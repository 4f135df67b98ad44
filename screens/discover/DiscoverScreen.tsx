// The Discover tab.
import { usePinPagesInfiniteQuery } from '../../api/catalogPages';
import { PagedList } from '../../components/PagedList';
import { PinTile } from '../../components/PinTile';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { formatPinCaption } from '../../utils/pinLabels';

export function DiscoverScreen() {
  return (
    <Screen>
      <TabHeader title="Discover" />
      <PagedList
        query={usePinPagesInfiniteQuery({})}
        numColumns={3}
        renderItem={(pin) => <PinTile pin={pin} caption={formatPinCaption(pin)} onPress={() => {}} />}
      />
    </Screen>
  );
}
