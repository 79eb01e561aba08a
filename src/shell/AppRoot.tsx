import '../../global.css';

import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { AppServices } from '@/services';

import { AppProviders } from './AppProviders';

// RootLayout hides the splash screen once the fonts have loaded.
void preventAutoHideAsync();

const routes = require.context('../../app');

export function AppRoot({ services }: { services: AppServices }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
