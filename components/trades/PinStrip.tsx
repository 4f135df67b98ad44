// A labelled row of pin pictures in equal slots. The last slot counts the pins that do not fit; a few pins are named.
import type { ReactNode } from 'react';
import { View, XStack, YStack } from 'tamagui';
import { MAX_COMPACT_FONT_SCALE, MAX_CONTROL_FONT_SCALE, SPACE } from '../../constants/theme';
import { Badge } from '../Badge';
import { PinImage, type PinPicture } from '../PinImage';
import { Text } from '../Text';

export interface PinStripContent {
  label: string;
  items: { pin: PinPicture; quantity?: number }[];
  /** Exceeds the length of `items` where that is a preview of a longer list. */
  totalCount: number;
}

interface PinStripProps extends PinStripContent {
  /** The default suits a card's full width. */
  slotCount?: number;
  /** Follows the slots, centred on them. */
  trailing?: ReactNode;
}

const MAX_SLOT_WIDTH = 76;
const TILE_STYLE = { aspectRatio: 1, borderRadius: '$field' } as const;

export function PinStrip({ label, items, totalCount, slotCount = 5, trailing }: PinStripProps) {
  const shownItems = items.slice(0, totalCount > slotCount ? slotCount - 1 : slotCount);
  const hiddenCount = totalCount - shownItems.length;
  const hasRoomForNames = totalCount <= slotCount / 2;
  const caption = hasRoomForNames && (items.map(({ pin }) => pin.name).join(', ') || 'Nothing yet');
  const slotStyle = { width: `${100 / slotCount}%`, maxWidth: MAX_SLOT_WIDTH, paddingRight: '$xs' } as const;
  return (
    <YStack gap="$xs">
      <Text variant="caption" secondary>
        {label}
      </Text>
      <XStack alignItems="center">
        <XStack flex={1} alignItems="center" marginRight={-SPACE.xs}>
          {shownItems.map(({ pin, quantity = 1 }, index) => (
            <View key={index} {...slotStyle}>
              <PinImage pin={pin} {...TILE_STYLE}>
                {quantity > 1 && (
                  <View position="absolute" right="$xxs" bottom="$xxs">
                    <Badge label={`×${quantity}`} />
                  </View>
                )}
              </PinImage>
            </View>
          ))}
          {hiddenCount > 0 && (
            <View {...slotStyle}>
              <View
                {...TILE_STYLE}
                alignItems="center"
                justifyContent="center"
                backgroundColor="$surfaceMuted"
              >
                <Text
                  variant="label"
                  weight="semibold"
                  secondary
                  maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                >
                  +{hiddenCount}
                </Text>
              </View>
            </View>
          )}
          {totalCount === 0 && (
            <View {...slotStyle}>
              <View {...TILE_STYLE} borderWidth={1} borderStyle="dashed" borderColor="$textSecondary" />
            </View>
          )}
          {caption && (
            <View flex={1} paddingHorizontal="$xs">
              <Text
                variant={slotCount > 2 ? 'caption' : 'small'}
                weight="medium"
                secondary={totalCount === 0}
                numberOfLines={slotCount > 2 ? 2 : 3}
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              >
                {caption}
              </Text>
            </View>
          )}
        </XStack>
        {trailing}
      </XStack>
    </YStack>
  );
}
