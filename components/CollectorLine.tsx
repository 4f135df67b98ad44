// A collector's avatar, name and one line about them. Wrap it in a card or a Touchable as needed.
import type { ComponentProps, ReactNode } from 'react';
import { View, XStack, YStack } from 'tamagui';
import type { CollectorSummary, RatingSummary } from '../api/generated';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useIsStackedLayout } from '../hooks/useIsStackedLayout';
import { Avatar } from './Avatar';
import { Badge } from './Badge';
import { RatingLine } from './RatingLine';
import { Text } from './Text';

interface CollectorLineProps {
  collector: CollectorSummary;
  caption: string;
  rating?: RatingSummary;
  /** Beside the name, or under the caption where the row has no room for it. */
  badge?: ComponentProps<typeof Badge>;
  trailing?: ReactNode;
}

export function CollectorLine({ collector, caption, rating, badge, trailing }: CollectorLineProps) {
  const isStacked = useIsStackedLayout();
  const isLargeText = useIsLargeText();
  return (
    <XStack alignItems="center" gap="$md">
      <Avatar collector={collector} />
      <YStack flex={1}>
        <Text weight="semibold" numberOfLines={isLargeText ? 2 : 1}>
          {collector.displayName}
        </Text>
        <Text variant="caption" secondary numberOfLines={isLargeText ? 3 : 2}>
          {caption}
        </Text>
        {rating && <RatingLine rating={rating} />}
        {badge && isStacked && (
          <View marginTop="$xs">
            <Badge {...badge} />
          </View>
        )}
      </YStack>
      {badge && !isStacked && (
        <View>
          <Badge {...badge} />
        </View>
      )}
      {trailing}
    </XStack>
  );
}
