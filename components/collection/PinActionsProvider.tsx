// Provides usePinActions and keeps the collection in sync. It sits above Tamagui's portal host, so sheets can use it.
import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { PinActionsContext, type PinActions } from '../../hooks/usePinActions';
import { useRequireAccount } from '../../hooks/useRequireAccount';
import { useServices } from '../../hooks/useServices';
import { useUndoableEdit } from '../../hooks/useUndoableEdit';
import { playImpactHaptic, playSuccessHaptic } from '../../services/haptics';
import { listUnlistedPinIds, planAddCopies, planAddWishes } from '../../store/collection/pinPlans';
import { selectCachedPin, selectPinStatus } from '../../store/collection/selectors';
import { selectOwnedCount } from '../../store/collection/totals';
import { useAppDispatch, useAppSelector, useAppStore } from '../../store/hooks';
import { selectPreferences } from '../../store/preferences';
import { selectAccountId } from '../../store/session';
import { runAfterFirstPull } from '../../store/sync/connectCollection';
import { scheduleSync } from '../../store/sync/scheduleSync';
import { formatCount } from '../../utils/format';
import { PinSheetContext, type AddCopies, type PinSheet } from './pinSheetContext';

export function PinActionsProvider({ children }: { children: ReactNode }) {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const services = useServices();
  const requireAccount = useRequireAccount();
  const commitWithUndo = useUndoableEdit();
  const hasAccount = useAppSelector(selectAccountId) !== null;
  const [sheet, setSheet] = useState<PinSheet | null>(null);
  const [completedSetId, setCompletedSetId] = useState<string | null>(null);
  if (sheet && !hasAccount) setSheet(null);

  useEffect(() => scheduleSync(store, services), [store, services]);

  const addCopies = useCallback<AddCopies>(
    (pin, addition) => {
      const { ownedQuantity, wishPriority } = selectPinStatus(store.getState(), pin.id);
      const subject = addition.quantity === 1 ? pin.name : `${addition.quantity} × ${pin.name}`;
      const message = wishPriority ? `Added ${subject} and took it off your wishlist` : `Added ${subject}`;
      commitWithUndo(message, (data) => planAddCopies(data, { ...addition, pinId: pin.id }), [pin]);

      const { set } = pin;
      const isSetCompleted =
        set && ownedQuantity === 0 && selectOwnedCount(store.getState(), set.id) === set.pinCount;
      if (!isSetCompleted) return playImpactHaptic();
      playSuccessHaptic();
      setCompletedSetId(set.id);
    },
    [store, commitWithUndo],
  );

  const actions = useMemo<PinActions>(() => {
    const openSheet = (nextSheet: PinSheet) => requireAccount(() => setSheet(nextSheet));
    const requireCollection = (action: () => void) =>
      requireAccount(() => void dispatch(runAfterFirstPull(action)));
    return {
      openAddToCollection: (pin, options) => openSheet({ kind: 'add', pin, ...options }),
      openAddToWishlist: (pin) => openSheet({ kind: 'wish', pin }),
      openAddToBoard: (pin) => openSheet({ kind: 'boards', pin }),
      openMarkForTrade: (pin) => openSheet({ kind: 'trade', pin }),
      openPinMenu(pin) {
        playImpactHaptic();
        openSheet({ kind: 'menu', pin });
      },
      openEditCopy(row) {
        const pin = selectCachedPin(store.getState(), row.pinId);
        if (pin) openSheet({ kind: 'copy', pin, row });
      },
      addOneCopy: (pin) =>
        requireCollection(() =>
          addCopies(pin, { quantity: 1, condition: selectPreferences(store.getState()).lastCondition }),
        ),
      addPinsToWishlist: (pins) =>
        requireCollection(() => {
          const pinIds = listUnlistedPinIds(store.getState().collection.current, pins);
          const message =
            pinIds.length > 0
              ? `Added ${formatCount(pinIds.length, 'pin')} to your wishlist`
              : 'Already on your wishlist';
          commitWithUndo(message, (data) => planAddWishes(data, pinIds), pins);
          playImpactHaptic();
        }),
    };
  }, [store, dispatch, requireAccount, addCopies, commitWithUndo]);

  const endCelebration = useCallback(() => setCompletedSetId(null), []);
  return (
    <PinActionsContext value={actions}>
      <PinSheetContext value={{ sheet, setSheet, addCopies, completedSetId, endCelebration }}>
        {children}
      </PinSheetContext>
    </PinActionsContext>
  );
}
