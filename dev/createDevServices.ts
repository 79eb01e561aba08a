import type { AppServices } from '@/services';
import { createDeviceServices } from '@/services/createDeviceServices';
import { WebViewMapFrame } from '@/services/mapFrame';
import { shareFileWithSystemSheet } from '@/services/shareFile';
import { Platform } from 'react-native';

import { createInMemoryServices } from './in-memory';
import { IframeMapFrame } from './mapFrame';
import { signInWithDevProvider } from './providerSignIn';
import { downloadFile } from './shareFile';
import { createStorageTokenStore } from './tokenStore';

/** Talks to the development server at `apiUrl`, or to the in-memory API without one. */
export function createDevServices(apiUrl: string | undefined): AppServices {
  const services = apiUrl
    ? createDeviceServices(apiUrl)
    : {
        ...createInMemoryServices(),
        MapFrame: WebViewMapFrame,
        shareFile: shareFileWithSystemSheet,
      };

  // The secure store, the WebView and the share sheet have no browser implementation.
  const browserStandIns = {
    tokenStore: createStorageTokenStore(services.storage),
    MapFrame: IframeMapFrame,
    shareFile: downloadFile,
  };

  return {
    ...services,
    ...(Platform.OS === 'web' && browserStandIns),
    signInWithProvider: signInWithDevProvider,
  };
}
