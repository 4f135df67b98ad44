// Keeps the tokens of signed-out sessions in the keychain (iOS) or the keystore (Android) until they are revoked.
import * as SecureStore from 'expo-secure-store';
import type { RevocationQueue } from './types';

const QUEUE_KEY = 'revocationQueue.v1';

export const revocationQueue: RevocationQueue = {
  readTokens: () => JSON.parse(SecureStore.getItem(QUEUE_KEY) ?? '[]') as string[],
  writeTokens: (tokens) => SecureStore.setItem(QUEUE_KEY, JSON.stringify(tokens)),
};
