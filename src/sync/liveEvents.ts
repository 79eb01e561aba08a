import type { EventResource } from '@/api';
import type { DataServices, Unsubscribe } from '@/services';

import { computeRetryDelayMs } from './backoff';

const UNAUTHENTICATED_CLOSE_CODE = 4401;

interface LiveEventHandlers {
  onChange: (resource: EventResource) => void;
  /** The first connection is ready: every change is reported from now on. */
  onReady: () => void;
  /** Events were lost, between two connections or on the server. */
  onGap: () => void;
  onSessionRefused: () => void;
}

/** Keeps the event socket open, and reconnects with back-off. */
export function subscribeToLiveEvents(
  { openEventSocket, tokenStore }: DataServices,
  handlers: LiveEventHandlers,
): Unsubscribe {
  const token = tokenStore.readToken() ?? '';
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let closeSocket: Unsubscribe;

  function connect(): void {
    closeSocket = openEventSocket({
      token,
      onEvent(event) {
        if (event.type === 'changed') handlers.onChange(event.resource);
        else if (event.type === 'ready' && failureCount === 0) handlers.onReady();
        else handlers.onGap();
        failureCount = 0;
      },
      onClose(closeCode) {
        if (closeCode === UNAUTHENTICATED_CLOSE_CODE) handlers.onSessionRefused();
        failureCount += 1;
        reconnectTimer = setTimeout(connect, computeRetryDelayMs(failureCount));
      },
    });
  }

  connect();
  return () => {
    clearTimeout(reconnectTimer);
    closeSocket();
  };
}
