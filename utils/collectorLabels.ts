// The words under a collector's name.
import type { CollectorSummary, RatingSummary } from '../api/generated';
import { getCountryName } from './countries';
import { formatCount, joinDetails } from './format';

export function formatCollectorCaption({ handle, country }: CollectorSummary): string {
  return joinDetails(`@${handle}`, getCountryName(country));
}

/** The share is rounded down, so 100% means that every rating is positive. Null without ratings. */
export function formatRating({ count, positiveCount }: RatingSummary): string | null {
  if (count === 0) return null;
  return joinDetails(`${Math.floor((positiveCount * 100) / count)}% positive`, formatCount(count, 'rating'));
}
