// A collector's count of ratings and the share that is positive. Draws nothing before the first rating.
import { XStack } from 'tamagui';
import type { RatingSummary } from '../api/generated';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { formatRating } from '../utils/collectorLabels';
import { Icon } from './Icon';
import { Text } from './Text';

export function RatingLine({ rating }: { rating: RatingSummary }) {
  const label = formatRating(rating);
  const isLargeText = useIsLargeText();
  if (!label) return null;
  return (
    <XStack alignItems="center" gap="$xs">
      {!isLargeText && <Icon name="thumbs-up-outline" size="tiny" color="$textSecondary" />}
      <Text variant="caption" secondary flexShrink={1}>
        {label}
      </Text>
    </XStack>
  );
}
