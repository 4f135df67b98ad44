// A trade's pins, and its other side with both addresses.
import { useNavigation } from '@react-navigation/native';
import { YStack } from 'tamagui';
import type { Trade } from '../../api/generated';
import { AddressSection } from '../../components/AddressSection';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { PartnerLink } from '../../components/PartnerLink';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatSideLabel } from '../../components/trades/TradeTerms';
import { useOpenPin } from '../../hooks/useOpenPin';
import { getUnitsKey, splitTradeItems, TRADE_METHOD_LABELS } from '../../utils/tradeLabels';
import { describeItem, SIDE_NAMES, TradeItemRow } from './TradeItemRow';
import { ShipmentButton } from './TradeFooter';

const CHEVRON = <Icon name="chevron-forward" size="small" color="$textSecondary" />;

export function TradePinsCard({ trade }: { trade: Trade }) {
  const openPin = useOpenPin();
  const sides = splitTradeItems(trade, trade.ownSide.collector.id);
  return (
    <Card gap="$md">
      {SIDE_NAMES.map(([side, name], index) => (
        <YStack key={side} gap="$sm">
          {index > 0 && <Divider />}
          <Text role="heading" variant="caption" weight="semibold" secondary>
            {formatSideLabel(name, sides[side])}
          </Text>
          {sides[side].map((item) => (
            <Touchable
              key={getUnitsKey(item)}
              label={`${item.pin.name}, ${describeItem(item)}`}
              onPress={() => openPin(item.pin)}
            >
              <TradeItemRow item={item}>{CHEVRON}</TradeItemRow>
            </Touchable>
          ))}
        </YStack>
      ))}
    </Card>
  );
}

export function TradePartnerCard({ trade }: { trade: Trade }) {
  const navigation = useNavigation();
  const { ownSide, partnerSide } = trade;
  return (
    <Card gap="$md">
      <PartnerLink collector={partnerSide.collector} detail={TRADE_METHOD_LABELS[trade.method]} />
      {partnerSide.address && (
        <AddressSection
          title={ownSide.sentAt ? 'Sent to' : 'Send your pins to'}
          address={partnerSide.address}
        >
          {ownSide.sentAt && <ShipmentButton trade={trade} label="Edit tracking" variant="link" />}
        </AddressSection>
      )}
      {ownSide.address && (
        <AddressSection title="Your address" address={ownSide.address}>
          {!partnerSide.sentAt && (
            <Button
              label="Change"
              accessibilityLabel="Change your address"
              variant="link"
              onPress={() => navigation.navigate('TradeAddress', { tradeId: trade.id })}
            />
          )}
        </AddressSection>
      )}
    </Card>
  );
}
