// A labelled row of pin pictures that shrink to fit. The last slot counts the pins that do not; a single pin is named.
import { View, XStack, YStack } from 'tamagui';
import { MAX_COMPACT_FONT_SCALE } from '../../constants/theme';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { PinImage, type PinPicture } from '../PinImage';
import { Text } from '../Text';

interface PinStripProps {
  label: string;
  items: { pin: PinPicture; quantity?: number }[];
  /** Where `items` is a preview of a longer list. */
  totalCount?: number;
  /** The default suits half of a card's width. */
  slotCount?: number;
}

const SLOT_STYLE = { flex: 1, maxWidth: 72, aspectRatio: 1, borderRadius: '$field' } as const;

export function PinStrip({ label, items, totalCount = items.length, slotCount = 3 }: PinStripProps) {
  const shownItems = items.slice(0, totalCount > slotCount ? slotCount - 1 : slotCount);
  const caption = totalCount <= 1 && (items[0]?.pin.name ?? 'Nothing yet');
  const isNarrowWindow = useIsNarrowWindow();
  const hiddenCount = totalCount - shownItems.length;
  return (
    <YStack flex={1} gap="$xs" justifyContent="space-between">
      <Text variant="caption" secondary>
        {label}
      </Text>
      <XStack gap="$xs" alignItems="center">
        {shownItems.map(({ pin, quantity = 1 }, index) => (
          <PinImage key={index} pin={pin} {...SLOT_STYLE}>
            {quantity > 1 && (
              <View position="absolute" right="$xxs" bottom="$xxs">
                <Badge label={`×${quantity}`} />
              </View>
            )}
          </PinImage>
        ))}
        {hiddenCount > 0 && (
          <View {...SLOT_STYLE} alignItems="center" justifyContent="center" backgroundColor="$surfaceMuted">
            <Text variant="label" weight="semibold" secondary maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              +{hiddenCount}
            </Text>
          </View>
        )}
        {totalCount === 0 && (
          <View {...SLOT_STYLE} borderWidth={1.5} borderStyle="dashed" borderColor="$border" />
        )}
        {caption && (
          <View flex={1}>
            <Text
              variant={isNarrowWindow ? 'badge' : 'small'}
              weight="medium"
              secondary={totalCount === 0}
              numberOfLines={3}
              paddingLeft={isNarrowWindow ? 0 : '$xs'}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {caption}
            </Text>
          </View>
        )}
      </XStack>
    </YStack>
  );
}

export function SwapMark() {
  return (
    <View alignSelf="center" paddingTop="$xl">
      <Icon name="swap-horizontal" />
    </View>
  );
}
