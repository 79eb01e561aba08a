import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { ApiError } from '@/api';
import { advanceTime, buildProperty, createTestServices, renderApp, startApp } from '@/testing';
import { pressControl } from '@/testing/interactions';

const createPendingResponse = () => new Promise(() => {});

/** A property outside the default area, which the stack therefore does not cache. */
function createDeepLink(options = {}) {
  const property = buildProperty({ cityName: 'Bastia', lat: 42.7, lon: 9.45 });
  const services = createTestServices({ properties: [property], ...options });
  return { services, url: `/property/${property.id}` };
}

test('a cached card opens before its request returns', async () => {
  const property = buildProperty();
  const services = await renderApp({ properties: [property] });
  jest.spyOn(services.api, 'getProperty').mockImplementation(createPendingResponse);

  act(() => router.navigate(`/property/${property.id}`));
  await advanceTime(0);

  expect(screen.getByRole('heading', { name: 'Why it scores 50' })).toBeOnTheScreen();
});

test('a deep link loads a property that is not cached', async () => {
  const { services, url } = createDeepLink();

  await startApp(services, url);

  expect(screen.getByText('Apartment · 50 m² · Bastia')).toBeOnTheScreen();
});

test('a deep link shows a skeleton while it loads', async () => {
  const { services, url } = createDeepLink();
  jest.spyOn(services.api, 'getProperty').mockImplementation(createPendingResponse);

  await startApp(services, url);

  expect(screen.getByRole('progressbar', { name: 'Loading property' })).toBeOnTheScreen();
});

test.each([
  ['timeout', /taking too long/],
  ['server', /having trouble/],
])('a %s failure is explained', async (kind, expectedMessage) => {
  const { services, url } = createDeepLink();
  jest.spyOn(services.api, 'getProperty').mockRejectedValue(new ApiError(kind));

  await startApp(services, url);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('"Try again" loads the property after a failure', async () => {
  const { services, url } = createDeepLink();
  jest.spyOn(services.api, 'getProperty').mockRejectedValueOnce(new ApiError('server'));
  await startApp(services, url);

  await pressControl('Try again');

  expect(screen.getByText('Apartment · 50 m² · Bastia')).toBeOnTheScreen();
});

test('a deep link opened offline says so', async () => {
  const { services, url } = createDeepLink({ isOnline: false });

  await startApp(services, url);

  expect(screen.getByText(/It will open when you reconnect/)).toBeOnTheScreen();
});

test('a deep link opened offline loads on reconnection', async () => {
  const { services, url } = createDeepLink({ isOnline: false });
  await startApp(services, url);

  act(() => services.setOnline(true));
  await advanceTime();

  expect(screen.getByText('Apartment · 50 m² · Bastia')).toBeOnTheScreen();
});

test.each(['00000000-0000-4000-8000-999999999999', 'constructor'])(
  'the id %s is not found',
  async (propertyId) => {
    await renderApp({ initialUrl: `/property/${propertyId}` });

    expect(screen.getByText('Property not found')).toBeOnTheScreen();
  },
);
