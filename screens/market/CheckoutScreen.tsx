// Takes the shipping address for one seller's items, and opens the payment page over Order status.
import { useGetCartQuery } from '../../api/generated';
import { AccountScreen, useSkipForGuest } from '../../components/AccountScreen';
import { QueryView } from '../../components/QueryView';
import { RowsSkeleton } from '../../components/Skeleton';
import type { ScreenProps } from '../../navigation/types';
import { CheckoutForm } from '../../views/market/CheckoutForm';

export function CheckoutScreen({ route }: ScreenProps<'Checkout'>) {
  const query = useGetCartQuery({}, useSkipForGuest());
  return (
    <AccountScreen title="Checkout">
      <QueryView query={query} skeleton={<RowsSkeleton rowCount={4} />}>
        {(cart) => <CheckoutForm cart={cart} sellerId={route.params.sellerId} />}
      </QueryView>
    </AccountScreen>
  );
}
