import { screen } from '@testing-library/react-native';

import { DISCLAIMER_SUMMARY } from '@/features/legal';
import { renderApp, TEST_LOGIN } from '@/testing';
import { pressControl } from '@/testing/interactions';

const NEW_EMAIL = 'new.investor@example.com';

async function signInWith(signInWithProvider) {
  const services = await renderApp({ isSignedIn: false, services: { signInWithProvider } });
  await pressControl('Continue with Google');
  return services;
}

it('hides the button when the platform has no client ID', async () => {
  await renderApp({ isSignedIn: false, services: { signInWithProvider: null } });
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(screen.queryByText('Continue with Google')).toBeNull();
});

it('disables the button offline', async () => {
  await renderApp({
    isSignedIn: false,
    isOnline: false,
    services: { signInWithProvider: jest.fn() },
  });
  expect(screen.getByRole('button', { name: 'Continue with Google' })).toBeDisabled();
});

it('signs a known user in at once', async () => {
  await signInWith(async () => `dev:${TEST_LOGIN.email}`);
  expect(screen.getByTestId('top-card')).toBeOnTheScreen();
});

it('shows a new user the disclaimer before creating the account', async () => {
  const { database } = await signInWith(async () => `dev:${NEW_EMAIL}`);
  expect(screen.getByText(DISCLAIMER_SUMMARY)).toBeOnTheScreen();
  expect(database.accounts.has(NEW_EMAIL)).toBe(false);
});

it('expands the full disclaimer in the sheet', async () => {
  await signInWith(async () => `dev:${NEW_EMAIL}`);
  await pressControl('Full disclaimer');
  expect(screen.getByText('Tax is simplified')).toBeOnTheScreen();
});

it('creates the account on acceptance, without prompting the provider again', async () => {
  const signInWithProvider = jest.fn(async () => `dev:${NEW_EMAIL}`);
  await signInWith(signInWithProvider);

  await pressControl('Accept and create account');

  expect(screen.getByText('Your financing')).toBeOnTheScreen();
  expect(signInWithProvider).toHaveBeenCalledTimes(1);
});

it('sends nothing when the user cancels', async () => {
  const { api } = await renderApp({
    isSignedIn: false,
    services: { signInWithProvider: async () => null },
  });
  const login = jest.spyOn(api, 'loginWithProvider');

  await pressControl('Continue with Google');

  expect(login).not.toHaveBeenCalled();
  expect(screen.queryByText(/try again/)).toBeNull();
});

it('reports a failure of the provider', async () => {
  await signInWith(() => Promise.reject(new Error('Token exchange failed.')));
  expect(screen.getByText('Something went wrong. Please try again.')).toBeOnTheScreen();
});
