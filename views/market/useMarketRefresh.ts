// Refetches the market once the server has the latest collection: wishes decide ISO matches, and stock limits listings.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { invalidateMarket } from '../../api/marketPages';
import { selectPendingEditCount } from '../../store/collection/selectors';
import { useAppDispatch, useAppStore } from '../../store/hooks';

export function useMarketRefresh(): void {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const seenEntries = useRef(store.getState().collection.current.entries);

  useFocusEffect(
    useCallback(() => {
      function refreshIfChanged() {
        const state = store.getState();
        const { entries } = state.collection.current;
        if (entries === seenEntries.current || selectPendingEditCount(state) > 0) return;
        seenEntries.current = entries;
        dispatch(invalidateMarket());
      }
      refreshIfChanged();
      return store.subscribe(refreshIfChanged);
    }, [store, dispatch]),
  );
}
