import { createPin, createSetPins, createSignedInStore, receivePull } from '../../dev/collectionFixtures';
import type { AppStore } from '../rootReducer';
import { endSession } from '../session';
import { commitEdits } from './commitEdits';
import { createPinListSelector, listPinGroups, type PinListOptions } from './pinLists';
import { selectCachedPin } from './selectors';
import { selectSetOverview, selectSetProgress } from './setProgress';
import { selectCollectionTotals, selectOwnedCount } from './totals';
import type { Condition, Pin } from './types';

function changeQuantity(store: AppStore, pins: Pin[], delta = 1, condition: Condition = 'new') {
  for (const { id: pinId } of pins)
    store.dispatch(commitEdits([{ type: 'changeQuantity', pinId, condition, delta }]));
}

function createOwningStore(pins: Pin[], ownedCount = pins.length): AppStore {
  const store = createSignedInStore(pins);
  changeQuantity(store, pins.slice(0, ownedCount));
  return store;
}

const getSetId = (pins: Pin[]) => pins[0]?.set?.id ?? '';
const createValue = (medianCents: number) => ({
  medianCents,
  lowCents: 0,
  highCents: 0,
  currency: 'USD',
  sampleCount: 3,
});

describe('sets', () => {
  test('one pin in two conditions counts once, and the set keeps its ten pins', () => {
    const pins = createSetPins(10);
    const store = createOwningStore(pins, 1);
    changeQuantity(store, pins.slice(0, 1), 1, 'used');
    expect(selectOwnedCount(store.getState(), getSetId(pins))).toBe(1);
    expect(selectSetProgress(store.getState(), getSetId(pins))?.pins).toHaveLength(10);
  });

  test('Missing counts the whole of a set that is larger than a page', () => {
    expect(selectSetOverview(createOwningStore(createSetPins(250), 3).getState()).missingPinCount).toBe(247);
  });

  test('a pin with no units left is missing again', () => {
    const pins = createSetPins(2);
    const store = createOwningStore(pins);
    expect(selectSetOverview(store.getState())).toMatchObject({ completeSetCount: 1, missingPinCount: 0 });
    changeQuantity(store, pins.slice(0, 1), -1);
    expect(selectSetOverview(store.getState())).toMatchObject({ completeSetCount: 0, missingPinCount: 1 });
  });

  test('a partly imported set is never complete', () => {
    expect(
      selectSetOverview(createOwningStore(createSetPins(10).slice(0, 4)).getState()).completeSetCount,
    ).toBe(0);
  });

  test('almost complete sets are at least half owned, closest first', () => {
    const [half, close, far] = [createSetPins(6), createSetPins(6), createSetPins(6)];
    const store = createSignedInStore([...half, ...close, ...far]);
    changeQuantity(store, [...half.slice(0, 3), ...close.slice(0, 5), ...far.slice(0, 2)]);
    expect(selectSetOverview(store.getState()).almostCompleteSetIds).toEqual([
      getSetId(close),
      getSetId(half),
    ]);
  });

  test('a pin that the catalog moves counts in its new set only', () => {
    const [source, target] = [createSetPins(2), createSetPins(2)];
    const store = createOwningStore([...source, ...target], 1);
    selectSetOverview(store.getState());
    receivePull(
      store,
      source.slice(0, 1).map((pin) => ({ ...pin, set: target[0]?.set ?? null })),
    );
    expect(selectSetOverview(store.getState()).startedSetIds).toEqual([getSetId(target)]);
  });
});

describe('totals', () => {
  test('the value counts every unit', () => {
    const pins = [createPin({ marketValue: createValue(1_000) }), createPin()];
    const store = createSignedInStore(pins);
    changeQuantity(store, pins, 3);
    expect(selectCollectionTotals(store.getState())).toMatchObject({
      pinCount: 2,
      unitCount: 6,
      valueCents: 3_000,
    });
  });

  test('signing out leaves no counts behind', () => {
    const pins = createSetPins(3);
    const store = createOwningStore(pins);
    selectCollectionTotals(store.getState());
    store.dispatch(endSession());
    expect([
      selectCollectionTotals(store.getState()).pinCount,
      selectOwnedCount(store.getState(), getSetId(pins)),
    ]).toEqual([0, 0]);
  });
});

describe('lists', () => {
  const character = { id: 'character-1', name: 'Finch' };
  const pins = [
    createPin({ name: 'World’s Fair', releaseDate: '2024', marketValue: createValue(900) }),
    createPin({ name: 'Eléonore', releaseDate: '2026-03-01', characters: [character], externalId: '10482' }),
    createPin({ name: 'acorn', releaseDate: null, marketValue: createValue(12_000) }),
  ];

  function listNames(options: Partial<PinListOptions>) {
    const state = createOwningStore(pins).getState();
    return createPinListSelector({ scope: 'owned', sort: 'name', ...options })(state).map(
      (id) => selectCachedPin(state, id)?.name,
    );
  }

  test.each([
    ['recent', ['acorn', 'Eléonore', 'World’s Fair']],
    ['name', ['acorn', 'Eléonore', 'World’s Fair']],
    ['release', ['Eléonore', 'World’s Fair', 'acorn']],
    ['value', ['acorn', 'World’s Fair', 'Eléonore']],
  ] as const)('sorts by %s', (sort, expectedNames) => {
    expect(listNames({ sort })).toEqual(expectedNames);
  });

  test.each([
    ['eleonore', 'Eléonore'],
    ["fair world's", 'World’s Fair'],
    ['finch', 'Eléonore'],
    ['10482', 'Eléonore'],
  ])('the query %s finds %s', (query, expectedName) => {
    expect(listNames({ query })).toEqual([expectedName]);
  });

  test('a character that is offered as a filter selects its pins', () => {
    const [group] = listPinGroups(createOwningStore(pins).getState(), 'owned', 'character');
    expect(listNames({ filters: { character: group } })).toEqual(['Eléonore']);
  });

  test('a change of quantity keeps the identity of the list', () => {
    const store = createOwningStore(pins);
    const selectPinIds = createPinListSelector({ scope: 'owned', sort: 'recent' });
    const expectedIds = selectPinIds(store.getState());
    changeQuantity(store, pins.slice(0, 1));
    expect(selectPinIds(store.getState())).toBe(expectedIds);
  });
});

test('a selector that missed an edit catches up, although another has already seen it', () => {
  const pins = createSetPins(3);
  const store = createOwningStore(pins, 1);
  const selectOwnedIds = createPinListSelector({ scope: 'owned', sort: 'name' });
  selectOwnedIds(store.getState());
  for (const pin of pins.slice(1)) {
    changeQuantity(store, [pin]);
    selectCollectionTotals(store.getState());
  }
  expect(selectOwnedIds(store.getState())).toHaveLength(3);
});
