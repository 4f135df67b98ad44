// A collector's avatar, name and one line about them. Wrap it in a card or a Touchable as needed.
import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';
import type { CollectorSummary, RatingSummary } from '../api/generated';
import { Avatar } from './Avatar';
import { RatingLine } from './RatingLine';
import { Text } from './Text';

interface CollectorLineProps {
  collector: CollectorSummary;
  caption: string;
  rating?: RatingSummary;
  trailing?: ReactNode;
}

export function CollectorLine({ collector, caption, rating, trailing }: CollectorLineProps) {
  return (
    <XStack alignItems="center" gap="$md">
      <Avatar collector={collector} />
      <YStack flex={1}>
        <Text weight="semibold" numberOfLines={1}>
          {collector.displayName}
        </Text>
        <Text variant="caption" secondary numberOfLines={2}>
          {caption}
        </Text>
        {rating && <RatingLine rating={rating} />}
      </YStack>
      {trailing}
    </XStack>
  );
}
