// What PinActionsProvider tells PinSheetHost to show.
import { createContext } from 'react';
import type { AddToCollectionOptions } from '../../hooks/usePinActions';
import type { CopyAddition } from '../../store/collection/pinPlans';
import type { OwnedRow, Pin } from '../../store/collection/types';

export type PinSheet =
  | ({ kind: 'add'; pin: Pin } & AddToCollectionOptions)
  | { kind: 'wish' | 'trade' | 'menu' | 'boards'; pin: Pin }
  | { kind: 'copy'; pin: Pin; row: OwnedRow };

export type AddCopies = (pin: Pin, addition: Omit<CopyAddition, 'pinId'>) => void;

export interface PinSheetState {
  sheet: PinSheet | null;
  setSheet: (sheet: PinSheet | null) => void;
  addCopies: AddCopies;
  completedSetId: string | null;
  endCelebration: () => void;
}

export const PinSheetContext = createContext<PinSheetState | null>(null);
