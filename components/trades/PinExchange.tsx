// Both sides of a swap with pictures of one size: side by side, or one above the other where they would be cramped.
import { View, XStack, YStack } from 'tamagui';
import { SIZE } from '../../constants/theme';
import { useIsStackedLayout } from '../../hooks/useIsStackedLayout';
import { Icon } from '../Icon';
import { PinStrip, type PinStripContent } from './PinStrip';

const SWAP_MARK_WIDTH = SIZE.chip;

export function PinExchange({ given, received }: Record<'given' | 'received', PinStripContent>) {
  if (useIsStackedLayout()) {
    return (
      <YStack gap="$sm">
        <PinStrip {...given} />
        <PinStrip {...received} />
      </YStack>
    );
  }
  const slotCount = Math.max(given.totalCount, received.totalCount) > 2 ? 3 : 2;
  const swapMark = (
    <View width={SWAP_MARK_WIDTH} alignItems="center">
      <Icon name="swap-horizontal" />
    </View>
  );
  return (
    <XStack alignItems="flex-end">
      <View flexGrow={1} flexBasis={SWAP_MARK_WIDTH} minWidth={0}>
        <PinStrip {...given} slotCount={slotCount} trailing={swapMark} />
      </View>
      <View flexGrow={1} flexBasis={0} minWidth={0}>
        <PinStrip {...received} slotCount={slotCount} />
      </View>
    </XStack>
  );
}
