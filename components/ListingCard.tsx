// A listing in a two-column grid: photo, price, condition, name and shipping. It fills its parent's width.
import { StackActions, useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View, XStack, YStack } from 'tamagui';
import type { Listing } from '../api/generated';
import { MAX_HEADING_FONT_SCALE } from '../constants/theme';
import { useDestination } from '../hooks/useDestination';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { usePinStatus } from '../hooks/usePinStatus';
import { useAppSelector } from '../store/hooks';
import { selectAccountId } from '../store/session';
import { CONDITION_LABELS } from '../utils/collectionLabels';
import { describeUnavailability, formatListingPrice, formatShipping } from '../utils/listingLabels';
import { Badge } from './Badge';
import { MediaImage } from './MediaImage';
import { describePinStatus } from './PinStatusBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Any larger, and half of the screen's width holds one word a line. */
const TEXT_PROPS = { maxFontSizeMultiplier: MAX_HEADING_FONT_SCALE, paddingRight: '$xs' } as const;

interface ListingCardProps {
  listing: Listing;
  /** Off in a list that holds only my own listings. */
  showsOwnBadge?: boolean;
}

export const ListingCard = memo(function ListingCard({ listing, showsOwnBadge = true }: ListingCardProps) {
  const navigation = useNavigation();
  const status = usePinStatus(listing.pin.id);
  const isOwn = useAppSelector(selectAccountId) === listing.seller.id;
  const price = formatListingPrice(listing);
  const condition = CONDITION_LABELS[listing.condition];
  const shipping = formatShipping(listing, useDestination());
  const unavailability = describeUnavailability(listing);
  const relation = isOwn ? 'Your listing' : describePinStatus(status);
  const lineCount = useIsLargeText() ? 2 : 1;
  const isWished = !isOwn && status.ownedQuantity === 0;

  return (
    <Touchable
      label={[listing.pin.name, price, condition, shipping, relation, unavailability]
        .filter(Boolean)
        .join(', ')}
      paddingBottom="$lg"
      onPress={() => navigation.dispatch(StackActions.push('Listing', { listingId: listing.id }))}
    >
      <View
        position="relative"
        aspectRatio={1}
        overflow="hidden"
        borderRadius="$tile"
        backgroundColor="$surfaceMuted"
      >
        <View flex={1} opacity={unavailability ? 0.45 : 1}>
          <MediaImage url={listing.thumbnailUrl} />
        </View>
        <YStack position="absolute" inset={0} padding="$sm" justifyContent="space-between">
          <View>
            {showsOwnBadge && isOwn && <Badge tone="selected" label={relation} />}
            {relation && !isOwn && (
              <Badge
                tone={isWished ? 'warning' : 'success'}
                icon={isWished ? 'star' : 'checkmark'}
                label={relation}
              />
            )}
          </View>
          {unavailability ? (
            <Badge label={unavailability} />
          ) : (
            listing.kind === 'both' && <Badge tone="info" label="Or trade" />
          )}
        </YStack>
      </View>
      <XStack
        alignItems="baseline"
        justifyContent="space-between"
        flexWrap="wrap"
        columnGap="$xs"
        marginTop={6}
      >
        <Text
          {...TEXT_PROPS}
          variant="large"
          weight="bold"
          color={listing.kind === 'trade' ? '$info' : '$text'}
        >
          {price}
        </Text>
        <Text {...TEXT_PROPS} variant="caption" secondary>
          {condition}
        </Text>
      </XStack>
      <Text {...TEXT_PROPS} variant="label" weight="regular" numberOfLines={lineCount}>
        {listing.pin.name}
      </Text>
      <Text {...TEXT_PROPS} variant="caption" secondary numberOfLines={lineCount}>
        {shipping}
      </Text>
    </Touchable>
  );
});
