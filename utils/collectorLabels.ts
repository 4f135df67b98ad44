// The words under a collector's name.
import type { CollectorSummary, RatingSummary } from '../api/generated';
import { getCountryName } from './countries';
import { formatCount, joinDetails, preventWrapping } from './format';

const MAX_SHORT_NAME_LENGTH = 16;

export function formatCollectorCaption({ handle, country }: CollectorSummary): string {
  return joinDetails(`@${handle}`, preventWrapping(getCountryName(country)));
}

/** For a sentence or a button, where a long name would push the other words out: its first word, cut if need be. */
export function shortenName(displayName: string): string {
  if (displayName.length <= MAX_SHORT_NAME_LENGTH) return displayName;
  // Array.from splits by code point, so an emoji stays whole.
  const characters = Array.from(displayName.split(' ')[0] ?? '');
  return characters.length <= MAX_SHORT_NAME_LENGTH
    ? characters.join('')
    : `${characters.slice(0, MAX_SHORT_NAME_LENGTH - 1).join('')}…`;
}

/** The share is rounded down, so 100% means that every rating is positive. Null without ratings. */
export function formatRating({ count, positiveCount }: RatingSummary): string | null {
  if (count === 0) return null;
  return joinDetails(`${Math.floor((positiveCount * 100) / count)}% positive`, formatCount(count, 'rating'));
}
