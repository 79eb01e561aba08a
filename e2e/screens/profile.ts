import { API_URL, captureScreen, createCredentials, expect, test } from '../support';
import { getButton, getField, submitRegistration } from '../support/accountForms';

test('Onboarding', async ({ page }) => {
  await submitRegistration(page, createCredentials());
  await expect(getButton(page, 'Skip')).toBeVisible();
  await captureScreen(page, 'onboarding');

  await getField(page, 'Term').fill('40');
  await getField(page, 'Insurance').fill('none');
  await getButton(page, 'Save and start swiping').tap();
  await captureScreen(page, 'onboarding-invalid');

  await page.route(`${API_URL}/profile`, (route) => route.fulfill({ status: 503 }));
  await getField(page, 'Term').fill('25');
  await getField(page, 'Insurance').fill('0.2');
  await getButton(page, 'Save and start swiping').tap();
  await expect(page.getByText(/pending/)).toBeVisible();
  await captureScreen(page, 'onboarding-save-failed');
});

test('profile editor', async ({ page, openApp }) => {
  await openApp('/settings');
  await page.getByRole('button', { name: 'Edit financing profile' }).tap();
  await getField(page, 'Notary fees').fill('7,5');
  await captureScreen(page, 'profile');

  await getButton(page, 'Back').tap();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'profile-discard');
});
