// Creates the store from the device's saved state and connects it to the services.
import { configureStore } from '@reduxjs/toolkit';
import { baseApi, type ThunkExtra } from '../api/baseApi';
import type { Services } from '../services/types';
import { eraseStorageOnSignOut } from './accountStorage';
import { selectIsOnline, setIsOnline } from './connectivity';
import { persistDeviceState, readDeviceState } from './deviceState';
import { persistMessages } from './messages/persistMessages';
import { rootReducer } from './rootReducer';
import { expireSession, selectToken } from './session';
import { connectCollection } from './sync/connectCollection';
import { refreshAfterTradeStep } from './tradeRefresh';
import { watchState } from './watchState';

export function createStore(services: Services) {
  const extra: ThunkExtra = {
    services,
    getToken: () => selectToken(store.getState()),
    onUnauthorized: () => void store.dispatch(expireSession()),
    syncCollection: () => syncOpenAccount(),
  };

  const store = configureStore({
    reducer: rootReducer,
    preloadedState: readDeviceState(services),
    // Both development checks walk the whole state on every action, which a large collection makes slow.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware, refreshAfterTradeStep),
  });

  persistDeviceState(store, services);
  persistMessages(store, services.storage);
  // Responses fetched for one account are never shown to another.
  watchState(store, selectToken, () => store.dispatch(baseApi.util.resetApiState()));
  watchState(store, selectIsOnline, (isOnline) =>
    store.dispatch(isOnline ? baseApi.internalActions.onOnline() : baseApi.internalActions.onOffline()),
  );
  services.connectivity.subscribe((isOnline) => store.dispatch(setIsOnline(isOnline)));
  const syncOpenAccount: ThunkExtra['syncCollection'] = connectCollection(store, services);
  eraseStorageOnSignOut(store, services.storage);

  return store;
}
