import { createPin, createSignedInStore } from '../../dev/collectionFixtures';
import type { AppStore } from '../rootReducer';
import { endSession } from '../session';
import { createBoard, DEFAULT_BOARD_FIELDS } from './boardActions';
import { commitPlan, undoPlan, type EditPlan } from './commitEdits';
import {
  listUnlistedPinIds,
  planAddCopies,
  planAddWishes,
  planEditCopy,
  planMarkForTrade,
  planRemovePins,
  planSetWish,
  type CopyAddition,
  type CopyValues,
} from './pinPlans';
import { selectBoardPinIds, selectOwnedRows, selectPendingEditCount, selectPinStatus } from './selectors';
import type { CollectionData, OwnedRow } from './types';

const pin = createPin();
let store: AppStore;

beforeEach(() => {
  store = createSignedInStore([pin]);
});

const commit = (createPlan: (data: CollectionData) => EditPlan) => store.dispatch(commitPlan(createPlan));
const getStatus = () => selectPinStatus(store.getState(), pin.id);
const getRows = () => selectOwnedRows(store.getState(), pin.id);
const addCopies = (values: Partial<CopyAddition> = {}) =>
  commit((data) => planAddCopies(data, { pinId: pin.id, condition: 'new', quantity: 1, ...values }));

function editCopy(values: Partial<CopyValues>, rowIndex = 0) {
  const row = getRows()[rowIndex] as OwnedRow;
  return commit((data) => planEditCopy(data, row, { ...row, ...values }));
}

describe('adding', () => {
  test('takes a wished-for pin off the wishlist', () => {
    commit((data) => planSetWish(data, pin.id, 'grail'));
    addCopies({ quantity: 2 });
    expect(getStatus()).toMatchObject({ ownedQuantity: 2, wishPriority: null });
  });

  test('Undo restores the wish with its priority', () => {
    commit((data) => planSetWish(data, pin.id, 'grail'));
    store.dispatch(undoPlan(addCopies()));
    expect(getStatus()).toMatchObject({ ownedQuantity: 0, wishPriority: 'grail' });
  });

  test('to a private board hides the pin', () => {
    const board = store.dispatch(createBoard({ ...DEFAULT_BOARD_FIELDS, name: 'Private' }));
    addCopies({ boardIds: [board.id] });
    expect(getRows()).toMatchObject([{ isHidden: true }]);
  });

  test('ignores a remembered board that has been deleted', () => {
    expect(addCopies({ boardIds: ['deleted-board'] }).edits).toHaveLength(1);
  });

  test('Undo after signing out queues nothing', () => {
    const plan = addCopies();
    store.dispatch(endSession());
    store.dispatch(undoPlan(plan));
    expect(selectPendingEditCount(store.getState())).toBe(0);
  });
});

describe('wishing', () => {
  test('an owned pin can be wished for', () => {
    addCopies();
    commit((data) => planSetWish(data, pin.id, 'high'));
    expect(getStatus()).toMatchObject({ ownedQuantity: 1, wishPriority: 'high' });
  });

  test('for many pins keeps an existing priority', () => {
    commit((data) => planSetWish(data, pin.id, 'grail'));
    commit((data) => planAddWishes(data, listUnlistedPinIds(data, [pin])));
    expect(getStatus().wishPriority).toBe('grail');
  });
});

describe('removing', () => {
  test('takes the pin off its boards', () => {
    const board = store.dispatch(createBoard({ ...DEFAULT_BOARD_FIELDS, name: 'Castles' }));
    addCopies({ boardIds: [board.id] });
    commit((data) => planRemovePins(data, [pin.id]));
    expect(selectBoardPinIds(store.getState(), board.id)).toEqual([]);
  });

  test('Undo restores the note, the trade quantity and the date', () => {
    addCopies({ quantity: 3 });
    editCopy({ tradeQuantity: 2, note: 'Gift' });
    const expectedRows = getRows();
    store.dispatch(undoPlan(commit((data) => planRemovePins(data, [pin.id]))));
    expect(getRows()).toEqual(expectedRows);
  });
});

describe('editing a copy', () => {
  test('queues only the changed fields', () => {
    addCopies();
    expect(editCopy({ note: 'Gift' }).edits).toEqual([
      { type: 'setNote', pinId: pin.id, condition: 'new', note: 'Gift' },
    ]);
  });

  test('the trade quantity never exceeds the quantity', () => {
    addCopies({ quantity: 3 });
    editCopy({ tradeQuantity: 3 });
    editCopy({ quantity: 1 });
    expect(getStatus()).toMatchObject({ ownedQuantity: 1, tradeQuantity: 1 });
  });

  test('a new condition joins the existing row and keeps both notes', () => {
    addCopies({ quantity: 2 });
    addCopies({ condition: 'used' });
    editCopy({ note: 'Scratched' }, 1);
    editCopy({ condition: 'used', tradeQuantity: 1, note: 'Gift' });
    expect(getRows()).toMatchObject([
      { condition: 'used', quantity: 3, tradeQuantity: 1, note: 'Scratched\nGift' },
    ]);
  });

  test('Undo reverts a change of every field', () => {
    addCopies({ quantity: 3 });
    addCopies({ condition: 'used', quantity: 2 });
    editCopy({ tradeQuantity: 3 });
    const expectedRows = getRows();
    store.dispatch(
      undoPlan(editCopy({ condition: 'used', quantity: 2, tradeQuantity: 1, note: 'Gift', isHidden: true })),
    );
    expect(getRows()).toEqual(expectedRows);
  });
});

test('marking a pin that is already for trade keeps its quantity', () => {
  addCopies({ quantity: 3 });
  editCopy({ tradeQuantity: 2 });
  commit((data) => planMarkForTrade(data, [pin.id]));
  expect(getStatus().tradeQuantity).toBe(2);
});
