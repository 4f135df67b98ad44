// Leads from Pin detail to the pin's listings and, for a pin that I own, to listing it.
import { StackActions, useNavigation } from '@react-navigation/native';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { usePinStatus } from '../../hooks/usePinStatus';

export function PinMarketRows({ pinId }: { pinId: string }) {
  const navigation = useNavigation();
  const isOwned = usePinStatus(pinId).ownedQuantity > 0;
  return (
    <RowGroup>
      <ListRow
        icon="pricetags-outline"
        label="See listings"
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
