// Keeps the message socket open while a collector is online and in the app, and sends the outbox over it.
import { invalidateTags } from '../../api/cache';
import type { MessageInput, ServerFrame } from '../../api/generated';
import { LIMITS } from '../../api/generatedLimits';
import type { Services, Socket, Unsubscribe } from '../../services/types';
import { selectIsOnline } from '../connectivity';
import type { AppStore, RootState } from '../rootReducer';
import { selectAccountId, selectToken } from '../session';
import { watchState } from '../watchState';
import {
  receiveMessage,
  selectIsConnected,
  selectOutbox,
  setIsConnected,
  setSendError,
  type OutgoingMessage,
} from './messagesSlice';

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;
const RESPONSE_TIMEOUT_MS = 10_000;
const HEARTBEAT_TIMEOUT_MS = LIMITS.socketHeartbeatSeconds * 1_000 + RESPONSE_TIMEOUT_MS;

const selectSocketToken = (state: RootState) =>
  selectAccountId(state) !== null && selectIsOnline(state) ? selectToken(state) : null;

/** The random half keeps devices from reconnecting together after a server restart. */
function getRetryDelayMs(failureCount: number): number {
  return (Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** failureCount) * (1 + Math.random())) / 2;
}

function serializeMessage({ conversationId, clientId, body, card }: OutgoingMessage): string {
  const input: MessageInput = { clientId, body };
  if (card?.type === 'pin') input.card = { type: 'pin', pinId: card.pin.id };
  if (card?.type === 'listing') input.card = { type: 'listing', listingId: card.listing.id };
  return JSON.stringify({ type: 'message', conversationId, ...input });
}

export function connectSocket(store: AppStore, services: Services): Unsubscribe {
  /** Sent over the current connection, and not yet answered. */
  const awaitedClientIds = new Set<string | undefined>();
  let socket: Socket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isForeground = true;

  function startTimer(action: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(action, delayMs);
  }

  function disconnect(): void {
    clearTimeout(timer);
    socket?.close();
    socket = undefined;
    awaitedClientIds.clear();
    if (selectIsConnected(store.getState())) store.dispatch(setIsConnected(false));
  }

  function scheduleReconnect(): void {
    disconnect();
    startTimer(connect, getRetryDelayMs(failureCount++));
    // A socket cannot read the status of a refused upgrade; a request finds out whether the session has ended.
    if (failureCount <= 2) store.dispatch(invalidateTags(['users']));
  }

  function sendOutbox(): void {
    if (!selectIsConnected(store.getState())) return;
    for (const message of selectOutbox(store.getState())) {
      if (message.errorCode || awaitedClientIds.has(message.clientId)) continue;
      if (awaitedClientIds.size === 0) startTimer(scheduleReconnect, RESPONSE_TIMEOUT_MS);
      awaitedClientIds.add(message.clientId);
      socket?.send(serializeMessage(message));
    }
  }

  function handleFrame(frame: ServerFrame): void {
    if ('clientId' in frame) awaitedClientIds.delete(frame.clientId);
    startTimer(scheduleReconnect, awaitedClientIds.size > 0 ? RESPONSE_TIMEOUT_MS : HEARTBEAT_TIMEOUT_MS);
    if (frame.type === 'ready') {
      failureCount = 0;
      store.dispatch(setIsConnected(true));
      store.dispatch(invalidateTags(['thread', 'trades']));
      sendOutbox();
    }
    if (frame.type === 'message') store.dispatch(receiveMessage(frame));
    if (frame.type === 'error')
      store.dispatch(setSendError({ clientId: frame.clientId, errorCode: frame.code }));
    if (frame.type !== 'heartbeat') store.dispatch(invalidateTags(['messages', 'activity']));
  }

  function connect(): void {
    disconnect();
    const token = selectSocketToken(store.getState());
    if (token === null || !isForeground) return;
    startTimer(scheduleReconnect, RESPONSE_TIMEOUT_MS);
    socket = services.openSocket(`${services.apiUrl.replace(/^http/, 'ws')}/socket`, ['lanyard', token], {
      onText: (text) => handleFrame(JSON.parse(text) as ServerFrame),
      onClose: scheduleReconnect,
    });
  }

  const subscriptions = [
    watchState(store, selectSocketToken, connect),
    watchState(store, selectOutbox, sendOutbox),
    services.appActivity.subscribe((isAppForeground) => {
      isForeground = isAppForeground;
      connect();
    }),
  ];
  connect();

  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    disconnect();
  };
}
