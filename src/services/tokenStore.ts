import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from './types';

const TOKEN_KEY = 'session-token';

// Keeps the token out of backups. It stays readable when iOS prewarms the app on a locked phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  readToken: () => SecureStore.getItem(TOKEN_KEY, OPTIONS),
  writeToken: (token) => SecureStore.setItem(TOKEN_KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
