import type { EventResource } from '@/api';
import type { DataServices, Unsubscribe } from '@/services';
import { type AppStore, type RootState, selectIsOnline } from '@/store';
import { stackInvalidated } from '@/store/internal';

import { subscribeToLiveEvents } from './liveEvents';
import { expireProperties } from './loadProperties';
import { observeState } from './observe';
import { startPhotoPrefetch } from './photoPrefetch';
import { createWorkers } from './workers';

/** Scenarios and notes are saved at each keystroke, and sent once the typing pauses. */
const TYPING_DEBOUNCE_MS = 1000;

/** Synchronises the signed-in user's data until the returned function is called. */
export function startSyncEngine(store: AppStore, services: DataServices): Unsubscribe {
  const workers = createWorkers(store);
  let connectionSubscriptions: Unsubscribe[] = [];
  let typingTimer: ReturnType<typeof setTimeout> | undefined;

  const retryAll = () => workers.all.forEach((worker) => worker.retry());

  function catchUp(): void {
    store.dispatch(stackInvalidated());
    workers.all.forEach((worker) => worker.schedule());
    retryAll();
  }

  function handleChange(resource: EventResource): void {
    if (resource !== 'catalogue') return workers.pulls[resource].schedule();
    store.dispatch(stackInvalidated());
    store.dispatch(expireProperties());
    workers.properties.schedule();
  }

  function handleQueueChange(queue: RootState['queue']): void {
    const kinds = Object.values(queue).map(({ kind }) => kind);
    clearTimeout(typingTimer);
    if (kinds.some((kind) => kind !== 'scenario' && kind !== 'note')) workers.queue.schedule();
    else if (kinds.length > 0) typingTimer = setTimeout(workers.queue.schedule, TYPING_DEBOUNCE_MS);
    // The stack may have been waiting for an entry that has now left the queue.
    workers.stack.schedule();
  }

  function disconnect(): void {
    connectionSubscriptions.forEach((unsubscribe) => unsubscribe());
    connectionSubscriptions = [];
  }

  /** A socket that spent time in the background or offline may be dead without having closed. */
  function reconnect(): void {
    disconnect();
    if (!selectIsOnline(store.getState())) return;
    connectionSubscriptions = [
      startPhotoPrefetch(store, services),
      subscribeToLiveEvents(services, {
        onChange: handleChange,
        // Covers a change made between the catch-up below and the subscription.
        onReady: () => Object.values(workers.pulls).forEach((worker) => worker.schedule()),
        onGap: catchUp,
        // The response says whether the session expired or the account was deleted.
        onSessionRefused: workers.pulls.account.schedule,
      }),
    ];
    workers.requestClockCheck();
    catchUp();
  }

  const subscriptions = [
    services.subscribeToForeground(reconnect),
    observeState(store, selectIsOnline, reconnect),
    observeState(store, (state) => state.connection.retryCount, retryAll),
    observeState(store, (state) => state.queue, handleQueueChange),
    observeState(store, (state) => state.stack, workers.stack.schedule),
    observeState(store, (state) => state.stack.generation, workers.stack.retry),
  ];
  reconnect();

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    disconnect();
    clearTimeout(typingTimer);
    workers.all.forEach((worker) => worker.stop());
  };
}
