// A listing's price against the market value, its facts, its pin, its description and its seller.
import { View, XStack, YStack } from 'tamagui';
import type { Listing, ListingDetail } from '../../api/generated';
import { Badge } from '../../components/Badge';
import { TouchableCard } from '../../components/Card';
import { CollectorLine } from '../../components/CollectorLine';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useDestination } from '../../hooks/useDestination';
import { useOpenProfile } from '../../hooks/useOpenProfile';
import { CONDITION_LABELS } from '../../utils/collectionLabels';
import { getCountryName } from '../../utils/countries';
import { formatCount, formatEstimate, joinDetails, preventWrapping } from '../../utils/format';
import { describeUnavailability, formatListingPrice, formatShipping } from '../../utils/listingLabels';
import { LinkedPinCard } from './LinkedPinCard';

/** A price within this share of the median counts as near it. */
const NEAR_MEDIAN_RATIO = 0.05;

function ValueBadge({ listing: { pin, priceCents, currency } }: { listing: Listing }) {
  if (pin.marketValue?.currency !== currency) return <Badge tone="muted" label="No value data" />;
  const { medianCents } = pin.marketValue;
  const median = formatEstimate(medianCents, currency);
  if (priceCents === null) return <Badge tone="muted" label={`Worth about ${median}`} />;
  if (Math.abs(priceCents - medianCents) <= medianCents * NEAR_MEDIAN_RATIO)
    return <Badge tone="muted" label={`Near the ${median} median`} />;
  return priceCents < medianCents ? (
    <Badge tone="success" label={`Below the ${median} median`} />
  ) : (
    <Badge tone="muted" label={`Above the ${median} median`} />
  );
}

export function ListingSummary({ listing }: { listing: ListingDetail }) {
  const { seller, sellerSaleCount } = listing;
  const openProfile = useOpenProfile();
  const availability = describeUnavailability(listing) ?? `${listing.availableQuantity} available`;
  const shipping = formatShipping(listing, useDestination());
  return (
    <>
      <YStack gap="$xs">
        <XStack
          alignItems="center"
          justifyContent="space-between"
          flexWrap="wrap"
          columnGap="$md"
          rowGap="$xxs"
        >
          <Text variant="title">
            {formatListingPrice(listing)}
            {listing.kind === 'both' && (
              <Text variant="large" weight="medium" color="$info">
                {`  ${preventWrapping('or trade')}`}
              </Text>
            )}
          </Text>
          <View>
            <ValueBadge listing={listing} />
          </View>
        </XStack>
        <Text variant="label" weight="regular" secondary>
          {joinDetails(CONDITION_LABELS[listing.condition], availability, preventWrapping(shipping))}
        </Text>
      </YStack>
      <LinkedPinCard pin={listing.pin} />
      {listing.description !== '' && <Text>{listing.description}</Text>}
      <TouchableCard
        label={`${seller.displayName}, view profile`}
        padding="$md"
        onPress={() => openProfile(seller.id)}
      >
        <CollectorLine
          collector={seller}
          rating={listing.sellerRating}
          trailing={<Icon name="chevron-forward" size="small" color="$textSecondary" />}
          caption={joinDetails(
            `@${seller.handle}`,
            sellerSaleCount > 0 && formatCount(sellerSaleCount, 'sale'),
            preventWrapping(getCountryName(seller.country)),
          )}
        />
      </TouchableCard>
    </>
  );
}
