// Sets, series and characters are all named groups of pins. This pages through any of the three.
import {
  useCharacterPagesInfiniteQuery,
  useSeriesPagesInfiniteQuery,
  useSetPagesInfiniteQuery,
} from '../api/catalogPages';
import type { Series } from '../api/generated';
import type { PagedQuery } from '../components/PagedList';
import type { GroupKind } from '../store/collection/pinLists';

export type { GroupKind };

/** What the three kinds have in common. */
export type PinGroup = Series;

export const GROUP_LABELS = {
  set: { singular: 'Set', plural: 'Sets' },
  series: { singular: 'Series', plural: 'Series' },
  character: { singular: 'Character', plural: 'Characters' },
} as const;

export function useGroupPages(kind: GroupKind, query: string): PagedQuery<PinGroup> {
  const args = { query: query || undefined };
  const set = useSetPagesInfiniteQuery(args, { skip: kind !== 'set' });
  const series = useSeriesPagesInfiniteQuery(args, { skip: kind !== 'series' });
  const character = useCharacterPagesInfiniteQuery(args, { skip: kind !== 'character' });
  return { set, series, character }[kind];
}
