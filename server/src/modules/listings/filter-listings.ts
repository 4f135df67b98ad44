// The conditions that select listings in the market.
import { and, eq, gte, isNotNull, lte, ne, type SQL, sql } from 'drizzle-orm';
import type { Placeholders } from '../../db/define-statement.ts';
import { ApiError, createValidationError } from '../../http/errors.ts';
import { LIMITS } from '../../limits.ts';
import type { SessionUser } from '../auth/find-session-user.ts';
import { matchesQuery } from '../catalog/search.ts';
import { pins } from '../catalog/tables.ts';
import { wishItems } from '../collection/tables.ts';
import { isNotBlocked, isVisibleCollector } from '../social/visibility.ts';
import { users } from '../users/tables.ts';
import type { ListingQuery } from './schemas.ts';
import { listings, shippingFees } from './tables.ts';

/** A literal, because a prepared plan cannot use the partial indexes for a parameter. */
const IS_ACTIVE = sql`${listings.status} = 'active'`;

/** Joins `listings` and `wish_items`: an active listing, by someone else, of a pin on the user's wishlist. */
export function isIsoMatch(userId: SQL): SQL | undefined {
  return and(
    IS_ACTIVE,
    ne(listings.sellerId, userId),
    isNotBlocked(listings.sellerId, userId),
    eq(wishItems.userId, userId),
    eq(wishItems.pinId, listings.pinId),
    isNotNull(wishItems.priority),
  );
}

export function createListingFilter(
  query: ListingQuery,
  viewer: SessionUser | null,
  prefixQuery: string | undefined,
) {
  const { segment, pinId, sellerId, condition, minPriceCents, maxPriceCents, country, shipping } = query;
  if (segment === 'iso' && !viewer) throw new ApiError('unauthorized', 'segment iso requires a session');
  const destination = shipping && (query.destination ?? viewer?.country ?? undefined);
  if (shipping && !destination) throw createValidationError({ destination: 'is required with shipping' });
  return {
    viewerId: viewer?.id,
    kind: segment === 'iso' ? undefined : segment,
    pinId,
    sellerId,
    condition,
    minPriceCents,
    maxPriceCents,
    country,
    destination,
    maxShippingCents: shipping === 'free' ? 0 : LIMITS.shippingCents,
    prefixQuery,
  };
}

export type ListingFilter = ReturnType<typeof createListingFilter>;

/** The filters whose best plan depends on their value. */
export const SELECTIVE_FILTERS = [
  'condition',
  'minPriceCents',
  'maxPriceCents',
  'country',
  'destination',
  'prefixQuery',
] as const;

function filterSeller({
  country,
  destination,
  maxShippingCents,
}: Placeholders<ListingFilter>): SQL | undefined {
  if (!country && !destination) return undefined;
  // The planner can estimate these conditions, and cannot estimate a `case` that selects the fee.
  const origin = country ? sql`${country}::text` : users.country;
  const isShipped = sql`(
    ${origin} = ${destination} and domestic_cents <= ${maxShippingCents}
    or ${origin} <> ${destination} and international_cents <= ${maxShippingCents})`;
  return sql`${listings.sellerId} in (
    select id from ${users} left join ${shippingFees} on user_id = id
    where ${and(country && eq(users.country, country), destination && isShipped)})`;
}

export function filterListings(filter: Placeholders<ListingFilter>): SQL | undefined {
  const { viewerId, kind, pinId, sellerId, condition, minPriceCents, maxPriceCents, prefixQuery } = filter;
  return and(
    IS_ACTIVE,
    isVisibleCollector(listings.sellerId, viewerId),
    kind && sql`${listings.kind} in (${kind}, 'both')`,
    filterSeller(filter),
    pinId && eq(listings.pinId, pinId),
    sellerId && eq(listings.sellerId, sellerId),
    condition && eq(listings.condition, condition),
    minPriceCents && gte(listings.priceCents, minPriceCents),
    maxPriceCents && lte(listings.priceCents, maxPriceCents),
    prefixQuery &&
      sql`${listings.pinId} in (select id from ${pins} where ${matchesQuery(pins.searchVector, prefixQuery)})`,
  );
}
