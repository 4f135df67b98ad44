// Adds, wishes for, trades and edits pins from any screen. A guest signs in first and then continues.
import { createContext, useContext } from 'react';
import type { OwnedRow, Pin } from '../api/generated';

export interface AddToCollectionOptions {
  /** What the sheet starts with, in place of one unit in the last condition. */
  initialCopy?: Pick<OwnedRow, 'quantity' | 'condition'>;
  onAdded?: () => void;
}

export interface PinActions {
  openAddToCollection: (pin: Pin, options?: AddToCollectionOptions) => void;
  openAddToWishlist: (pin: Pin) => void;
  openAddToBoard: (pin: Pin) => void;
  openMarkForTrade: (pin: Pin) => void;
  /** The actions behind a long press. */
  openPinMenu: (pin: Pin) => void;
  openEditCopy: (row: OwnedRow) => void;
  /** Adds one unit in the condition that was used last, without a sheet. */
  addOneCopy: (pin: Pin) => void;
  addPinsToWishlist: (pins: readonly Pin[]) => void;
}

export const PinActionsContext = createContext<PinActions | null>(null);

export function usePinActions(): PinActions {
  const actions = useContext(PinActionsContext);
  if (!actions) throw new Error('usePinActions was called outside PinActionsProvider.');
  return actions;
}
