import { LIMITS } from '../../api/generatedLimits';
import { createSetPins, createSignedInStore } from '../../dev/collectionFixtures';
import { createBoard, DEFAULT_BOARD_FIELDS, moveBoardPin, updateBoard } from './boardActions';
import { planAddToBoard, planRemoveFromBoard } from './boardPlans';
import { commitEdits, commitPlan, undoPlan } from './commitEdits';
import { planRemovePins } from './pinPlans';
import { selectBoard, selectBoardPinIds } from './selectors';
import type { Board } from './types';

/** Owns one pin more than the board holds. Pins are named by their index. */
function setUpBoard(memberCount: number) {
  const pins = createSetPins(memberCount + 1);
  const ids = pins.map((pin) => pin.id);
  const store = createSignedInStore(pins);
  store.dispatch(
    commitEdits(ids.map((pinId) => ({ type: 'changeQuantity', pinId, condition: 'new', delta: 1 }))),
  );
  const created = store.dispatch(createBoard({ ...DEFAULT_BOARD_FIELDS, name: 'Castles' }));
  store.dispatch(commitPlan((data) => planAddToBoard(data, created, ids.slice(0, memberCount))));
  return {
    store,
    getId: (index: number) => ids[index] ?? '',
    getBoard: () => selectBoard(store.getState(), created.id) as Board,
    getOrder: () => selectBoardPinIds(store.getState(), created.id).map((pinId) => ids.indexOf(pinId)),
  };
}

test.each([
  [0, 3, [1, 2, 3, 0]],
  [3, 1, [0, 3, 1, 2]],
])('moves the pin at index %i to index %i', (fromIndex, toIndex, expectedOrder) => {
  const { store, getId, getBoard, getOrder } = setUpBoard(4);
  store.dispatch(moveBoardPin(getBoard().id, getId(fromIndex), toIndex));
  expect(getOrder()).toEqual(expectedOrder);
});

test('a move counts only the pins that the board shows', () => {
  const { store, getId, getBoard, getOrder } = setUpBoard(4);
  store.dispatch(commitPlan((data) => planRemovePins(data, [getId(1)])));
  store.dispatch(moveBoardPin(getBoard().id, getId(0), 1));
  expect(getOrder()).toEqual([2, 0, 3]);
});

test('Undo returns removed pins to their positions', () => {
  const { store, getId, getBoard, getOrder } = setUpBoard(4);
  const plan = store.dispatch(commitPlan(() => planRemoveFromBoard(getBoard(), [getId(0), getId(2)])));
  store.dispatch(undoPlan(plan));
  expect(getOrder()).toEqual([0, 1, 2, 3]);
});

test('on a full board, a pin that is no longer owned gives up its position', () => {
  const { store, getId, getBoard } = setUpBoard(LIMITS.boardPinCount);
  store.dispatch(commitPlan((data) => planRemovePins(data, [getId(0)])));
  store.dispatch(commitPlan((data) => planAddToBoard(data, getBoard(), [getId(LIMITS.boardPinCount)])));
  expect(getBoard().pinIds).toHaveLength(LIMITS.boardPinCount);
});

test('a rename queues only the name', () => {
  const { store, getBoard } = setUpBoard(1);
  store.dispatch(updateBoard(getBoard(), { ...getBoard(), name: ' Towers ' }));
  const expectedEdit = { type: 'updateBoard', boardId: getBoard().id, fields: { name: 'Towers' } };
  expect(store.getState().collection.queue.at(-1)?.mutation.edit).toEqual(expectedEdit);
});
