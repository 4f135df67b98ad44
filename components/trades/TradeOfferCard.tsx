// A trade in a conversation: its status, its terms and, while it is an open offer, its answers.
import { useNavigation } from '@react-navigation/native';
import { View, XStack } from 'tamagui';
import type { TradeOffer } from '../../api/generated';
import { useAppSelector } from '../../store/hooks';
import { selectAccountId } from '../../store/session';
import { getTradeBadge, isTradeAgreed, splitTradeItems, TRADE_METHOD_LABELS } from '../../utils/tradeLabels';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { Card } from '../Card';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { OfferActions } from './OfferActions';
import { describeTerms, TradeTerms } from './TradeTerms';

export function TradeOfferCard({ offer }: { offer: TradeOffer }) {
  const navigation = useNavigation();
  const accountId = useAppSelector(selectAccountId);
  const badge = getTradeBadge(offer, accountId);
  const sides = splitTradeItems(offer, accountId);
  const method = TRADE_METHOD_LABELS[offer.method];
  const openTrade = () => navigation.navigate('Trade', { tradeId: offer.id });
  return (
    <Card alignSelf="stretch" gap="$md" padding="$md">
      <Touchable
        label={`Trade offer, ${badge.label}, ${method}. ${describeTerms(sides)}`}
        gap="$sm"
        onPress={openTrade}
      >
        <XStack
          alignItems="center"
          justifyContent="space-between"
          flexWrap="wrap"
          columnGap="$sm"
          rowGap="$xs"
        >
          <Text weight="semibold" flexShrink={1}>
            Trade offer{' '}
            <Text variant="caption" secondary>
              · {method}
            </Text>
          </Text>
          <View>
            <Badge {...badge} />
          </View>
        </XStack>
        <TradeTerms {...sides} />
      </Touchable>
      {offer.status === 'offered' && <OfferActions offer={offer} compact onAccepted={openTrade} />}
      {isTradeAgreed(offer) && <Button label="View trade" variant="secondary" compact onPress={openTrade} />}
    </Card>
  );
}
