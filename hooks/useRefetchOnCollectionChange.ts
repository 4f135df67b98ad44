// Refetches a tag once the server has the latest collection: wishes decide matches, and stock limits listings and offers.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { invalidateTags } from '../api/cache';
import { selectPendingEditCount } from '../store/collection/selectors';
import { useAppDispatch, useAppStore } from '../store/hooks';

export function useRefetchOnCollectionChange(tag: 'market' | 'social' | 'trades'): void {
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
        dispatch(invalidateTags([tag]));
      }
      refreshIfChanged();
      return store.subscribe(refreshIfChanged);
    }, [store, dispatch, tag]),
  );
}
