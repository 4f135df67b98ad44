// Commits a change to the collection and confirms it with a toast that offers Undo.
import { useCallback } from 'react';
import { commitPlan, undoPlan, type EditPlan } from '../store/collection/commitEdits';
import type { CollectionData, Pin } from '../store/collection/types';
import { useAppDispatch } from '../store/hooks';
import { useToast } from './useToast';

export function useUndoableEdit() {
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  return useCallback(
    (message: string, createPlan: (data: CollectionData) => EditPlan, pins?: readonly Pin[]) => {
      const plan = dispatch(commitPlan(createPlan, pins));
      const undoAction = { label: 'Undo', onPress: () => dispatch(undoPlan(plan)) };
      showToast({ message, action: plan.edits.length > 0 ? undoAction : undefined });
    },
    [dispatch, showToast],
  );
}
