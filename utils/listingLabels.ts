// The collector's words for a listing's price, shipping and availability.
import type { Listing } from '../api/generated';
import { getCountryName } from './countries';
import { formatPrice } from './format';

export function formatListingPrice({
  priceCents,
  currency,
}: Pick<Listing, 'priceCents' | 'currency'>): string {
  return priceCents === null ? 'Trade only' : formatPrice(priceCents, currency);
}

/** Null if the seller does not ship to `destination`. */
function getShippingCents({ shipping, seller }: Listing, destination: string): number | null {
  if (!shipping) return null;
  return seller.country === destination ? shipping.domesticCents : shipping.internationalCents;
}

export function formatShipping(listing: Listing, destination: string): string {
  const origin = getCountryName(listing.seller.country);
  if (listing.kind === 'trade') return `From ${origin}`;
  const cents = getShippingCents(listing, destination);
  if (cents === null) return `Ships within ${origin}`;
  return cents === 0 ? 'Free shipping' : `${formatPrice(cents, listing.currency)} shipping`;
}

/** Why nobody can have the listing now, or null if they can. */
export function describeUnavailability({ status, availableQuantity }: Listing): string | null {
  if (status === 'active') return availableQuantity === 0 ? 'In someone’s checkout' : null;
  return { paused: 'Paused', sold: 'Sold', removed: 'Removed' }[status];
}
