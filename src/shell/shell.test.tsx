import { fireEvent, screen } from 'expo-router/testing-library';

import { ApiError } from '@/api';
import { advanceTime, renderApp } from '@/testing';

afterEach(() => jest.restoreAllMocks());

test('a signed-out user who opens a private link lands on Welcome', async () => {
  await renderApp({ isSignedIn: false, initialUrl: '/lists' });
  expect(screen).toHavePathname('/welcome');
});

test('an unknown link leads back to the stack', async () => {
  await renderApp({ initialUrl: '/unknown' });
  fireEvent.press(screen.getByRole('button', { name: 'Back to the start' }));
  await advanceTime();
  expect(screen.getByTestId('top-card')).toBeOnTheScreen();
});

test('a screen that throws leads back to the stack', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest
    .spyOn(jest.requireActual('@/features/lists/sortItems'), 'sortItems')
    .mockImplementation(() => {
      throw new Error('Rendering failed.');
    });
  await renderApp();
  fireEvent.press(screen.getByRole('tab', { name: 'Lists' }));
  await advanceTime();

  fireEvent.press(screen.getByRole('button', { name: 'Back to the start' }));
  await advanceTime();

  expect(screen.getByTestId('top-card')).toBeOnTheScreen();
});

test('a server that refuses to store decisions shows the pending count', async () => {
  const { api } = await renderApp();
  jest.spyOn(api, 'postDecisions').mockRejectedValue(new ApiError('server'));
  fireEvent.press(screen.getByRole('button', { name: 'Like' }));
  await advanceTime(5000);
  expect(screen.getByText('Retrying · 1 change pending')).toBeOnTheScreen();
});
