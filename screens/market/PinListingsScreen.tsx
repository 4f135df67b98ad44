// The market narrowed to one pin: every listing of it, for sale or trade.
import { useState } from 'react';
import { useGetPinQuery } from '../../api/generated';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { usePinActions } from '../../hooks/usePinActions';
import { usePinStatus } from '../../hooks/usePinStatus';
import type { ScreenProps } from '../../navigation/types';
import type { MarketFilters } from '../../store/preferences';
import { CartButton } from '../../views/market/CartButton';
import { ListingGrid } from '../../views/market/ListingGrid';

export function PinListingsScreen({ route }: ScreenProps<'PinListings'>) {
  const { pinId } = route.params;
  const pin = useGetPinQuery({ pinId }).currentData;
  const isWished = usePinStatus(pinId).wishPriority !== null;
  const { openAddToWishlist } = usePinActions();
  const [filters, setFilters] = useState<MarketFilters>({ sort: 'price_low' });
  return (
    <Screen>
      <StackHeader title={pin?.name ?? 'Listings'}>
        <CartButton />
      </StackHeader>
      <ListingGrid
        args={{ pinId }}
        filters={filters}
        onFiltersChange={setFilters}
        empty={
          <EmptyState
            icon="pricetag-outline"
            title="Nobody has listed it yet"
            message={`${isWished ? 'It’s on your wishlist, so' : 'Wish for it, and'} it shows in My ISO matches once someone does.`}
          >
            {pin && !isWished && <Button label="Add to wishlist" onPress={() => openAddToWishlist(pin)} />}
          </EmptyState>
        }
      />
    </Screen>
  );
}
