import type { Page } from '@playwright/test';

import { API_URL } from './environment';

interface Credentials {
  email: string;
  password: string;
}

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

/** Screens below the top one stay in the document, with fields of the same name. */
export function getField(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export async function fillCredentials(page: Page, { email, password }: Credentials) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
}

export async function submitSignIn(page: Page, credentials: Credentials) {
  await fillCredentials(page, credentials);
  await getButton(page, 'Sign in').tap();
}

export async function submitRegistration(page: Page, credentials: Credentials) {
  await page.goto('/');
  await getButton(page, 'Create account').tap();
  await page.getByRole('checkbox').tap();
  await fillCredentials(page, credentials);
  await getButton(page, 'Create account').tap();
}

/** The provider's stand-in has one address, and parallel tests each need their own. */
export async function setProviderEmail(page: Page, email: string) {
  await page.route(`${API_URL}/auth/third-party`, (route) =>
    route.continue({ postData: { ...route.request().postDataJSON(), idToken: `dev:${email}` } }),
  );
}

export async function deleteAccountInSettings(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await getButton(page, 'Delete account').tap();
  await getButton(page, 'Continue').tap();
  await getButton(page, 'Delete for good').tap();
}
