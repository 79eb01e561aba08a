import { act, screen } from '@testing-library/react-native';

import { ApiError } from '@/api';
import { renderApp, TEST_LOGIN } from '@/testing';
import { pressControl } from '@/testing/interactions';

const renderScreen = (options = {}) => renderApp({ initialUrl: '/settings', ...options });

const queryWelcome = () => screen.queryByRole('button', { name: 'Sign in' });

it.each([
  ['Area, Ajaccio', 'Search area'],
  ['Filters, All types', /Apply/],
  ['Estimates disclaimer', /They are not advice/],
  ['Privacy', 'On our server'],
  ['Data sources and licences', /Estimations ANIL/],
])('opens the row "%s"', async (rowName, expectedText) => {
  await renderScreen();
  await pressControl(new RegExp(`^${rowName}`));
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('saves the theme to the account', async () => {
  const { account } = await renderScreen();
  await pressControl('Dark', 'radio');
  expect(account.user.theme).toBe('dark');
});

it('offers a new link while the email address is unverified', async () => {
  const { api } = await renderScreen({ user: { isEmailVerified: false } });
  const requestEmail = jest.spyOn(api, 'requestVerificationEmail');
  await pressControl('Resend link');
  expect(requestEmail).toHaveBeenCalledWith(TEST_LOGIN.email);
});

describe('export', () => {
  it('shares the server’s export as a JSON file', async () => {
    const { shareFile } = await renderScreen();
    await pressControl('Export my data');

    const [{ name, text }] = shareFile.mock.lastCall;
    expect(name).toMatch(/^rendita-data-\d{4}-\d\d-\d\d\.json$/);
    expect(JSON.parse(text).user.email).toBe(TEST_LOGIN.email);
  });

  it('reports a failure', async () => {
    await renderScreen({ isOnline: false });
    await pressControl('Export my data');
    expect(screen.getByText(/can’t be reached/)).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  async function signOutWithUnsentChange() {
    const services = await renderScreen();
    act(() => services.setOnline(false));
    await pressControl('Dark', 'radio');
    await pressControl('Sign out');
  }

  it('returns to Welcome when everything is sent', async () => {
    await renderScreen();
    await pressControl('Sign out');
    expect(queryWelcome()).toBeOnTheScreen();
  });

  it('asks first when a change is unsent', async () => {
    await signOutWithUnsentChange();
    expect(screen.getByText(/loses 1 change/)).toBeOnTheScreen();
  });

  it('proceeds once the loss is confirmed', async () => {
    await signOutWithUnsentChange();
    await pressControl('Sign out anyway');
    expect(queryWelcome()).toBeOnTheScreen();
  });

  it('warns that an unverified account cannot sign in again', async () => {
    await renderScreen({ user: { isEmailVerified: false } });
    await pressControl('Sign out');
    expect(screen.getByText(/can’t sign in again/)).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  async function openFinalStep() {
    const services = await renderScreen();
    await pressControl('Delete account');
    await pressControl('Continue');
    return services;
  }

  it('deletes nothing after the first confirmation', async () => {
    const { database } = await openFinalStep();
    expect(database.accounts.has(TEST_LOGIN.email)).toBe(true);
  });

  it('asks both questions again after a cancellation', async () => {
    await openFinalStep();
    await pressControl('Keep my account');
    await pressControl('Delete account');
    expect(screen.getByText('Delete your account?')).toBeOnTheScreen();
  });

  it('deletes the account and returns to Welcome', async () => {
    const { database } = await openFinalStep();
    await pressControl('Delete for good');
    expect(database.accounts.has(TEST_LOGIN.email)).toBe(false);
    expect(screen.getByText(/Your account has been deleted/)).toBeOnTheScreen();
  });

  it('wipes the device', async () => {
    const { storage, tokenStore } = await openFinalStep();
    await pressControl('Delete for good');
    expect(storage.getAllKeys()).toEqual([]);
    expect(tokenStore.readToken()).toBeNull();
  });

  it('reports a failure and stays signed in', async () => {
    const { api } = await openFinalStep();
    jest.spyOn(api, 'deleteAccount').mockRejectedValue(new ApiError('server'));
    await pressControl('Delete for good');
    expect(screen.getByText(/Deletion failed/)).toBeOnTheScreen();
    expect(queryWelcome()).toBeNull();
  });
});
