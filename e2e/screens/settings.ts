import { API_URL, captureScreen, createCredentials, expect, test } from '../support';
import { getButton, submitRegistration } from '../support/accountForms';

const LEGAL_SCREENS = {
  disclaimer: 'Estimates disclaimer',
  privacy: 'Privacy',
  sources: 'Data sources and licences',
};

test('Settings and the legal screens', async ({ page, openApp }) => {
  await openApp('/settings');
  await expect(getButton(page, 'Sign out')).toBeVisible();
  await captureScreen(page, 'settings');

  await page.getByText('Free, with no advertising').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-end');

  for (const [name, title] of Object.entries(LEGAL_SCREENS)) {
    await getButton(page, title).tap();
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await captureScreen(page, `about-${name}`);
    await getButton(page, 'Back').tap();
  }
});

test('Settings, unverified and with unsent changes', async ({ page, context }) => {
  await submitRegistration(page, createCredentials());
  await getButton(page, 'Skip').tap();
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await captureScreen(page, 'settings-unverified');

  await context.setOffline(true);
  await page.getByRole('radio', { name: 'Light' }).tap();
  await page.getByRole('radio', { name: 'System' }).tap();
  await getButton(page, 'Sign out').tap();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'settings-sign-out');
});

test('account deletion', async ({ page, openApp }) => {
  await openApp('/settings');
  await getButton(page, 'Delete account').tap();
  await captureScreen(page, 'delete-account');

  await getButton(page, 'Continue').tap();
  await captureScreen(page, 'delete-account-final');

  await page.route(`${API_URL}/account`, (route) => route.fulfill({ status: 503 }), { times: 1 });
  await getButton(page, 'Delete for good').tap();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'delete-account-failed');

  await getButton(page, 'Delete for good').tap();
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await captureScreen(page, 'welcome-account-deleted');
});
