// Sorted and filtered lists of pin ids for the Collection tab, kept up to date one pin at a time.
import { createTextMatcher, normalizeSearchText } from '../../utils/searchText';
import { listValues } from '../../utils/shardedMap';
import { SortedIndex, toDescendingKey } from '../../utils/sortedIndex';
import { getLatestAddedAt, getTradeQuantity, isUnlisted, listOwnedRows } from './entries';
import {
  createIncrementalSelector,
  getPinRecord,
  type CollectionRoot,
  type PinRecord,
} from './incrementalSelector';
import type { Condition, Pin, WishPriority } from './types';

export type PinSort = 'recent' | 'name' | 'set' | 'release' | 'value';

/** `unlisted` is a cached pin that is neither owned nor wished for. */
export type PinScope = 'owned' | 'forTrade' | 'wished' | 'unlisted' | WishPriority;

export type GroupKind = 'set' | 'series' | 'character';

export interface PinGroup {
  id: string;
  name: string;
  pinCount: number;
}

export interface PinFilters extends Partial<Record<GroupKind, PinGroup>> {
  condition?: Condition;
  editionType?: Pin['editionType'];
  hasDuplicates?: boolean;
}

export interface PinListOptions {
  scope: PinScope;
  sort: PinSort;
  filters?: PinFilters;
  query?: string;
}

const searchTextByPin = new WeakMap<Pin, string>();
const LAST_SORT_KEY = '\uffff';

function getSearchText(pin: Pin): string {
  const cachedText = searchTextByPin.get(pin);
  if (cachedText !== undefined) return cachedText;
  const characterNames = pin.characters.map((character) => character.name);
  const text = normalizeSearchText(
    [pin.name, pin.externalId, pin.set?.name, pin.series?.name, ...characterNames].join(' '),
  );
  searchTextByPin.set(pin, text);
  return text;
}

function isInScope({ entry, ownedQuantity }: PinRecord, scope: PinScope): boolean {
  switch (scope) {
    case 'owned':
      return ownedQuantity > 0;
    case 'forTrade':
      return getTradeQuantity(entry) > 0;
    case 'wished':
      return Boolean(entry?.wish);
    case 'unlisted':
      return isUnlisted(entry);
    default:
      return entry?.wish?.priority === scope;
  }
}

function matchesFilters({ pin, entry, ownedQuantity }: PinRecord, filters: PinFilters): boolean {
  const { set, series, character, condition, editionType, hasDuplicates } = filters;
  return (
    (!set || pin.set?.id === set.id) &&
    (!series || pin.series?.id === series.id) &&
    (!character || pin.characters.some(({ id }) => id === character.id)) &&
    (!condition || listOwnedRows(entry).some((row) => row.condition === condition)) &&
    (!editionType || pin.editionType === editionType) &&
    (!hasDuplicates || ownedQuantity > 1)
  );
}

function getSortKey({ pin, entry }: PinRecord, { scope, sort }: PinListOptions): string {
  switch (sort) {
    case 'recent': {
      const isOwnedList = scope === 'owned' || scope === 'forTrade';
      return toDescendingKey(isOwnedList ? getLatestAddedAt(entry) : (entry?.wish?.createdAt ?? 0));
    }
    case 'name':
      return normalizeSearchText(pin.name);
    case 'set':
      return normalizeSearchText(`${pin.set?.name ?? LAST_SORT_KEY}\t${pin.name}`);
    case 'release':
      return toDescendingKey(Number((pin.releaseDate ?? '').replaceAll('-', '').padEnd(8, '0')));
    case 'value':
      return toDescendingKey(pin.marketValue?.medianCents ?? 0);
  }
}

/** The selector's result keeps its identity until a pin enters, leaves or moves in the list. */
export function createPinListSelector(options: PinListOptions): (state: CollectionRoot) => readonly string[] {
  const { scope, filters, query } = options;
  const matchesQuery = query ? createTextMatcher(query) : undefined;
  const index = new SortedIndex();

  const isListed = (record: PinRecord) =>
    isInScope(record, scope) &&
    (!filters || matchesFilters(record, filters)) &&
    (!matchesQuery || matchesQuery(getSearchText(record.pin)));

  return createIncrementalSelector((changes) => {
    index.update(
      changes.map(({ pinId, after }) => ({
        id: pinId,
        sortKey: after && isListed(after) ? getSortKey(after, options) : null,
      })),
    );
    return index.ids;
  });
}

/** Lists, by name, the sets, series or characters of the pins in `scope`, with the number of those pins in each. */
export function listPinGroups({ collection }: CollectionRoot, scope: PinScope, kind: GroupKind): PinGroup[] {
  const groupsById = new Map<string, PinGroup>();
  const { pins, current } = collection;
  for (const { pinId } of listValues(current.entries)) {
    const record = getPinRecord(pins, current.entries, pinId);
    if (!record || !isInScope(record, scope)) continue;
    for (const group of kind === 'character' ? record.pin.characters : [record.pin[kind]]) {
      if (group)
        groupsById.set(group.id, { ...group, pinCount: (groupsById.get(group.id)?.pinCount ?? 0) + 1 });
    }
  }
  const { compare } = new Intl.Collator();
  return [...groupsById.values()].sort((first, second) => compare(first.name, second.name));
}
