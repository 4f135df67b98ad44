// One seller's part of the cart, with its totals and its own checkout.
import { useNavigation } from '@react-navigation/native';
import type { CartGroup } from '../../api/generated';
import { Card } from '../../components/Card';
import { CollectorLine } from '../../components/CollectorLine';
import { Notice } from '../../components/Notice';
import { SubmitButton } from '../../components/SubmitButton';
import { shortenName } from '../../utils/collectorLabels';
import { getCountryName } from '../../utils/countries';
import { CartItemRow } from './CartItemRow';
import { Totals } from './lineItems';

export function CartGroupCard({ group }: { group: CartGroup }) {
  const navigation = useNavigation();
  const { seller, items, unpaidOrderId } = group;
  const hasAvailableItems = items.some((item) => item.purchaseQuantity > 0);
  const origin = getCountryName(seller.country);
  return (
    <Card gap="$md">
      <CollectorLine collector={seller} caption={`Ships from ${origin}`} />
      {items.map((item) => (
        <CartItemRow key={item.listing.id} item={item} />
      ))}
      {hasAvailableItems && <Totals {...group} />}
      {hasAvailableItems && group.shippingCents === null && (
        <Notice tone="warning" message={`${seller.displayName} only ships within ${origin}.`} />
      )}
      {unpaidOrderId ? (
        <SubmitButton
          compact
          label="Finish your unpaid order"
          icon="time-outline"
          variant="secondary"
          onPress={() => navigation.navigate('Order', { orderId: unpaidOrderId })}
        />
      ) : (
        hasAvailableItems && (
          <SubmitButton
            compact
            label={`Check out with ${shortenName(seller.displayName)}`}
            onPress={() => navigation.navigate('Checkout', { sellerId: seller.id })}
          />
        )
      )}
    </Card>
  );
}
