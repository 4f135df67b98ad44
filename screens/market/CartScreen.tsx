// My cart, grouped by seller.
import { ALWAYS_REFETCH } from '../../api/cache';
import { useGetCartQuery } from '../../api/generated';
import { AccountScreen, useSkipForGuest } from '../../components/AccountScreen';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { OfflineNotice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { ScrollBody } from '../../components/ScrollBody';
import { RowsSkeleton } from '../../components/Skeleton';
import type { ScreenProps } from '../../navigation/types';
import { CartGroupCard } from '../../views/market/CartGroupCard';

export function CartScreen({ navigation }: ScreenProps<'Cart'>) {
  const query = useGetCartQuery({}, { ...ALWAYS_REFETCH, ...useSkipForGuest() });
  return (
    <AccountScreen title="Cart">
      <QueryView query={query} skeleton={<RowsSkeleton rowCount={4} />}>
        {({ groups }) => (
          <ScrollBody isFullBleed={groups.length === 0} onRefresh={query.refetch}>
            {groups.length > 0 && <OfflineNotice detail="Checkout needs a connection." />}
            {groups.map((group) => (
              <CartGroupCard key={group.seller.id} group={group} />
            ))}
            {groups.length === 0 && (
              <EmptyState
                icon="cart-outline"
                pin="popcorn"
                title="Your cart is empty"
                message="Pins from one seller ship together, for one fee."
              >
                <Button
                  label="Browse the Market"
                  onPress={() => navigation.popTo('Tabs', { screen: 'Market' })}
                />
              </EmptyState>
            )}
          </ScrollBody>
        )}
      </QueryView>
    </AccountScreen>
  );
}
