// Reads a cart item for display, and explains what has changed since it was added.
import type { CartItem } from '../../api/generated';
import { formatPrice } from '../../utils/format';

export function toLineItem({ listing, purchaseQuantity, unitCents }: CartItem) {
  const { thumbnailUrl, pin, condition } = listing;
  return { photoUrl: thumbnailUrl, pinName: pin.name, condition, quantity: purchaseQuantity, unitCents };
}

function explainUnavailability({ status, priceCents }: CartItem['listing']): string {
  if (status === 'sold') return 'This one has been sold.';
  if (status === 'paused') return 'The seller has paused this listing.';
  if (status === 'removed') return 'This listing was removed.';
  return priceCents === null ? 'This is now for trade only.' : 'This is in someone’s checkout right now.';
}

/** Null if nothing has changed. */
export function explainChanges({
  listing,
  quantity,
  maxQuantity,
  unitCents,
  previousUnitCents,
}: CartItem): string | null {
  if (maxQuantity === 0) return explainUnavailability(listing);
  const changes = [];
  if (previousUnitCents !== null) {
    const [before, after] = [previousUnitCents, unitCents].map((cents) =>
      formatPrice(cents, listing.currency),
    );
    changes.push(
      `The price ${unitCents < previousUnitCents ? 'dropped' : 'rose'} from ${before} to ${after}.`,
    );
  }
  if (quantity > maxQuantity) changes.push(`Only ${maxQuantity} left of the ${quantity} you chose.`);
  return changes.join(' ') || null;
}
