// One trade match: the collector, the pins that each of us has for the other, and the way to an offer.
import { useNavigation } from '@react-navigation/native';
import { YStack } from 'tamagui';
import type { MatchedPins, TradeMatch } from '../../api/generated';
import { useOpenProfile } from '../../hooks/useOpenProfile';
import { formatCollectorCaption } from '../../utils/collectorLabels';
import { formatCount, formatNumber } from '../../utils/format';
import { describeMatch } from '../../utils/tradeLabels';
import { Button } from '../Button';
import { Card } from '../Card';
import { CollectorLine } from '../CollectorLine';
import { Touchable } from '../Touchable';
import { PinExchange } from './PinExchange';
import { PinStrip } from './PinStrip';

const toStripContent = (label: string, { count, previewPins }: MatchedPins) => ({
  label,
  items: previewPins.map((pin) => ({ pin })),
  totalCount: count,
});

export function TradeMatchCard({ match }: { match: TradeMatch }) {
  const navigation = useNavigation();
  const openProfile = useOpenProfile();
  const { collector, rating, grailCount, partnerPins, ownPins } = match;
  const isMutual = ownPins.count > 0;
  const given = toStripContent(`Wants ${formatNumber(ownPins.count)} of yours`, ownPins);
  const received = toStripContent(`Has ${formatNumber(partnerPins.count)} you want`, partnerPins);
  return (
    <Card gap="$md" padding="$md" marginBottom="$sm">
      <Touchable label={`${describeMatch(match)} View profile`} onPress={() => openProfile(collector.id)}>
        <YStack gap="$md">
          <CollectorLine
            collector={collector}
            caption={formatCollectorCaption(collector)}
            rating={rating}
            badge={
              grailCount > 0
                ? { tone: 'warning', icon: 'star', label: formatCount(grailCount, 'grail') }
                : undefined
            }
          />
          {isMutual ? <PinExchange given={given} received={received} /> : <PinStrip {...received} />}
        </YStack>
      </Touchable>
      <Button
        label="Make an offer"
        accessibilityLabel={`Make an offer to ${collector.displayName}`}
        variant={isMutual ? 'primary' : 'secondary'}
        compact
        onPress={() => navigation.navigate('TradeOffer', { collectorId: collector.id })}
      />
    </Card>
  );
}
