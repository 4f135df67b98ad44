// Leads from Pin detail to the pin's listings and, for a pin that I own, to listing it.
import { StackActions, useNavigation } from '@react-navigation/native';
import { ALWAYS_REFETCH } from '../../api/cache';
import { useListListingsQuery } from '../../api/generated';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { usePinStatus } from '../../hooks/usePinStatus';
import { formatPrice } from '../../utils/format';

export function PinMarketRows({ pinId }: { pinId: string }) {
  const navigation = useNavigation();
  const isOwned = usePinStatus(pinId).ownedQuantity > 0;
  const cheapestListing = useListListingsQuery(
    { pinId, segment: 'sale', sort: 'price_low', limit: 1 },
    ALWAYS_REFETCH,
  ).currentData?.items[0];
  return (
    <RowGroup>
      <ListRow
        icon="pricetags-outline"
        label="See listings"
        value={
          cheapestListing?.priceCents
            ? `From ${formatPrice(cheapestListing.priceCents, cheapestListing.currency)}`
            : undefined
        }
        onPress={() => navigation.dispatch(StackActions.push('PinListings', { pinId }))}
      />
      {isOwned && (
        <ListRow
          icon="storefront-outline"
          label="List mine in the Market"
          onPress={() => navigation.navigate('CreateListing', { pinId })}
        />
      )}
    </RowGroup>
  );
}
