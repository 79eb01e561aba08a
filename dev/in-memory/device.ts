/** Stand-ins for the device's own services. */
import type { ServerEvent } from '@/api';
import type { EventSocketOptions, KeyValueStorage, Unsubscribe } from '@/services';

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getString: (key) => values.get(key),
    set: (key, value) => void values.set(key, value),
    remove: (key) => void values.delete(key),
    getAllKeys: () => [...values.keys()],
  };
}

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): Unsubscribe {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** The signals that reach the app from outside, each with a function that sends it. */
export function createSignals(isInitiallyOnline: boolean) {
  let isOnline = isInitiallyOnline;
  const networkListeners = new Set<(isOnline: boolean) => void>();
  const foregroundListeners = new Set<() => void>();
  const sockets = new Set<EventSocketOptions>();

  return {
    network: {
      subscribe(listener: (isOnline: boolean) => void) {
        listener(isOnline);
        return addListener(networkListeners, listener);
      },
      recheck() {},
    },
    subscribeToForeground: (listener: () => void) => addListener(foregroundListeners, listener),
    openEventSocket: (options: EventSocketOptions) => addListener(sockets, options),

    isOnline: () => isOnline,
    setOnline(newIsOnline: boolean) {
      isOnline = newIsOnline;
      networkListeners.forEach((listener) => listener(isOnline));
    },
    enterForeground: () => foregroundListeners.forEach((listener) => listener()),
    emitEvent: (event: ServerEvent) => sockets.forEach(({ onEvent }) => onEvent(event)),
    closeSockets(closeCode: number) {
      const closedSockets = [...sockets];
      sockets.clear();
      closedSockets.forEach(({ onClose }) => onClose(closeCode));
    },
  };
}
