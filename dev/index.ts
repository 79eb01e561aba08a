import '@expo/metro-runtime';
import './preview.css';

import { AppRoot } from '@/shell/AppRoot';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createDevServices } from './createDevServices';

const services = createDevServices(process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(() => createElement(AppRoot, { services }));
