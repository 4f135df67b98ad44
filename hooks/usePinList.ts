// A sorted, filtered list of cached pin ids. It renders again only when a pin enters, leaves or moves.
import { useMemo } from 'react';
import { createPinListSelector, type PinListOptions } from '../store/collection/pinLists';
import { useAppSelector } from '../store/hooks';

/** `filters` must keep its identity between renders. */
export function usePinList({ scope, sort, filters, query }: PinListOptions): readonly string[] {
  const selectPinIds = useMemo(
    () => createPinListSelector({ scope, sort, filters, query }),
    [scope, sort, filters, query],
  );
  return useAppSelector(selectPinIds);
}
