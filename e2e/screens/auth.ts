import { API_URL, captureScreen, createCredentials, expect, test } from '../support';
import {
  fillCredentials,
  getButton,
  getField,
  setProviderEmail,
  submitRegistration,
  submitSignIn,
} from '../support/accountForms';

test('Welcome', async ({ page, context }) => {
  await page.goto('/');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await captureScreen(page, 'welcome');

  await submitSignIn(page, createCredentials());
  await expect(page.getByText('Wrong email address or password.')).toBeVisible();
  await captureScreen(page, 'welcome-wrong-password');

  await context.setOffline(true);
  await expect(getButton(page, 'Sign in')).toBeDisabled();
  await captureScreen(page, 'welcome-offline');
});

test('Welcome, unverified and then rate limited', async ({ page, request }) => {
  const credentials = createCredentials();
  await request.post(`${API_URL}/auth/register`, {
    data: { ...credentials, disclaimerAccepted: true },
  });
  await page.goto('/');
  await submitSignIn(page, credentials);
  await expect(getButton(page, 'Resend link')).toBeVisible();
  await captureScreen(page, 'welcome-unverified');

  await page.route(`${API_URL}/auth/login`, (route) =>
    route.fulfill({ status: 429, json: { code: 'rate_limited', message: 'Too many attempts.' } }),
  );
  await getButton(page, 'Sign in').tap();
  await expect(page.getByText('Too many attempts.')).toBeVisible();
  await captureScreen(page, 'welcome-rate-limited');
});

test('Welcome, session expired', async ({ page, openApp }) => {
  await openApp('/settings');
  await page.route(`${API_URL}/account/export`, (route) =>
    route.fulfill({ status: 401, json: { code: 'unauthenticated', message: 'Session expired.' } }),
  );
  await getButton(page, 'Export my data').tap();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await captureScreen(page, 'welcome-session-expired');
});

test('first provider sign-in', async ({ page }) => {
  await setProviderEmail(page, createCredentials().email);
  await page.goto('/');
  await getButton(page, 'Continue with Google').tap();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'welcome-provider-disclaimer');
});

test('Create account', async ({ page, account }) => {
  await page.goto('/create-account');
  await expect(page.getByRole('checkbox')).toBeVisible();
  await captureScreen(page, 'create-account');

  await fillCredentials(page, { email: 'investor@example', password: 'short' });
  await getButton(page, 'Create account').tap();
  await captureScreen(page, 'create-account-invalid');

  await submitRegistration(page, account);
  await expect(page.getByText('An account already uses')).toBeVisible();
  await captureScreen(page, 'create-account-email-taken');
});

test('Forgot password', async ({ page }) => {
  await page.goto('/forgot-password');
  await getField(page, 'Email').fill(createCredentials().email);
  await captureScreen(page, 'forgot-password');

  await getButton(page, 'Send link').tap();
  await expect(page.getByText('Check your inbox.')).toBeVisible();
  await captureScreen(page, 'forgot-password-sent');
});
