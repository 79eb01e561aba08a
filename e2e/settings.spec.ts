import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { expect, swipe, test } from './support';
import { deleteAccountInSettings, getButton, getField, submitSignIn } from './support/accountForms';

const DELETED_MESSAGE = 'Your account has been deleted.';

function listStoredKeys(page: Page) {
  return page.evaluate(() => Object.keys(localStorage));
}

async function openProfileEditor(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await page.getByRole('button', { name: 'Edit financing profile' }).tap();
}

test('acceptance 12: deletion returns to Welcome, and the old password fails', async ({
  page,
  account,
  openApp,
}) => {
  await openApp();

  await deleteAccountInSettings(page);

  await expect(page.getByText(DELETED_MESSAGE)).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await submitSignIn(page, account);
  await expect(page.getByText('Wrong email address or password.')).toBeVisible();
});

test('deletion wipes this device and a connected one', async ({
  page,
  openApp,
  openSecondDevice,
}) => {
  await openApp();
  const secondPage = await openSecondDevice();
  expect(await listStoredKeys(secondPage)).not.toEqual([]);

  await deleteAccountInSettings(page);

  for (const devicePage of [page, secondPage]) {
    await expect(devicePage.getByText(DELETED_MESSAGE)).toBeVisible();
    expect(await listStoredKeys(devicePage)).toEqual([]);
  }
});

test('a device that was offline during the deletion is wiped when it reconnects', async ({
  page,
  context,
  api,
  openApp,
}) => {
  await openApp();
  await expect(page.getByTestId('top-card')).toBeVisible();
  await context.setOffline(true);
  await swipe(page.getByTestId('top-card'), 'right');
  await api.delete('/account');

  await context.setOffline(false);

  await expect(page.getByText(DELETED_MESSAGE)).toBeVisible();
  expect(await listStoredKeys(page)).toEqual([]);
});

test('the export holds the account and its decisions', async ({ page, account, api, openApp }) => {
  await openApp();
  await swipe(page.getByTestId('top-card'), 'right');
  await expect.poll(async () => (await (await api.get('/decisions')).json()).items).toHaveLength(1);
  await page.getByRole('tab', { name: 'Settings' }).tap();

  const download = page.waitForEvent('download');
  await getButton(page, 'Export my data').tap();

  expect(JSON.parse(await readFile(await (await download).path(), 'utf8'))).toMatchObject({
    user: { email: account.email },
    decisions: [{ value: 'like' }],
  });
});

test('a profile typed in French notation reaches the server', async ({ page, api, openApp }) => {
  await openApp();
  await openProfileEditor(page);

  await getField(page, 'Down payment').fill('45 000');
  await getField(page, 'Interest rate').fill('3,25 %');
  await getButton(page, 'Save profile').tap();

  await expect(page.getByRole('button', { name: /Down payment €45,000/ })).toBeVisible();
  await expect
    .poll(async () => (await api.get('/profile')).json())
    .toMatchObject({ downPayment: 45_000, loanRatePct: 3.25 });
});

test('discarding edits leaves the editor and keeps the profile', async ({ page, openApp }) => {
  await openApp();
  await openProfileEditor(page);
  await getField(page, 'Down payment').fill('45000');

  await getButton(page, 'Back').tap();
  await getButton(page, 'Discard changes').tap();

  await expect(page.getByRole('button', { name: /Down payment €20,000/ })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the theme follows on another device', async ({ page, openApp, openSecondDevice }) => {
  await openApp('/settings');
  const secondPage = await openSecondDevice();
  await secondPage.getByRole('tab', { name: 'Settings' }).tap();

  await page.getByRole('radio', { name: 'Dark' }).tap();

  await expect(secondPage.getByRole('radio', { name: 'Dark' })).toBeChecked();
});
