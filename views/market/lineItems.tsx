// The rows of a cart, a checkout and an order: one pin with its amount, and the totals under them.
import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';
import type { OrderItem } from '../../api/generated';
import { Divider } from '../../components/Divider';
import { Text } from '../../components/Text';
import { Thumbnail } from '../../components/Thumbnail';
import { useIsStackedLayout } from '../../hooks/useIsStackedLayout';
import { CONDITION_LABELS } from '../../utils/collectionLabels';
import { formatPrice, joinDetails, preventWrapping } from '../../utils/format';

interface LineItemProps {
  item: Pick<OrderItem, 'photoUrl' | 'pinName' | 'condition' | 'quantity' | 'unitCents'>;
  currency: string;
  /** Follows the caption, on its line. */
  children?: ReactNode;
}

/** A quantity of 0 shows the item as unavailable. */
export function LineItem({
  item: { photoUrl, pinName, condition, quantity, unitCents },
  currency,
  children,
}: LineItemProps) {
  const isAvailable = quantity > 0;
  const isStacked = useIsStackedLayout();
  const amount = (
    <Text
      weight="semibold"
      secondary={!isAvailable}
      textDecorationLine={isAvailable ? 'none' : 'line-through'}
    >
      {formatPrice(unitCents * Math.max(quantity, 1), currency)}
    </Text>
  );
  return (
    <XStack alignItems="center" gap="$md">
      <Thumbnail url={photoUrl} />
      <YStack flex={1}>
        <Text weight="semibold" secondary={!isAvailable} numberOfLines={2}>
          {pinName}
        </Text>
        <Text variant="caption" secondary>
          {joinDetails(CONDITION_LABELS[condition], isAvailable && preventWrapping(`Qty ${quantity}`))}
          {children}
        </Text>
        {isStacked && amount}
      </YStack>
      {!isStacked && amount}
    </XStack>
  );
}

export function AmountRow({
  label,
  amount,
  isStrong = false,
}: {
  label: string;
  amount: string;
  isStrong?: boolean;
}) {
  const style = isStrong
    ? ({ variant: 'large', weight: 'bold' } as const)
    : ({ variant: 'label', weight: 'regular', secondary: true } as const);
  return (
    <XStack justifyContent="space-between" flexWrap="wrap" columnGap="$md">
      <Text {...style}>{label}</Text>
      <Text {...style}>{amount}</Text>
    </XStack>
  );
}

interface TotalsProps {
  /** Null where the seller does not ship to the buyer. */
  shippingCents: number | null;
  totalCents: number;
  currency: string;
}

export function Totals({ shippingCents, totalCents, currency }: TotalsProps) {
  const shipping = shippingCents === 0 ? 'Free' : shippingCents && formatPrice(shippingCents, currency);
  return (
    <>
      <Divider />
      <YStack gap="$xxs">
        <AmountRow label="Shipping" amount={shipping || 'Not available'} />
        <AmountRow label="Total" amount={formatPrice(totalCents, currency)} isStrong />
      </YStack>
    </>
  );
}
