// What an order holds, what it cost, who it is with and where it goes.
import { useNavigation } from '@react-navigation/native';
import { YStack } from 'tamagui';
import { useGetPinQuery, type Order, type OrderItem } from '../../api/generated';
import { AddressText } from '../../components/AddressText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CollectorLine } from '../../components/CollectorLine';
import { Divider } from '../../components/Divider';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { usePinActions } from '../../hooks/usePinActions';
import { usePinStatus } from '../../hooks/usePinStatus';
import { formatPrice, joinDetails } from '../../utils/format';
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
        <CollectorLine
          collector={otherParty}
          caption={joinDetails(
            role === 'buyer' ? 'Seller' : 'Buyer',
            otherParty.handle && `@${otherParty.handle}`,
          )}
        />
        {order.address && (
          <>
            <Divider />
            <YStack gap="$xxs">
              <Text variant="caption" weight="semibold" secondary>
                Ship to
              </Text>
              <AddressText address={order.address} />
            </YStack>
          </>
        )}
      </Card>
    </>
  );
}
