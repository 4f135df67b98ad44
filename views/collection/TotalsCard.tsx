// How many pins the collector owns, how many sets are complete, and what the pins are worth.
import { View } from 'tamagui';
import { useGetSellerSettingsQuery } from '../../api/generated';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { selectSetOverview } from '../../store/collection/setProgress';
import { selectCollectionTotals } from '../../store/collection/totals';
import { useAppSelector } from '../../store/hooks';
import { formatEstimate, formatNumber } from '../../utils/format';

function Total({ value, label, flexShrink = 1 }: { value: string; label: string; flexShrink?: number }) {
  const isLargeText = useIsLargeText();
  return (
    <View
      flexShrink={flexShrink}
      {...(isLargeText && {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        columnGap: '$sm',
      })}
      accessible
      aria-label={`${value} ${label}`}
    >
      <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="caption" secondary>
        {label}
      </Text>
    </View>
  );
}

/** Until an owned pin has a value, only the server knows the market's currency. */
function useValueLabel(): string {
  const { valueCents, currency } = useAppSelector(selectCollectionTotals);
  const { data: sellerSettings } = useGetSellerSettingsQuery(undefined, { skip: currency !== null });
  const marketCurrency = currency ?? sellerSettings?.currency;
  return marketCurrency ? formatEstimate(valueCents, marketCurrency) : '0';
}

export function TotalsCard() {
  const { pinCount, unitCount } = useAppSelector(selectCollectionTotals);
  const completeSetCount = useAppSelector((state) => selectSetOverview(state).completeSetCount);
  const valueLabel = useValueLabel();
  const isLargeText = useIsLargeText();
  const showsUniqueCount = !useIsNarrowWindow() && unitCount !== pinCount;
  const unitLabel = unitCount === 1 ? 'pin' : 'pins';
  return (
    <Card
      flexDirection={isLargeText ? 'column' : 'row'}
      justifyContent="space-between"
      columnGap="$sm"
      marginHorizontal="$lg"
      marginVertical="$xs"
      paddingVertical="$md"
    >
      <Total
        value={formatNumber(unitCount)}
        label={showsUniqueCount ? `${unitLabel}, ${formatNumber(pinCount)} unique` : unitLabel}
      />
      <Total
        value={formatNumber(completeSetCount)}
        label={completeSetCount === 1 ? 'set complete' : 'sets complete'}
      />
      <Total value={valueLabel} label="est. value" flexShrink={0} />
    </Card>
  );
}
