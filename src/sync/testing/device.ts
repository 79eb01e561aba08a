import { ApiError } from '@/api';
import { selectStackCards } from '@/store';

import { TEST_LOGIN } from '../../../dev/in-memory';
import { createMemoryStorage, createSignals } from '../../../dev/in-memory/device';
import { createStorageTokenStore } from '../../../dev/tokenStore';
import { createAppRuntime } from '../runtime';
import { signIn } from '../session';
import { createServer } from './server';

/** Lets pending requests finish, and `durationMs` of timers run. */
export const advanceTime = (durationMs = 10) => jest.advanceTimersByTimeAsync(durationMs);

/** Outlasts the longest back-off. */
export const waitForRetries = () => advanceTime(61_000);

export function installFakeTimers() {
  beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T09:00:00Z') }));
  afterEach(() => jest.clearAllTimers());
}

/** Starts the app on `storage`. Each method of `device.api` is a Jest mock over the server's. */
export function launchDevice(server, { storage = createMemoryStorage(), isOnline = true } = {}) {
  const signals = createSignals(isOnline);
  let isKilled = false;
  const isConnected = () => signals.isOnline() && !isKilled;
  const serverApi = server.connect((event) => isConnected() && signals.emitEvent(event));

  const { setToken, ...requests } = serverApi;
  const api = { setToken };
  for (const [name, request] of Object.entries(requests)) {
    api[name] = jest.fn(async (...parameters) => {
      if (!isConnected()) throw new ApiError('network');
      if (server.isDown) throw new ApiError('server');
      return JSON.parse(JSON.stringify((await request(...parameters)) ?? null));
    });
  }

  const services = {
    ...signals,
    api,
    storage,
    tokenStore: createStorageTokenStore(storage),
    prefetchPhoto: jest.fn(),
  };
  const { store, start } = createAppRuntime(services);
  const stop = start();

  return {
    ...services,
    store,
    serverApi,
    dispatch: store.dispatch,
    select: (selector, ...parameters) => selector(store.getState(), ...parameters),
    getCardIds: () => selectStackCards(store.getState()).map(({ id }) => id),

    /** Kills the app, so that only what it had stored survives, and starts it again. */
    restart(options = { isOnline: signals.isOnline() }) {
      isKilled = true;
      stop();
      const storageCopy = createMemoryStorage();
      storage.getAllKeys().forEach((key) => storageCopy.set(key, storage.getString(key)));
      return launchDevice(server, { storage: storageCopy, ...options });
    },

    /** The server handles the next `name` request, but its response never arrives. */
    loseNextResponse(name) {
      api[name].mockImplementationOnce(async (...parameters) => {
        await serverApi[name](...parameters);
        throw new ApiError('timeout');
      });
    },

    /** The server handles the next `name` request; its response waits for the returned function. */
    holdNextResponse(name) {
      let release;
      const released = new Promise((resolve) => (release = resolve));
      api[name].mockImplementationOnce(async (...parameters) => {
        const response = await serverApi[name](...parameters);
        await released;
        return response;
      });
      return () => {
        release();
        return advanceTime();
      };
    },
  };
}

/** A device that is signed in and has finished its first synchronisation. */
export async function signInDevice(server) {
  const device = launchDevice(server);
  await device.dispatch(signIn(TEST_LOGIN));
  await advanceTime();
  jest.clearAllMocks();
  return device;
}

export async function setUpDevice(seed = {}) {
  const server = createServer(seed);
  return { server, ids: server.ids, device: await signInDevice(server) };
}
