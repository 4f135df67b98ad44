// One listing: its photos, price, pin, seller and comments.
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { YStack } from 'tamagui';
import { ALWAYS_REFETCH } from '../../api/cache';
import { getErrorCode } from '../../api/errors';
import { useGetListingQuery } from '../../api/generated';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { MediaImage } from '../../components/MediaImage';
import { PhotoPager } from '../../components/PhotoPager';
import { QueryView } from '../../components/QueryView';
import { ReportButton } from '../../components/ReportButton';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { RowsSkeleton, Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { StackHeader } from '../../components/StackHeader';
import { SIZE } from '../../constants/theme';
import { useHeroScroll } from '../../hooks/useHeroScroll';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import type { ScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectAccountId } from '../../store/session';
import { CartButton } from '../../views/market/CartButton';
import { ListingComments } from '../../views/market/ListingComments';
import { ListingFooter } from '../../views/market/ListingFooter';
import { ListingSummary } from '../../views/market/ListingSummary';
import { ShareListingButton } from '../../views/market/ShareListingButton';
import { StatusBarFade } from '../../views/market/StatusBarFade';

const PHOTO_TO_WINDOW_HEIGHT_RATIO = 0.41;

export function ListingScreen({ route, navigation }: ScreenProps<'Listing'>) {
  const query = useGetListingQuery({ listingId: route.params.listingId }, ALWAYS_REFETCH);
  const photoHeight = useWindowDimensions().height * PHOTO_TO_WINDOW_HEIGHT_RATIO;
  const accountId = useAppSelector(selectAccountId);
  const topInset = useSafeAreaInsets().top;
  const { isHeroHidden, onHeroLayout, onScroll } = useHeroScroll();
  const isNarrowWindow = useIsNarrowWindow();
  const hasPhotos = query.currentData !== undefined;

  if (getErrorCode(query.error) === 'listing_removed') {
    return (
      <Screen>
        <StackHeader />
        <EmptyState
          icon="pricetag-outline"
          pin="ghost"
          material="plum"
          title="This listing was removed"
          message="There may be another of the same pin in the Market."
        >
          <Button
            label="Browse the Market"
            variant="secondary"
            onPress={() => navigation.popTo('Tabs', { screen: 'Market' })}
          />
        </EmptyState>
      </Screen>
    );
  }

  // On the smallest phones a fourth header button would cover the pin, so Report follows the comments.
  const renderReportButton = (variant: 'outline' | 'link') =>
    query.currentData &&
    query.currentData.seller.id !== accountId && (
      <ReportButton variant={variant} targetType="listing" targetId={query.currentData.id} />
    );
  const skeleton = (
    <YStack gap="$md">
      <Skeleton>
        <SkeletonBlock height={photoHeight - SIZE.control} marginHorizontal="$lg" />
      </Skeleton>
      <RowsSkeleton rowCount={3} />
    </YStack>
  );
  return (
    <Screen isFullBleed={hasPhotos}>
      <StackHeader
        isFloating={hasPhotos}
        scrolledTitle={isHeroHidden ? query.currentData?.pin.name : undefined}
      >
        {query.currentData && <ShareListingButton listing={query.currentData} />}
        {!isNarrowWindow && renderReportButton('outline')}
        <CartButton />
      </StackHeader>
      <QueryView query={query} subject="listing" skeleton={skeleton}>
        {(listing) => (
          <>
            <ScrollBody isFullBleed onRefresh={query.refetch} onScroll={onScroll}>
              <YStack backgroundColor="$surfaceMuted" onLayout={onHeroLayout}>
                <PhotoPager
                  title={listing.pin.name}
                  urls={listing.photoUrls}
                  height={photoHeight + topInset}
                  renderPhoto={(url) => <MediaImage url={url} />}
                />
              </YStack>
              <YStack gap="$md" paddingHorizontal="$lg">
                <ListingSummary listing={listing} />
                <ListingComments listing={listing} />
                {isNarrowWindow && renderReportButton('link')}
              </YStack>
            </ScrollBody>
            <StatusBarFade />
            <ListingFooter listing={listing} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
