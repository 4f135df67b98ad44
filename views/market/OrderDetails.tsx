// What an order holds, what it cost, who it is with and where it goes.
import { useNavigation } from '@react-navigation/native';
import { YStack } from 'tamagui';
import { useGetPinQuery, type Order, type OrderItem } from '../../api/generated';
import { AddressSection } from '../../components/AddressSection';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PartnerLink } from '../../components/PartnerLink';
import { Touchable } from '../../components/Touchable';
import { usePinActions } from '../../hooks/usePinActions';
import { usePinStatus } from '../../hooks/usePinStatus';
import { formatPrice } from '../../utils/format';
import { AmountRow, LineItem, Totals } from './lineItems';

function AddPurchaseButton({ item }: { item: OrderItem }) {
  const pin = useGetPinQuery({ pinId: item.pinId }).currentData;
  const { ownedQuantity } = usePinStatus(item.pinId);
  const { openAddToCollection } = usePinActions();
  if (!pin) return null;
  const label = ownedQuantity > 0 ? `You own ${ownedQuantity} · Add more` : 'Add to collection';
  return (
    <Button
      compact
      icon={ownedQuantity > 0 ? 'checkmark' : 'add'}
      variant={ownedQuantity > 0 ? 'outline' : 'secondary'}
      label={label}
      accessibilityLabel={`${label}, ${item.pinName}`}
      onPress={() => openAddToCollection(pin, { initialCopy: item })}
    />
  );
}

export function OrderDetails({ order }: { order: Order }) {
  const navigation = useNavigation();
  const { role, status, currency, payoutCents } = order;
  const otherParty = role === 'buyer' ? order.seller : order.buyer;
  return (
    <>
      <Card gap="$md">
        {order.items.map((item) => (
          <YStack key={item.listingId} gap="$sm">
            <Touchable
              label={`${item.pinName}, quantity ${item.quantity}, ${formatPrice(item.unitCents, currency)} each`}
              onPress={() => navigation.navigate('PinDetail', { pinId: item.pinId })}
            >
              <LineItem item={item} currency={currency} />
            </Touchable>
            {role === 'buyer' && status === 'completed' && <AddPurchaseButton item={item} />}
          </YStack>
        ))}
        <Totals {...order} />
        {payoutCents !== null && status !== 'refunded' && (
          <AmountRow label="Your payout" amount={formatPrice(payoutCents, currency)} />
        )}
      </Card>
      <Card gap="$md">
        <PartnerLink collector={otherParty} detail={role === 'buyer' ? 'Seller' : 'Buyer'} />
        {order.address && <AddressSection title="Ship to" address={order.address} />}
      </Card>
    </>
  );
}
