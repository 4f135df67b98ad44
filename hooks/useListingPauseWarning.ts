// Warns that removing pins from the collection pauses their listings.
import { useAllActiveOwnListingsQuery } from '../api/marketPages';
import { formatCount } from '../utils/format';

/** Undefined if none of the pins has an active listing. */
export function useListingPauseWarning(ownedPinIds: readonly string[]): string | undefined {
  const { data = [] } = useAllActiveOwnListingsQuery(undefined, { skip: ownedPinIds.length === 0 });
  const listingCount = data.filter((listing) => ownedPinIds.includes(listing.pin.id)).length;
  return listingCount === 0
    ? undefined
    : `Removing pauses ${formatCount(listingCount, 'listing')} in the Market.`;
}
