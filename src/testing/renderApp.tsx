import { act, renderRouter } from 'expo-router/testing-library';

import type { AppServices } from '@/services';
import { AppProviders } from '@/shell/AppProviders';

import { createInMemoryServices, type InMemoryOptions } from '../../dev/in-memory';

interface TestServicesOptions extends InMemoryOptions {
  services?: Partial<AppServices>;
}

/** In-memory services, signed in unless `isSignedIn` is false. */
export function createTestServices({ services, ...options }: TestServicesOptions = {}) {
  return {
    ...createInMemoryServices({ isSignedIn: true, ...options }),
    MapFrame: () => null,
    signInWithProvider: null,
    shareFile: jest.fn(async () => {}),
    ...services,
  };
}

/** Runs the timers and promises due within `durationMs`. The router's renderer fakes the timers. */
export async function advanceTime(durationMs = 1000) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the whole app on `services`. A second start on the same services is a restart. */
export async function startApp(services: AppServices, initialUrl = '/') {
  renderRouter('app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await advanceTime();
}

/** Starts the whole app at `initialUrl`, and returns its services. */
export async function renderApp({
  initialUrl,
  ...options
}: TestServicesOptions & { initialUrl?: string } = {}) {
  const services = createTestServices(options);
  await startApp(services, initialUrl);
  return services;
}
