// One event in the feed: a burst of added pins, or a new listing.
import { useNavigation } from '@react-navigation/native';
import { View, XStack, YStack } from 'tamagui';
import type { FeedItem, Listing, Pin } from '../../api/generated';
import { LIMITS } from '../../api/generatedLimits';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { MediaImage } from '../../components/MediaImage';
import { PinImage } from '../../components/PinImage';
import { describePinStatus, PinStatusBadge } from '../../components/PinStatusBadge';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SPACE } from '../../constants/theme';
import { useIsStackedLayout } from '../../hooks/useIsStackedLayout';
import { useOpenPin } from '../../hooks/useOpenPin';
import { useOpenProfile } from '../../hooks/useOpenProfile';
import { usePinActions } from '../../hooks/usePinActions';
import { usePinStatus } from '../../hooks/usePinStatus';
import { useServices } from '../../hooks/useServices';
import { CONDITION_LABELS } from '../../utils/collectionLabels';
import { shortenName } from '../../utils/collectorLabels';
import { getCountryName } from '../../utils/countries';
import { formatTimeAgo } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { formatListingPrice } from '../../utils/listingLabels';
import { formatPinCaption } from '../../utils/pinLabels';

const LISTING_PHOTO_ASPECT_RATIO = 1.6;

function describeEvent(item: FeedItem): string {
  if (item.type === 'listing_created') return 'listed a pin';
  if (item.pinCount === 1) return 'added a pin';
  return `added ${item.pinCount}${item.pinCount >= LIMITS.feedBurstPinCount ? '+' : ''} pins`;
}

function AddedPin({ pin, hasName }: { pin: Pin; hasName: boolean }) {
  const status = usePinStatus(pin.id);
  const openPin = useOpenPin();
  const { openPinMenu } = usePinActions();
  return (
    <Touchable
      label={joinDetails(pin.name, describePinStatus(status))}
      width={hasName ? '100%' : '33.33%'}
      flexDirection="row"
      alignItems="center"
      gap="$md"
      padding="$xs"
      onPress={() => openPin(pin)}
      onLongPress={() => openPinMenu(pin)}
    >
      <PinImage pin={pin} width={hasName ? '31.5%' : '100%'}>
        <View position="absolute" top="$xs" right="$xs">
          <PinStatusBadge status={status} />
        </View>
      </PinImage>
      {hasName && (
        <YStack flex={1}>
          <Text weight="semibold" numberOfLines={2}>
            {pin.name}
          </Text>
          <Text variant="caption" secondary numberOfLines={2}>
            {formatPinCaption(pin)}
          </Text>
        </YStack>
      )}
    </Touchable>
  );
}

function NewListing({ listing }: { listing: Listing }) {
  const navigation = useNavigation();
  const status = usePinStatus(listing.pin.id);
  const isStacked = useIsStackedLayout();
  const price = formatListingPrice(listing);
  const origin = `${listing.kind === 'trade' ? 'From' : 'Ships from'} ${getCountryName(listing.seller.country)}`;
  return (
    <Touchable
      label={joinDetails(listing.pin.name, price, describePinStatus(status))}
      gap="$md"
      onPress={() => navigation.navigate('Listing', { listingId: listing.id })}
    >
      <View
        position="relative"
        aspectRatio={LISTING_PHOTO_ASPECT_RATIO}
        overflow="hidden"
        borderRadius="$tile"
        backgroundColor="$surfaceMuted"
      >
        <MediaImage url={listing.photoUrls[0] ?? listing.thumbnailUrl} />
        <View position="absolute" top="$sm" right="$sm">
          <PinStatusBadge status={status} />
        </View>
      </View>
      <View {...(!isStacked && { flexDirection: 'row', alignItems: 'center' })} columnGap="$md" rowGap="$xs">
        <YStack flex={isStacked ? undefined : 1}>
          <Text weight="semibold" numberOfLines={2}>
            {listing.pin.name}
          </Text>
          <Text variant="caption" secondary numberOfLines={2}>
            {joinDetails(CONDITION_LABELS[listing.condition], origin)}
          </Text>
        </YStack>
        <Text variant="heading" color={listing.kind === 'trade' ? '$info' : '$text'}>
          {price}
        </Text>
      </View>
    </Touchable>
  );
}

export function FeedCard({ item }: { item: FeedItem }) {
  const { now } = useServices();
  const openProfile = useOpenProfile();
  const { actor } = item;
  const time = formatTimeAgo(item.createdAt, now());
  return (
    <Card gap="$sm" marginBottom="$md" padding="$md">
      <Touchable
        label={`${actor.displayName} ${describeEvent(item)}, ${time}`}
        flexDirection="row"
        alignItems="center"
        gap="$md"
        minHeight="$touch"
        onPress={() => openProfile(actor.id)}
      >
        <Avatar collector={actor} size="small" />
        <YStack flex={1}>
          <Text>
            <Text weight="semibold">{shortenName(actor.displayName)}</Text> {describeEvent(item)}
          </Text>
          <Text variant="caption" secondary>
            {time}
          </Text>
        </YStack>
      </Touchable>
      {item.type === 'listing_created' ? (
        <NewListing listing={item.listing} />
      ) : (
        <XStack flexWrap="wrap" margin={-SPACE.xs}>
          {item.pins.map((pin) => (
            <AddedPin key={pin.id} pin={pin} hasName={item.pins.length === 1} />
          ))}
        </XStack>
      )}
    </Card>
  );
}
