// Warns that having fewer units of an owned row lowers or pauses its listing.
import { useListOwnListingsQuery, type OwnedRow } from '../../api/generated';
import { Notice } from '../Notice';

/** `remainingQuantity` is what the row would hold after the edit. */
export function ListingClampNotice({ row, remainingQuantity }: { row: OwnedRow; remainingQuantity: number }) {
  const { currentData } = useListOwnListingsQuery({ pinId: row.pinId, status: 'active' });
  const listing = currentData?.items.find((item) => item.condition === row.condition);
  if (!listing) return null;
  if (remainingQuantity >= listing.quantity) {
    return (
      <Notice
        icon="pricetag-outline"
        message="This is listed in the Market. Removing it pauses the listing."
      />
    );
  }
  const message =
    remainingQuantity === 0
      ? 'Your listing will be paused.'
      : `Your listing will drop from ${listing.quantity} to ${remainingQuantity}.`;
  return <Notice tone="warning" icon="pricetag-outline" message={message} />;
}
