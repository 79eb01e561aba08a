import type { Api, ServerEvent } from '@/api';

import type { MapFrame } from './mapFrame';
import type { ProviderSignIn } from './providerSignIn';
import type { ShareFile } from './shareFile';

export type Unsubscribe = () => void;

/** Synchronous, so that a write is stored when it returns and a cold start needs no spinner. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
}

export interface TokenStore {
  readToken(): string | null;
  writeToken(token: string): void;
  deleteToken(): Promise<void>;
}

export interface NetworkMonitor {
  /** Reports whether our server can be reached, at each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
  /** Checks now rather than at the next interval, because a request got no response. */
  recheck(): void;
}

export interface EventSocketOptions {
  token: string;
  onEvent: (event: ServerEvent) => void;
  /** Not called after the socket's own `Unsubscribe`. */
  onClose: (closeCode: number) => void;
}

/** What the store and the sync engine need from the device. */
export interface DataServices {
  api: Api;
  openEventSocket: (options: EventSocketOptions) => Unsubscribe;
  tokenStore: TokenStore;
  storage: KeyValueStorage;
  network: NetworkMonitor;
  /** Calls `listener` each time that the app returns to the foreground. */
  subscribeToForeground: (listener: () => void) => Unsubscribe;
  prefetchPhoto: (url: string) => void;
}

/** Everything that the app takes from outside its own code. An entry point passes it to `AppRoot`. */
export interface AppServices extends DataServices {
  MapFrame: MapFrame;
  /** Null on a platform whose client ID is not set. */
  signInWithProvider: ProviderSignIn | null;
  shareFile: ShareFile;
}
