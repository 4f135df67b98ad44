// The grids under a profile: its boards, listings and shared pins. Each scrolls with the profile as its header.
import type { ReactNode } from 'react';
import { ALWAYS_REFETCH } from '../../api/cache';
import { usePublicBoardPagesInfiniteQuery, useSharedPinPagesInfiniteQuery } from '../../api/communityPages';
import type { ListSharedPinsApiArg, SharedPin } from '../../api/generated';
import { useListingPagesInfiniteQuery } from '../../api/marketPages';
import { CatalogPinTile } from '../../components/CatalogPinTile';
import { ListingCard } from '../../components/ListingCard';
import { PagedList } from '../../components/PagedList';
import { usePinColumnCount } from '../../hooks/usePinColumnCount';
import { CONDITION_LABELS, PRIORITY_LABELS } from '../../utils/collectionLabels';
import { joinDetails } from '../../utils/format';
import { formatPinCaption } from '../../utils/pinLabels';
import { PublicBoardCard } from './PublicBoardCard';

interface ProfileListProps {
  collectorId: string;
  header: ReactNode;
  empty: ReactNode;
}

export function ProfileBoards({ collectorId, ...listProps }: ProfileListProps) {
  return (
    <PagedList
      {...listProps}
      query={usePublicBoardPagesInfiniteQuery({ collectorId }, ALWAYS_REFETCH)}
      numColumns={2}
      renderItem={(board) => <PublicBoardCard board={board} />}
    />
  );
}

export function ProfileListings({ collectorId, ...listProps }: ProfileListProps) {
  return (
    <PagedList
      {...listProps}
      query={useListingPagesInfiniteQuery({ sellerId: collectorId }, ALWAYS_REFETCH)}
      numColumns={2}
      renderItem={(listing) => <ListingCard listing={listing} />}
    />
  );
}

function describeSharedPin({ pin, offer, priority }: SharedPin): string {
  if (offer)
    return joinDetails(CONDITION_LABELS[offer.condition], offer.quantity > 1 && `×${offer.quantity}`);
  return priority && priority !== 'normal' ? PRIORITY_LABELS[priority] : formatPinCaption(pin);
}

export function ProfilePins({
  collectorId,
  list,
  ...listProps
}: ProfileListProps & Pick<ListSharedPinsApiArg, 'list'>) {
  return (
    <PagedList
      {...listProps}
      query={useSharedPinPagesInfiniteQuery({ collectorId, list }, ALWAYS_REFETCH)}
      numColumns={usePinColumnCount()}
      renderItem={(item) => <CatalogPinTile pin={item.pin} caption={describeSharedPin(item)} />}
    />
  );
}
