// Delivers a push notification to one device, through its platform's own service.

export type PushPlatform = 'ios' | 'android';

export interface PushMessage {
  /** A message with the same id replaces the earlier one on the device, which makes a retry harmless. */
  id: string;
  title: string;
  body: string;
  /** The app link that a tap opens, such as `/orders/ID`. */
  path: string;
}

export interface PushSender {
  /** Resolves to "unregistered" where the token will never work again, and rejects where a retry may succeed. */
  send(deviceToken: string, message: PushMessage): Promise<'sent' | 'unregistered'>;
}

/** A platform without a sender gets no push notifications. */
export type PushSenders = Partial<Record<PushPlatform, PushSender>>;

export const PUSH_TIMEOUT_MS = 10_000;

/** Returns a function that reuses the credential from `createCredential` for `lifetimeMs`. */
export function cacheCredential(
  lifetimeMs: number,
  createCredential: () => Promise<string>,
): () => Promise<string> {
  let cached: { value: string; expiresAt: number } | undefined;
  return async () => {
    if (!cached || cached.expiresAt <= Date.now())
      cached = { value: await createCredential(), expiresAt: Date.now() + lifetimeMs };
    return cached.value;
  };
}
