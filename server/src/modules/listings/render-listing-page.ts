// The page behind a listing's shared link.
import { html } from 'hono/html';
import type { Dependencies } from '../../dependencies.ts';
import { formatMoney } from '../../format-money.ts';
import { renderSharePage, renderUnavailablePage } from '../../html/app-pages.ts';
import type { Condition } from '../collection/schemas.ts';
import { canSeeCollector } from '../social/visibility.ts';
import { loadListings } from './load-listings.ts';
import type { Listing } from './schemas.ts';

const CONDITION_LABELS: Record<Condition, string> = {
  new: 'New',
  like_new: 'Like new',
  used: 'Used',
  damaged: 'Damaged',
};

function describeOffer({ status, kind, priceCents, currency }: Listing): string {
  if (status === 'sold') return 'Sold';
  if (priceCents === null) return 'For trade';
  return formatMoney(priceCents, currency) + (kind === 'both' ? ' or trade' : '');
}

export async function renderListingPage(
  { database, config }: Dependencies,
  listingId: string,
): Promise<Response> {
  const [listing] = await loadListings(database, [listingId]);
  const isPublic = listing?.status === 'active' || listing?.status === 'sold';
  if (!isPublic || !(await canSeeCollector(database, undefined, listing.seller.id)))
    return renderUnavailablePage('This listing isn’t available');
  return renderSharePage(config.PUBLIC_URL, {
    title: listing.pin.name,
    description: `${describeOffer(listing)} · ${CONDITION_LABELS[listing.condition]} · from @${listing.seller.handle}`,
    imageUrl: listing.photoUrls[0] ?? null,
    appPath: `listings/${listing.id}`,
    details: listing.description
      ? html`<p style="white-space: pre-line">${listing.description}</p>`
      : undefined,
  });
}
