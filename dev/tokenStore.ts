import type { KeyValueStorage, TokenStore } from '@/services';

const TOKEN_KEY = 'dev-session-token';

/** Keeps the token unencrypted in `storage`, where there is no secure store: browsers and tests. */
export function createStorageTokenStore(storage: KeyValueStorage): TokenStore {
  return {
    readToken: () => storage.getString(TOKEN_KEY) ?? null,
    writeToken: (token) => storage.set(TOKEN_KEY, token),
    deleteToken: async () => storage.remove(TOKEN_KEY),
  };
}
