import { setUpTests } from 'react-native-reanimated';

setUpTests();

// Without Nitro, MMKV falls back to its own in-memory store.
jest.mock('react-native-nitro-modules', () => ({ NitroModules: {} }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./bottomSheetMock'));
// The router's renderer installs Reanimated's mock, which lacks hooks and stable shared values.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
// FlashList's setup gives its rows a size, but also replaces the list with a missing export.
jest.unmock('@shopify/flash-list');
