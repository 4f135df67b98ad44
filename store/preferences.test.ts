import { createSignedInStore } from '../dev/collectionFixtures';
import { recordSearch, selectPreferences } from './preferences';
import { endSession, expireSession } from './session';

test.each([
  ['a sign-out', endSession()],
  ['an expired session', expireSession()],
])('after %s, the next account does not see the recent searches', (_, action) => {
  const store = createSignedInStore();
  store.dispatch(recordSearch('castle'));
  store.dispatch(action);
  expect(selectPreferences(store.getState()).recentSearches).toEqual([]);
});
