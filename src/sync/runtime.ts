import type { DataServices, Unsubscribe } from '@/services';
import { type AppStore, selectUser } from '@/store';
import { createAppStore, onlineChanged } from '@/store/internal';

import { startSyncEngine } from './engine';
import { observeState } from './observe';
import { restoreSession } from './session';

interface AppRuntime {
  /** Already holds the stored session and its cache. */
  store: AppStore;
  /** Synchronises whenever a user is signed in, until the returned function is called. */
  start: () => Unsubscribe;
}

export function createAppRuntime(services: DataServices): AppRuntime {
  const store = createAppStore(services);
  store.dispatch(restoreSession());

  function start(): Unsubscribe {
    let stopEngine: Unsubscribe | undefined;
    function restartEngine(): void {
      stopEngine?.();
      stopEngine = selectUser(store.getState()) ? startSyncEngine(store, services) : undefined;
    }

    const subscriptions = [
      services.network.subscribe((isOnline) => store.dispatch(onlineChanged(isOnline))),
      observeState(store, (state) => state.session.generation, restartEngine),
    ];
    restartEngine();

    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      stopEngine?.();
    };
  }

  return { store, start };
}
