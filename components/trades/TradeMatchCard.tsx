// One trade match: the collector, the pins that each of us has for the other, and the way to an offer.
import { useNavigation } from '@react-navigation/native';
import { View, XStack, YStack } from 'tamagui';
import type { MatchedPins, TradeMatch } from '../../api/generated';
import { useOpenProfile } from '../../hooks/useOpenProfile';
import { formatCollectorCaption } from '../../utils/collectorLabels';
import { formatCount, formatNumber } from '../../utils/format';
import { describeMatch } from '../../utils/tradeLabels';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { Card } from '../Card';
import { CollectorLine } from '../CollectorLine';
import { Touchable } from '../Touchable';
import { PinStrip, SwapMark } from './PinStrip';

const toStripProps = ({ count, previewPins }: MatchedPins) => ({
  items: previewPins.map((pin) => ({ pin })),
  totalCount: count,
});

export function TradeMatchCard({ match }: { match: TradeMatch }) {
  const navigation = useNavigation();
  const openProfile = useOpenProfile();
  const { collector, rating, grailCount, partnerPins, ownPins } = match;
  const isMutual = ownPins.count > 0;
  return (
    <Card gap="$md" padding="$md" marginBottom="$sm">
      <Touchable label={`${describeMatch(match)} View profile`} onPress={() => openProfile(collector.id)}>
        <YStack gap="$md">
          <CollectorLine
            collector={collector}
            caption={formatCollectorCaption(collector)}
            rating={rating}
            trailing={
              grailCount > 0 && (
                <View>
                  <Badge tone="warning" icon="star" label={formatCount(grailCount, 'grail')} />
                </View>
              )
            }
          />
          <XStack gap="$sm">
            {isMutual && (
              <>
                <PinStrip
                  label={`Wants ${formatNumber(ownPins.count)} of yours`}
                  {...toStripProps(ownPins)}
                />
                <SwapMark />
              </>
            )}
            <PinStrip
              label={`Has ${formatNumber(partnerPins.count)} you want`}
              {...toStripProps(partnerPins)}
              slotCount={isMutual ? undefined : 4}
            />
          </XStack>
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
