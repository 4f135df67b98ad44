// The only way to change the collection: the edits reach storage and the store in one synchronous step.
import type { AppThunk } from '../rootReducer';
import { mutationsQueued } from './collectionReducer';
import { writeQueuedMutations } from './collectionStorage';
import { getNextEditTime } from './editTime';
import type { CollectionData, CollectionEdit, Pin, QueuedMutation } from './types';

export interface EditPlan {
  edits: CollectionEdit[];
  /** Reverts `edits`. */
  undoEdits: CollectionEdit[];
}

interface CommittedPlan extends EditPlan {
  accountId: string | null;
}

export function combinePlans(plans: readonly EditPlan[]): EditPlan {
  return {
    edits: plans.flatMap((plan) => plan.edits),
    undoEdits: plans.toReversed().flatMap((plan) => plan.undoEdits),
  };
}

/** `pins` are the catalog pins that the edits refer to and that may not be cached yet. */
export function commitEdits(edits: readonly CollectionEdit[], pins: readonly Pin[] = []): AppThunk {
  return (dispatch, getState, { services }) => {
    const { collection } = getState();
    if (collection.accountId === null) throw new Error('commitEdits requires a signed-in account.');
    if (edits.length === 0) return;

    const pinsById = new Map(pins.map((pin) => [pin.id, pin]));
    const firstSequence = (collection.queue.at(-1)?.sequence ?? 0) + 1;
    const editedAt = getNextEditTime(collection, services.now());
    const queuedMutations = edits.map((edit, index): QueuedMutation => ({
      sequence: firstSequence + index,
      mutation: { id: services.createId(), editedAt, edit },
      isClockCorrected: collection.position.clockOffsetMs !== null,
      pin: 'pinId' in edit ? pinsById.get(edit.pinId) : undefined,
    }));

    writeQueuedMutations(services.storage, collection.accountId, queuedMutations);
    dispatch(mutationsQueued(queuedMutations));
  };
}

/** Commits the plan that `createPlan` makes for the current data, and returns it. */
export function commitPlan(
  createPlan: (data: CollectionData) => EditPlan,
  pins: readonly Pin[] = [],
): AppThunk<CommittedPlan> {
  return (dispatch, getState) => {
    const { current, accountId } = getState().collection;
    const plan = createPlan(current);
    dispatch(commitEdits(plan.edits, pins));
    return { ...plan, accountId };
  };
}

/** Does nothing once the account that committed `plan` has signed out. */
export function undoPlan(plan: CommittedPlan): AppThunk {
  return (dispatch, getState) => {
    if (getState().collection.accountId === plan.accountId) dispatch(commitEdits(plan.undoEdits));
  };
}
