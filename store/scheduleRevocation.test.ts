import { generatedApi } from '../api/generated';
import { createSignedInStore, signIn } from '../dev/collectionFixtures';
import { createMemoryServices } from '../dev/createMemoryServices';
import type { Services } from '../services/types';
import { setIsOnline } from './connectivity';
import { createStore } from './createStore';
import type { AppStore } from './rootReducer';
import { scheduleRevocation } from './scheduleRevocation';
import { selectToken } from './session';
import { signOut } from './signOut';

const sendRequest = jest.fn<Promise<Response>, Parameters<typeof fetch>>();
let services: Services;
let store: AppStore;
let token: string | null;
let stopRevocation: () => void;

const respondWith = (status: number) =>
  sendRequest.mockReset().mockResolvedValue(new Response(null, { status }));

const listSentTokens = () =>
  sendRequest.mock.calls.map(([input, options]) =>
    new Request(input, options).headers.get('Authorization')?.replace('Bearer ', ''),
  );

async function reconnect(): Promise<void> {
  store.dispatch(setIsOnline(true));
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  jest.useFakeTimers();
  globalThis.fetch = sendRequest.mockReset().mockRejectedValue(new TypeError('The request was dropped.'));
  services = createMemoryServices();
  store = createSignedInStore([], services);
  token = selectToken(store.getState());
  stopRevocation = scheduleRevocation(store, services);
  store.dispatch(setIsOnline(false));
  store.dispatch(signOut());
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => {
  stopRevocation();
  jest.useRealTimers();
});

test('a token signed out offline is revoked on reconnect', async () => {
  respondWith(204);
  await reconnect();
  expect(listSentTokens()).toEqual([token]);
});

test('a token signed out offline is revoked after a restart', () => {
  stopRevocation();
  respondWith(204);
  stopRevocation = scheduleRevocation(createStore(services), services);
  expect(listSentTokens()).toEqual([token]);
});

test.each([204, 401])('status %i removes the token from the queue', async (status) => {
  respondWith(status);
  await reconnect();
  expect(services.revocationQueue.readTokens()).toEqual([]);
});

test('a server error is retried after a minute', async () => {
  respondWith(503);
  await reconnect();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(listSentTokens()).toEqual([token, token]);
});

test('a 401 for the queued token does not end the next session', async () => {
  signIn(store, 'next');
  respondWith(401);
  await reconnect();
  expect(selectToken(store.getState())).toBe('token-next');
});

test('other requests do not carry the queued token', async () => {
  respondWith(204);
  await store.dispatch(generatedApi.endpoints.listPins.initiate({}));
  expect(listSentTokens()).toEqual([undefined]);
});

test('a restart before the session token was deleted does not resume the session', async () => {
  await services.tokenStorage.writeToken(token);
  expect(selectToken(createStore(services).getState())).toBeNull();
});
