// The card that a message carries. It opens what it shows.
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { YStack } from 'tamagui';
import { Card, TouchableCard } from '../../components/Card';
import { PinImage } from '../../components/PinImage';
import { Text } from '../../components/Text';
import { Thumbnail } from '../../components/Thumbnail';
import { TradeOfferCard } from '../../components/trades/TradeOfferCard';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useOpenPin } from '../../hooks/useOpenPin';
import { describeUnavailability, formatListingPrice } from '../../utils/listingLabels';
import { getCardTitle, type MessageCard } from '../../utils/messageLabels';
import { formatPinCaption } from '../../utils/pinLabels';

interface LinkCardProps {
  picture: ReactNode;
  title: string;
  caption: string;
  onPress: () => void;
}

const CARD_WIDTH = 250;

function LinkCard({ picture, title, caption, onPress }: LinkCardProps) {
  return (
    <TouchableCard
      label={`${title}, ${caption}`}
      width={useIsLargeText() ? '100%' : CARD_WIDTH}
      maxWidth="84%"
      flexDirection="row"
      alignItems="center"
      gap="$md"
      padding="$sm"
      onPress={onPress}
    >
      {picture}
      <YStack flex={1}>
        <Text weight="semibold" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" secondary numberOfLines={2}>
          {caption}
        </Text>
      </YStack>
    </TouchableCard>
  );
}

export function MessageCardView({ card }: { card: MessageCard }) {
  const navigation = useNavigation();
  const openPin = useOpenPin();
  const title = getCardTitle(card);
  switch (card.type) {
    case 'pin':
      return (
        <LinkCard
          picture={<PinImage pin={card.pin} width="$thumbnail" />}
          title={title}
          caption={formatPinCaption(card.pin)}
          onPress={() => openPin(card.pin)}
        />
      );
    case 'listing': {
      const { listing } = card;
      const offer = `${formatListingPrice(listing)}${listing.kind === 'both' ? ' or trade' : ''}`;
      return (
        <LinkCard
          picture={<Thumbnail url={listing.thumbnailUrl} />}
          title={title}
          caption={describeUnavailability(listing) ?? offer}
          onPress={() => navigation.dispatch(StackActions.push('Listing', { listingId: listing.id }))}
        />
      );
    }
    case 'trade':
      return <TradeOfferCard offer={card.trade} />;
    case 'unavailable':
      return (
        <Card padding="$md">
          <Text variant="caption" secondary>
            {title}
          </Text>
        </Card>
      );
  }
}
