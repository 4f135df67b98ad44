// Carries socket events between server processes through PostgreSQL LISTEN/NOTIFY. Payloads hold only ids.
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import type { Executor } from '../../db/database.ts';
import { defineStatement, type Placeholders } from '../../db/define-statement.ts';
import type { Dependencies } from '../../dependencies.ts';

/** A trigger on `sessions` publishes session_revoked on this channel for every deleted row. */
const CHANNEL = 'socket_events';
const RECONNECT_DELAY_MS = 1_000;
const PROBE_INTERVAL_MS = 15_000;
const TIMEOUT_MS = 10_000;

export type SocketEvent =
  | { type: 'message'; userIds: string[]; messageId: string }
  | { type: 'read'; userId: string; conversationId: string }
  | { type: 'session_revoked'; userId: string; sessionId: string };

const notifyChannel = defineStatement((executor, { event }: Placeholders<{ event: SocketEvent }>) =>
  executor.select({}).from(sql`pg_notify(${CHANNEL}, ${event})`),
);

/** In a transaction, the event is delivered on commit. */
export async function publishEvent(executor: Executor, event: SocketEvent): Promise<void> {
  await notifyChannel(executor, { event });
}

interface Subscriber {
  onEvent: (event: SocketEvent) => void;
  /** Events that are published while `isListening` is false never arrive. */
  onStatusChange: (isListening: boolean) => void;
}

/** Resolves after the first attempt to listen, with a function that ends the subscription. */
export async function subscribeToEvents(
  { config, logger }: Dependencies,
  { onEvent, onStatusChange }: Subscriber,
): Promise<() => Promise<void>> {
  const shutdown = new AbortController();

  async function listenUntilFailure(onListening: () => void): Promise<void> {
    const client = new pg.Client({
      connectionString: config.DATABASE_URL,
      application_name: CHANNEL,
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
    });
    const connection = new AbortController();
    const abortConnection = () => connection.abort();
    shutdown.signal.addEventListener('abort', abortConnection);
    client.on('error', (error) => connection.abort(error));
    client.on('notification', ({ payload = '' }) => onEvent(JSON.parse(payload) as SocketEvent));
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      onStatusChange(true);
      onListening();
      for (;;) {
        await sleep(PROBE_INTERVAL_MS, undefined, { signal: connection.signal });
        await client.query('select');
      }
    } catch (error) {
      if (!shutdown.signal.aborted) logger.warn({ error }, 'The LISTEN connection failed');
    } finally {
      shutdown.signal.removeEventListener('abort', abortConnection);
      onStatusChange(false);
      await client.end();
    }
  }

  async function keepListening(onAttempt: () => void): Promise<void> {
    while (!shutdown.signal.aborted) {
      await listenUntilFailure(onAttempt);
      onAttempt();
      if (!shutdown.signal.aborted) await sleep(RECONNECT_DELAY_MS);
    }
  }

  let loop: Promise<void>;
  await new Promise<void>((resolve) => {
    loop = keepListening(resolve);
  });
  return () => {
    shutdown.abort();
    return loop;
  };
}
