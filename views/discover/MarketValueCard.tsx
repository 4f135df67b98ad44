// A pin's market value: the median, where it lies between low and high, and how many sales it comes from.
import { View, XStack } from 'tamagui';
import type { MarketValue } from '../../api/generated';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { formatCount, formatEstimate } from '../../utils/format';

const MARKER_SIZE = 22;

function ValueRange({ value }: { value: MarketValue }) {
  const { medianCents, lowCents, highCents, currency, sampleCount } = value;
  const medianPercent = highCents > lowCents ? ((medianCents - lowCents) / (highCents - lowCents)) * 100 : 50;
  return (
    <>
      <XStack alignItems="baseline" justifyContent="space-between" flexWrap="wrap">
        <Text variant="title">{formatEstimate(medianCents, currency)}</Text>
        <Text variant="caption" secondary>
          {sampleCount > 0 ? `Median of ${formatCount(sampleCount, 'sale')}` : 'Median'}
        </Text>
      </XStack>
      <View
        aria-hidden
        height={8}
        marginVertical="$sm"
        paddingRight={MARKER_SIZE}
        justifyContent="center"
        borderRadius="$pill"
        backgroundColor="$selected"
      >
        <View
          marginLeft={`${medianPercent}%`}
          width={MARKER_SIZE}
          height={MARKER_SIZE}
          borderRadius="$small"
          borderWidth={3}
          borderColor="$surface"
          backgroundColor="$progress"
        />
      </View>
      <XStack justifyContent="space-between">
        <Text variant="caption" secondary>
          Low {formatEstimate(lowCents, currency)}
        </Text>
        <Text variant="caption" secondary>
          High {formatEstimate(highCents, currency)}
        </Text>
      </XStack>
    </>
  );
}

export function MarketValueCard({ value }: { value: MarketValue | null }) {
  return (
    <Card paddingVertical={14}>
      <Text variant="caption" secondary>
        Market value
      </Text>
      {value ? (
        <ValueRange value={value} />
      ) : (
        <>
          <Text variant="heading">No value data</Text>
          <Text variant="caption" secondary>
            A value appears once this pin has sold on Lanyard.
          </Text>
        </>
      )}
    </Card>
  );
}
