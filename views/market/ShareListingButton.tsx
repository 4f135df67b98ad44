// Shares a listing as a link or as the picture that its sheet previews.
import { useRef, useState } from 'react';
import { View as NativeView } from 'react-native';
import { View, YStack } from 'tamagui';
import type { ListingDetail } from '../../api/generated';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { IconButton } from '../../components/IconButton';
import { MediaImage } from '../../components/MediaImage';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { SheetContent } from '../../components/SheetContent';
import { Text } from '../../components/Text';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useServices } from '../../hooks/useServices';
import { CONDITION_LABELS } from '../../utils/collectionLabels';
import { joinDetails } from '../../utils/format';
import { formatListingPrice } from '../../utils/listingLabels';

function ListingPicture({ listing }: { listing: ListingDetail }) {
  const isLargeText = useIsLargeText();
  return (
    <YStack backgroundColor="$surface" borderWidth={1} borderColor="$border">
      <View aspectRatio={1.2}>
        <MediaImage url={listing.photoUrls[0] ?? listing.thumbnailUrl} />
      </View>
      <View {...(!isLargeText && { flexDirection: 'row', alignItems: 'center' })} gap="$sm" padding="$md">
        <YStack flex={isLargeText ? undefined : 1}>
          <Text weight="semibold" numberOfLines={2}>
            {listing.pin.name}
          </Text>
          <Text variant="caption" secondary>
            {joinDetails(CONDITION_LABELS[listing.condition], `@${listing.seller.handle} on Lanyard`)}
          </Text>
        </YStack>
        <Text variant="heading">{listing.status === 'sold' ? 'Sold' : formatListingPrice(listing)}</Text>
      </View>
    </YStack>
  );
}

function ShareListingContent({ listing, onDone }: { listing: ListingDetail; onDone: () => void }) {
  const { sharing } = useServices();
  const pictureRef = useRef<NativeView>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const finishSharing = (request: Promise<void>) => void request.then(onDone, () => setHasFailed(true));
  return (
    <SheetContent
      title="Share listing"
      footer={
        <>
          {hasFailed && <Notice tone="danger" message="That couldn’t be shared. Please try again." />}
          <ButtonRow>
            <Button
              label="Share picture"
              variant="secondary"
              flexGrow={1}
              onPress={() => finishSharing(sharing.shareViewAsPicture(pictureRef, listing.pin.name))}
            />
            <Button
              label="Share link"
              flexGrow={1}
              onPress={() => finishSharing(sharing.shareLink(listing.shareUrl, listing.pin.name))}
            />
          </ButtonRow>
        </>
      }
    >
      <NativeView ref={pictureRef} collapsable={false}>
        <ListingPicture listing={listing} />
      </NativeView>
    </SheetContent>
  );
}

export function ShareListingButton({ listing }: { listing: ListingDetail }) {
  const sheet = useDisclosure();
  if (listing.status === 'paused') return null;
  return (
    <>
      <IconButton icon="share-outline" label="Share listing" onPress={sheet.open} />
      <Sheet {...sheet.sheetProps}>
        <ShareListingContent listing={listing} onDone={sheet.sheetProps.onClose} />
      </Sheet>
    </>
  );
}
