// Keeps the session token in the keychain (iOS) or the keystore (Android).
import * as SecureStore from 'expo-secure-store';
import type { TokenStorage } from './types';

const TOKEN_KEY = 'sessionToken';

export const tokenStorage: TokenStorage = {
  readToken: () => SecureStore.getItem(TOKEN_KEY),
  writeToken: (token) =>
    token === null ? SecureStore.deleteItemAsync(TOKEN_KEY) : SecureStore.setItemAsync(TOKEN_KEY, token),
};
