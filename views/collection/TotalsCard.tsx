// How many pins the collector owns, how many sets are complete, and what the pins are worth.
import { YStack } from 'tamagui';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { selectSetOverview } from '../../store/collection/setProgress';
import { selectCollectionTotals } from '../../store/collection/totals';
import { useAppSelector } from '../../store/hooks';
import { formatEstimate, formatNumber } from '../../utils/format';

function Total({ value, label, flexShrink = 1 }: { value: string; label: string; flexShrink?: number }) {
  return (
    <YStack flexShrink={flexShrink} accessible aria-label={`${value} ${label}`}>
      <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="caption" secondary>
        {label}
      </Text>
    </YStack>
  );
}

export function TotalsCard() {
  const { pinCount, unitCount, valueCents, currency } = useAppSelector(selectCollectionTotals);
  const completeSetCount = useAppSelector((state) => selectSetOverview(state).completeSetCount);
  const unitLabel = unitCount === 1 ? 'pin' : 'pins';
  return (
    <Card
      flexDirection="row"
      justifyContent="space-between"
      gap="$sm"
      marginHorizontal="$lg"
      marginVertical="$xs"
      paddingVertical="$md"
    >
      <Total
        value={formatNumber(unitCount)}
        label={unitCount === pinCount ? unitLabel : `${unitLabel}, ${formatNumber(pinCount)} unique`}
      />
      <Total
        value={formatNumber(completeSetCount)}
        label={completeSetCount === 1 ? 'set complete' : 'sets complete'}
      />
      <Total
        value={currency ? formatEstimate(valueCents, currency) : '0'}
        label="est. value"
        flexShrink={0}
      />
    </Card>
  );
}
