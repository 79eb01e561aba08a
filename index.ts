import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createDeviceServices } from '@/services/createDeviceServices';
import { AppRoot } from '@/shell/AppRoot';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error("EXPO_PUBLIC_API_URL must be set to the server's address when the app is built.");
}
const services = createDeviceServices(apiUrl);

registerRootComponent(() => createElement(AppRoot, { services }));
