// A trade's pins, and its other side with both addresses.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';
import type { Address, Trade } from '../../api/generated';
import { AddressText } from '../../components/AddressText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CollectorLine } from '../../components/CollectorLine';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatSideLabel } from '../../components/trades/TradeTerms';
import { useOpenPin } from '../../hooks/useOpenPin';
import { useOpenProfile } from '../../hooks/useOpenProfile';
import { joinDetails } from '../../utils/format';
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

function AddressSection({
  title,
  address,
  children,
}: {
  title: string;
  address: Address;
  children: ReactNode;
}) {
  return (
    <>
      <Divider />
      <XStack alignItems="center" gap="$md">
        <YStack flex={1} gap="$xxs">
          <Text variant="caption" weight="semibold" secondary>
            {title}
          </Text>
          <AddressText address={address} />
        </YStack>
        {children}
      </XStack>
    </>
  );
}

export function TradePartnerCard({ trade }: { trade: Trade }) {
  const navigation = useNavigation();
  const openProfile = useOpenProfile();
  const { ownSide, partnerSide } = trade;
  const { collector } = partnerSide;
  const caption = joinDetails(collector.handle && `@${collector.handle}`, TRADE_METHOD_LABELS[trade.method]);
  return (
    <Card gap="$md">
      {collector.handle ? (
        <Touchable label={`${collector.displayName}, view profile`} onPress={() => openProfile(collector.id)}>
          <CollectorLine collector={collector} caption={caption} trailing={CHEVRON} />
        </Touchable>
      ) : (
        <CollectorLine collector={collector} caption={caption} />
      )}
      {partnerSide.address && (
        <AddressSection title="Send your pins to" address={partnerSide.address}>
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
