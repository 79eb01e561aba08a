import { Image } from 'expo-image';
import { AppState } from 'react-native';
import { createMMKV } from 'react-native-mmkv';

import { createHttpApi } from '@/api';

import { openEventSocket } from './eventSocket';
import { WebViewMapFrame } from './mapFrame';
import { createNetworkMonitor } from './networkMonitor';
import { createGoogleSignIn } from './providerSignIn';
import { shareFileWithSystemSheet } from './shareFile';
import { secureTokenStore } from './tokenStore';
import type { AppServices, Unsubscribe } from './types';

function subscribeToForeground(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (status) => {
    if (status === 'active') listener();
  });
  return () => subscription.remove();
}

export function createDeviceServices(apiUrl: string): AppServices {
  const baseUrl = apiUrl.replace(/\/+$/, '');
  return {
    api: createHttpApi(baseUrl),
    openEventSocket: (options) => openEventSocket(baseUrl, options),
    tokenStore: secureTokenStore,
    storage: createMMKV({ id: 'rendita' }),
    network: createNetworkMonitor(baseUrl),
    subscribeToForeground,
    prefetchPhoto: (url) => void Image.prefetch(url, 'disk'),
    MapFrame: WebViewMapFrame,
    signInWithProvider: createGoogleSignIn(),
    shareFile: shareFileWithSystemSheet,
  };
}
