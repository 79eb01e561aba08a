import { type Api, ApiError } from '@/api';
import type { DataServices } from '@/services';
import { SESSION_KEY } from '@/store/persistence/format';

import { createStorageTokenStore } from '../tokenStore';
import { toSession } from './accounts';
import { createInMemoryApi } from './api';
import { createMemoryStorage, createSignals } from './device';
import { type Seed, seedDatabase } from './seed';

export interface InMemoryOptions extends Seed {
  /** Starts with the session of `TEST_LOGIN` and an empty cache. */
  isSignedIn?: boolean;
  isOnline?: boolean;
}

/** Makes every request of `api` fail as it would without a network, unless `isOnline()`. */
function failWhileOffline({ setToken, ...requests }: Api, isOnline: () => boolean): Api {
  const guardedRequests = Object.entries(requests).map(([name, request]) => [
    name,
    async (...parameters: never[]) => {
      if (!isOnline()) throw new ApiError('network');
      return (request as (...parameters: never[]) => unknown)(...parameters);
    },
  ]);
  return { setToken, ...Object.fromEntries(guardedRequests) };
}

/** The app's data services without a server or a device, with the handles that tests use. */
export function createInMemoryServices({
  isSignedIn = false,
  isOnline = true,
  ...seed
}: InMemoryOptions = {}) {
  const { database, account } = seedDatabase(seed);
  const signals = createSignals(isOnline);
  const services: DataServices = {
    network: signals.network,
    openEventSocket: signals.openEventSocket,
    subscribeToForeground: signals.subscribeToForeground,
    api: failWhileOffline(createInMemoryApi(database), signals.isOnline),
    storage: createMemoryStorage(),
    tokenStore: createStorageTokenStore(createMemoryStorage()),
    prefetchPhoto() {},
  };
  if (isSignedIn) {
    const { token, user } = toSession(account);
    services.tokenStore.writeToken(token);
    services.storage.set(SESSION_KEY, JSON.stringify(user));
  }
  return { ...signals, ...services, database, account };
}
