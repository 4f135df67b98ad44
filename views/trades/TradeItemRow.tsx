// One pin of a trade: its picture, name, condition and value, then a control.
import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';
import { PinImage } from '../../components/PinImage';
import { Text } from '../../components/Text';
import { CONDITION_LABELS } from '../../utils/collectionLabels';
import { joinDetails, preventWrapping } from '../../utils/format';
import { formatTradeValue, type TradeUnits } from '../../utils/tradeLabels';

export function describeItem(item: TradeUnits): string {
  return joinDetails(
    CONDITION_LABELS[item.condition],
    item.quantity > 1 && `Qty ${item.quantity}`,
    preventWrapping(formatTradeValue([item]) ?? 'No value data'),
  );
}

export function TradeItemRow({ item, children }: { item: TradeUnits; children: ReactNode }) {
  return (
    <XStack alignItems="center" gap="$md">
      <PinImage pin={item.pin} width="$thumbnail" borderRadius="$field" />
      <YStack flex={1}>
        <Text weight="semibold" numberOfLines={2}>
          {item.pin.name}
        </Text>
        <Text variant="caption" secondary>
          {describeItem(item)}
        </Text>
      </YStack>
      {children}
    </XStack>
  );
}

export const SIDE_NAMES = [
  ['givenItems', 'You give'],
  ['receivedItems', 'You get'],
] as const;
