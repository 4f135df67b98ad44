// Three devices edit one collection at random. They must end equal to each other, and equal to one device
// that made the same edits in the order in which they really happened.
import fc from 'fast-check';
import { applyMutations } from '../../store/collection/applyMutations';
import {
  createBoard,
  DEFAULT_BOARD_FIELDS,
  deleteBoard,
  moveBoardPin,
  updateBoard,
} from '../../store/collection/boardActions';
import { planAddToBoard, planRemoveFromBoard } from '../../store/collection/boardPlans';
import { commitPlan } from '../../store/collection/commitEdits';
import { planAddCopies, planEditCopy, planRemovePins, planSetWish } from '../../store/collection/pinPlans';
import { selectBoardPinIds, selectBoards, selectOwnedRows } from '../../store/collection/selectors';
import type { CollectionData, CollectionMutation, Pin } from '../../store/collection/types';
import type { AppThunk, RootState } from '../../store/rootReducer';
import { getValue, listValues } from '../../utils/shardedMap';
import { createUniqueHandle, type ApiClient } from '../support/apiClient';
import { listParkTreats } from '../support/collection';
import { expect, test } from '../support/fixtures';
import { Device, type NetworkFault } from './Device';

test.use({ serverName: 'convergence' });

const SEED = Number(process.env.SYNC_SEED ?? 20_270_110);
const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 25);
const PIN_COUNT = 3;
/** The devices are compared after each round, before later edits can cover up a lost one. */
const ROUND_COUNT = 5;
const MAX_SKEW_MS = 3 * 24 * 60 * 60_000;
/** Far more than a request's latency, so that the true order of two edits is never in doubt. */
const MINUTES_BETWEEN_EDITS = 5;

const EDIT_KINDS = [
  'add',
  'editCopy',
  'remove',
  'wish',
  'createBoard',
  'updateBoard',
  'deleteBoard',
  'addToBoard',
  'removeFromBoard',
  'move',
] as const;
const FREQUENT_KINDS = [
  'add',
  'editCopy',
  'editCopy',
  'editCopy',
  'wish',
  'wish',
  'updateBoard',
  'addToBoard',
  'addToBoard',
  'move',
] as const;

const deviceIndex = fc.integer({ min: 0, max: 2 });
const editStep = fc.record({
  action: fc.constant('edit'),
  device: deviceIndex,
  kind: fc.constantFrom(...EDIT_KINDS, ...FREQUENT_KINDS),
  pinIndex: fc.nat(PIN_COUNT - 1),
  choice: fc.nat(11),
  amount: fc.integer({ min: 1, max: 3 }),
  condition: fc.constantFrom('new', 'used'),
});
const syncStep = fc.record({
  action: fc.constant('sync'),
  device: deviceIndex,
  fault: fc.constantFrom<NetworkFault>(
    'none',
    'none',
    'dropRequest',
    'dropResponse',
    'repeatRequest',
    'dropPullResponse',
  ),
});
const restartStep = fc.record({ action: fc.constant('restart'), device: deviceIndex });
const steps = fc.array(
  fc.oneof(
    { arbitrary: editStep, weight: 10 },
    { arbitrary: syncStep, weight: 3 },
    { arbitrary: restartStep, weight: 1 },
  ),
  { minLength: 10, maxLength: 20 },
);
const rounds = fc.array(steps, { minLength: ROUND_COUNT, maxLength: ROUND_COUNT });
const skews = fc.array(fc.integer({ min: -MAX_SKEW_MS, max: MAX_SKEW_MS }), { minLength: 3, maxLength: 3 });

type EditStep = typeof editStep extends fc.Arbitrary<infer Step> ? Step : never;

/** Returns the edit that the app's screens would make, or nothing where they would not offer it. */
function createEdit(
  state: RootState,
  pin: Pin,
  { kind, choice, amount, condition }: EditStep,
): AppThunk<unknown> | undefined {
  const rows = selectOwnedRows(state, pin.id);
  const row = rows[choice % rows.length];
  const boards = selectBoards(state);
  const board = boards[choice % boards.length];
  switch (kind) {
    case 'add':
      return commitPlan((data) => planAddCopies(data, { pinId: pin.id, condition, quantity: amount }), [pin]);
    case 'editCopy': {
      const values = {
        condition,
        quantity: amount,
        tradeQuantity: choice % (amount + 1),
        note: `Note ${choice}`,
        isHidden: choice > 5,
      };
      return row && commitPlan((data) => planEditCopy(data, row, values));
    }
    case 'remove':
      return commitPlan((data) => planRemovePins(data, [pin.id]));
    case 'wish':
      return commitPlan(
        (data) => planSetWish(data, pin.id, (['grail', 'high', null] as const)[choice % 3] ?? null),
        [pin],
      );
    case 'createBoard':
      return createBoard({ ...DEFAULT_BOARD_FIELDS, name: `Board ${choice}` });
    case 'updateBoard':
      return (
        board &&
        updateBoard(
          board,
          amount === 1 ? { ...board, isPublic: !board.isPublic } : { ...board, name: `Name ${choice}` },
        )
      );
    case 'deleteBoard':
      return board && amount === 1 ? deleteBoard(board.id) : undefined;
    case 'addToBoard':
      return board && row && commitPlan((data) => planAddToBoard(data, board, [pin.id]));
    case 'removeFromBoard':
      return (
        board &&
        commitPlan(() => planRemoveFromBoard(board, selectBoardPinIds(state, board.id).slice(0, amount)))
      );
    case 'move':
      return board && moveBoardPin(board.id, pin.id, amount - 1);
  }
}

/** The pins of a board's last order that no later edit added or removed. Their relative order is decided. */
function listOrderedPinIds(history: CollectionMutation[], boardId: string): string[] {
  return history.reduce<string[]>((pinIds, { edit }) => {
    if (!('pinIds' in edit) || edit.boardId !== boardId) return pinIds;
    return edit.type === 'reorderBoard'
      ? edit.pinIds
      : pinIds.filter((pinId) => !edit.pinIds.includes(pinId));
  }, []);
}

function summarize(data: CollectionData, pins: Pin[], history: CollectionMutation[]) {
  const entries = pins.map(({ id }) => {
    const entry = getValue(data.entries, id);
    const rows = (entry?.rows ?? []).filter((row) => row.quantity > 0 || row.note !== null);
    return {
      priority: entry?.wish?.priority,
      rows: rows.map((row) => [row.condition, row.quantity, row.tradeQuantity, row.note].join()).sort(),
    };
  });
  const boards = listValues(data.boards).map(({ id, name, isPublic, pinIds }) => {
    const order = pinIds.filter((pinId) => listOrderedPinIds(history, id).includes(pinId));
    return [id, { name, isPublic, members: [...pinIds].sort(), order }] as const;
  });
  return { entries, boards: Object.fromEntries(boards) };
}

/** Every field of every row, whichever shards a device has created and emptied. */
function indexById({ entries, boards }: CollectionData) {
  return [
    Object.fromEntries(listValues(entries).map((entry) => [entry.pinId, entry])),
    Object.fromEntries(listValues(boards).map((board) => [board.id, board])),
  ];
}

async function expectConvergence(
  client: ApiClient,
  devices: Device[],
  pins: Pin[],
  history: CollectionMutation[],
) {
  for (const device of [...devices, ...devices]) expect(await device.sync()).toBe(true);
  const newDevice = await Device.create(client);
  await newDevice.sync();
  for (const device of devices) {
    device.restart();
    expect(device.collection.queue).toEqual([]);
    expect(indexById(device.collection.current)).toEqual(indexById(newDevice.collection.current));
  }
  const expected = applyMutations({ entries: {}, boards: {} }, history);
  expect(summarize(newDevice.collection.current, pins, history)).toEqual(summarize(expected, pins, history));
}

test('three devices converge, and lose no edit except to a later one', async ({ api }) => {
  test.setTimeout(RUN_COUNT * 30_000);
  const pins = (await listParkTreats(api)).slice(0, PIN_COUNT);
  let advancedMs = 0;

  async function makeEdit(device: Device, step: EditStep): Promise<CollectionMutation[]> {
    const edit = createEdit(device.store.getState(), pins[step.pinIndex] as Pin, step);
    if (!edit) return [];
    await api.post('/dev/clock', { advanceMinutes: MINUTES_BETWEEN_EDITS });
    advancedMs += MINUTES_BETWEEN_EDITS * 60_000;
    const queuedCount = device.collection.queue.length;
    device.store.dispatch(edit);
    return device.collection.queue.slice(queuedCount).map((queued) => queued.mutation);
  }

  const property = fc.asyncProperty(skews, rounds, async (skewsMs, runRounds) => {
    const client = await api.signIn(createUniqueHandle());
    const devices = await Promise.all(
      skewsMs.map((skewMs) => Device.create(client, () => Date.now() + advancedMs + skewMs)),
    );
    const history: CollectionMutation[] = [];

    for (const roundSteps of runRounds) {
      for (const step of roundSteps) {
        const device = devices[step.device] as Device;
        if (step.action === 'edit') history.push(...(await makeEdit(device, step)));
        else if (step.action === 'sync') await device.sync(step.fault);
        else device.restart();
      }
      await expectConvergence(client, devices, pins, history);
    }
  });
  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
});
