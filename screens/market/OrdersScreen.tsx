// My purchases and my sales.
import { View } from 'tamagui';
import { ALWAYS_REFETCH } from '../../api/cache';
import { useOrderPagesInfiniteQuery } from '../../api/marketPages';
import { AccountScreen, useSkipForGuest } from '../../components/AccountScreen';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Segments } from '../../components/Segments';
import type { ScreenProps } from '../../navigation/types';
import { listChoices } from '../../utils/collectionLabels';
import { OrderRow } from '../../views/market/OrderRow';

const ROLE_LABELS = { buyer: 'Purchases', seller: 'Sales' };

export function OrdersScreen({ route, navigation }: ScreenProps<'Orders'>) {
  const role = route.params?.role === 'seller' ? 'seller' : 'buyer';
  const query = useOrderPagesInfiniteQuery({ role }, { ...ALWAYS_REFETCH, ...useSkipForGuest() });
  const emptyState =
    role === 'buyer' ? (
      <EmptyState
        icon="receipt-outline"
        pin="swirl"
        title="No purchases yet"
        message="What you buy appears here, with its tracking."
      >
        <Button label="Browse the Market" onPress={() => navigation.popTo('Tabs', { screen: 'Market' })} />
      </EmptyState>
    ) : (
      <EmptyState
        icon="cube-outline"
        pin="rocket"
        material="navy"
        title="No sales yet"
        message="A paid order appears here, with the address to ship it to."
      >
        <Button label="List a pin" onPress={() => navigation.navigate('ChooseListingPin')} />
      </EmptyState>
    );
  return (
    <AccountScreen title="Orders">
      <View paddingBottom="$sm">
        <Segments
          segments={listChoices(ROLE_LABELS)}
          value={role}
          onChange={(value) => navigation.setParams({ role: value })}
        />
      </View>
      <PagedList
        key={role}
        query={{ ...query, data: query.currentData }}
        renderItem={(order) => <OrderRow order={order} />}
        empty={emptyState}
      />
    </AccountScreen>
  );
}
