// The whole app on a phone preset, with a cached collection and no server.
import { fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { PinTile } from '../../components/PinTile';
import { createSetPins, createSignedInStore } from '../../dev/collectionFixtures';
import { createMemoryServices } from '../../dev/createMemoryServices';
import { createBoard, DEFAULT_BOARD_FIELDS } from '../../store/collection/boardActions';
import { planAddToBoard } from '../../store/collection/boardPlans';
import { commitEdits, commitPlan } from '../../store/collection/commitEdits';
import { selectBoardPinIds } from '../../store/collection/selectors';
import { createStore } from '../../store/createStore';
import { AccountSync } from '../../store/sync/AccountSync';

jest.mock('../../components/PinTile', () => {
  const actual = jest.requireActual<typeof import('../../components/PinTile')>('../../components/PinTile');
  return { PinTile: jest.fn(actual.PinTile) };
});

beforeEach(() => jest.useFakeTimers());

async function openCollection(pinCount: number) {
  jest.spyOn(AccountSync.prototype, 'sync').mockResolvedValue(true);
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('There is no server in this test.'));
  const pins = createSetPins(pinCount).map((pin, index) => ({ ...pin, name: `Pin ${index}` }));
  const pinIds = pins.map((pin) => pin.id);
  const services = createMemoryServices();
  const store = createSignedInStore([], services);
  store.dispatch(
    commitEdits(
      pinIds.map((pinId) => ({ type: 'changeQuantity', pinId, condition: 'new', delta: 1 })),
      pins,
    ),
  );
  const board = store.dispatch(createBoard({ ...DEFAULT_BOARD_FIELDS, name: 'Castles' }));
  store.dispatch(commitPlan((data) => planAddToBoard(data, board, pinIds)));

  render(<App services={services} />);
  fireEvent.press(await screen.findByRole('tab', { name: 'Collection' }));
  return {
    readSavedOrder: () =>
      selectBoardPinIds(createStore(services).getState(), board.id).map((pinId) => pinIds.indexOf(pinId)),
  };
}

async function openBoard() {
  fireEvent.press(await screen.findByRole('tab', { name: /^Boards/ }));
  fireEvent.press(await screen.findByRole('button', { name: /^Castles/ }));
}

test('one edit renders only the tile of its pin again', async () => {
  await openCollection(9);
  fireEvent(await screen.findByRole('button', { name: /^Pin 4,/ }), 'longPress');
  fireEvent.press(await screen.findByRole('button', { name: 'Add another' }));
  const addButton = await screen.findByRole('button', { name: 'Add 1 pin' });

  jest.mocked(PinTile).mockClear();
  fireEvent.press(addButton);
  await screen.findByRole('button', { name: /^Pin 4,.*You own 2/ });
  expect(jest.mocked(PinTile).mock.calls.map(([{ pin }]) => pin.name)).toEqual(['Pin 4']);
});

test.each([
  ['earlier', [0, 2, 1, 3, 4]],
  ['later', [0, 1, 3, 2, 4]],
  ['start', [2, 0, 1, 3, 4]],
  ['end', [0, 1, 3, 4, 2]],
])('the screen reader action "%s" moves a board’s pin', async (actionName, expectedOrder) => {
  const { readSavedOrder } = await openCollection(5);
  await openBoard();
  fireEvent(await screen.findByRole('button', { name: 'Pin 2' }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  expect(readSavedOrder()).toEqual(expectedOrder);
});

test('a board of 500 pins opens with only its first pins mounted', async () => {
  await openCollection(500);
  await openBoard();
  expect(await screen.findAllByRole('button', { name: /^Pin \d+$/ })).toHaveLength(60);
});
