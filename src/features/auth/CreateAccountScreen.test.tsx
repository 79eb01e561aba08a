import { screen } from '@testing-library/react-native';

import { ApiError } from '@/api';
import { renderApp, TEST_LOGIN } from '@/testing';
import { fillFields, pressControl } from '@/testing/interactions';

const VALID_FIELDS = { Email: 'new.investor@example.com', Password: 'ten chars!' };

const renderScreen = (options = {}) =>
  renderApp({ isSignedIn: false, initialUrl: '/create-account', ...options });

async function submitRegistration(fields = {}) {
  await fillFields({ ...VALID_FIELDS, ...fields });
  await pressControl(/I accept/, 'checkbox');
  await pressControl('Create account');
}

it('creates the account and opens onboarding', async () => {
  const { database } = await renderScreen();
  await submitRegistration();
  expect(database.accounts.get(VALID_FIELDS.Email).password).toBe(VALID_FIELDS.Password);
  expect(screen.getByText('Your financing')).toBeOnTheScreen();
});

it('requires the disclaimer', async () => {
  await renderScreen();
  await fillFields(VALID_FIELDS);
  await pressControl('Create account');
  expect(screen.getByText('Accept the disclaimer to create your account')).toBeOnTheScreen();
});

it('keeps the fields while the full disclaimer is read', async () => {
  await renderScreen();
  await fillFields(VALID_FIELDS);

  await pressControl('Full disclaimer');
  expect(screen.getByText('Tax is simplified')).toBeOnTheScreen();
  await pressControl('Back');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(VALID_FIELDS.Email);
});

it('refuses a short password', async () => {
  await renderScreen();
  await submitRegistration({ Password: 'nine char' });
  expect(screen.getByText('Use at least 10 characters')).toBeOnTheScreen();
});

it('reports a taken email address on its field', async () => {
  await renderScreen();
  await submitRegistration({ Email: TEST_LOGIN.email });
  expect(screen.getByLabelText('Email')).toHaveProp(
    'accessibilityHint',
    'An account already uses this email address.',
  );
});

it('reports a failed request', async () => {
  const { api } = await renderScreen();
  jest.spyOn(api, 'register').mockRejectedValue(new ApiError('timeout'));
  await submitRegistration();
  expect(screen.getByText(/taking too long/)).toBeOnTheScreen();
});

it('disables the button offline', async () => {
  await renderScreen({ isOnline: false });
  expect(screen.getByRole('button', { name: 'Create account' })).toBeDisabled();
});
