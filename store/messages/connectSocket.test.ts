import { randomUUID } from 'node:crypto';
import type { ServerFrame } from '../../api/generated';
import { createSignedInStore, signIn } from '../../dev/collectionFixtures';
import { createMemoryServices } from '../../dev/createMemoryServices';
import type { OpenSocket } from '../../services/types';
import { setIsOnline } from '../connectivity';
import { createStore } from '../createStore';
import { endSession, selectAccountId, selectToken } from '../session';
import { connectSocket } from './connectSocket';
import {
  queueMessage,
  selectDraft,
  selectIsConnected,
  selectOutbox,
  setSendError,
  updateDraft,
} from './messagesSlice';

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

function arrangeSocket() {
  const connections: { url: string; subprotocols: string[]; listeners: Parameters<OpenSocket>[2] }[] = [];
  const sentClientIds: string[] = [];
  const services = createMemoryServices({
    openSocket(url, subprotocols, listeners) {
      connections.push({ url, subprotocols, listeners });
      return {
        send: (text) => sentClientIds.push((JSON.parse(text) as { clientId: string }).clientId),
        close: () => {},
      };
    },
  });
  const store = createSignedInStore([], services);
  connectSocket(store, services);
  return {
    store,
    services,
    connections,
    sentClientIds,
    receiveFrame: (frame: ServerFrame) => connections.at(-1)?.listeners.onText(JSON.stringify(frame)),
    dropConnection: () => connections.at(-1)?.listeners.onClose(),
    sendMessage: () => {
      const clientId = randomUUID();
      store.dispatch(
        queueMessage({ clientId, conversationId: 'c', body: 'Hello', card: null, createdAt: '' }),
      );
      return clientId;
    },
  };
}

test('the token travels as a subprotocol and not in the URL', () => {
  const { store, connections } = arrangeSocket();
  expect(connections).toMatchObject([
    { url: 'ws://127.0.0.1/socket', subprotocols: ['lanyard', selectToken(store.getState())] },
  ]);
});

test('the delay before reconnecting doubles with each failure', () => {
  const { connections, dropConnection } = arrangeSocket();
  for (const [index, maxDelayMs] of [1_000, 2_000, 4_000].entries()) {
    dropConnection();
    jest.advanceTimersByTime(maxDelayMs / 2 - 1);
    expect(connections).toHaveLength(index + 1);
    jest.advanceTimersByTime(maxDelayMs / 2 + 1);
    expect(connections).toHaveLength(index + 2);
  }
});

test('unacknowledged messages are sent again in order, with their ids, on a new connection', () => {
  const { sentClientIds, receiveFrame, sendMessage } = arrangeSocket();
  receiveFrame({ type: 'ready' });
  const clientIds = [sendMessage(), sendMessage()];
  jest.advanceTimersByTime(11_000);
  receiveFrame({ type: 'ready' });
  expect(sentClientIds).toEqual([...clientIds, ...clientIds]);
});

test('a refused message waits for Retry', () => {
  const { store, sentClientIds, receiveFrame, sendMessage } = arrangeSocket();
  receiveFrame({ type: 'ready' });
  const clientId = sendMessage();
  receiveFrame({ type: 'error', clientId, code: 'rate_limited', message: '' });
  expect(sentClientIds).toHaveLength(1);
  store.dispatch(setSendError({ clientId }));
  expect(sentClientIds).toEqual([clientId, clientId]);
});

test('a connection without heartbeats is given up', () => {
  const { store, receiveFrame } = arrangeSocket();
  receiveFrame({ type: 'ready' });
  jest.advanceTimersByTime(35_000);
  expect(selectIsConnected(store.getState())).toBe(false);
});

test('no connection is attempted while offline', () => {
  const { store, connections } = arrangeSocket();
  store.dispatch(setIsOnline(false));
  jest.advanceTimersByTime(120_000);
  expect(connections).toHaveLength(1);
});

test('a draft and the outbox survive a restart', () => {
  const { store, services, sendMessage } = arrangeSocket();
  const clientId = sendMessage();
  store.dispatch(updateDraft({ conversationId: 'c', body: 'Half a thought' }));
  const restartedStore = createStore(services);
  signIn(restartedStore, String(selectAccountId(store.getState())));
  expect(selectDraft(restartedStore.getState(), 'c').body).toBe('Half a thought');
  expect(selectOutbox(restartedStore.getState())).toMatchObject([{ clientId }]);
});

test("one account's outbox is never sent for another", () => {
  const { store, sentClientIds, receiveFrame, sendMessage } = arrangeSocket();
  sendMessage();
  store.dispatch(endSession());
  signIn(store);
  receiveFrame({ type: 'ready' });
  expect(sentClientIds).toEqual([]);
});
