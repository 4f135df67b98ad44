// Every collector who has one pin for trade.
import { useTraderPagesInfiniteQuery } from '../../api/communityPages';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { TraderRow } from '../../components/TraderRow';
import type { ScreenProps } from '../../navigation/types';

export function PinTradersScreen({ route }: ScreenProps<'PinTraders'>) {
  const { pin } = route.params;
  return (
    <Screen>
      <StackHeader title={`${pin.name} for trade`} />
      <PagedList
        query={useTraderPagesInfiniteQuery(pin.id)}
        empty={
          <EmptyState
            icon="swap-horizontal"
            title="Nobody has it for trade"
            message="Add it to your wishlist to hear when it’s listed."
          />
        }
        renderItem={(trader) => <TraderRow trader={trader} pin={pin} />}
      />
    </Screen>
  );
}
