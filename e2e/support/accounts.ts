import { type APIRequestContext, expect, type Page, request } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { submitSignIn } from './accountForms';
import { API_URL } from './environment';

export interface Account {
  email: string;
  password: string;
  token: string;
}

export function createCredentials() {
  return {
    email: `investor-${randomUUID().slice(0, 8)}@example.com`,
    password: 'a long test password',
  };
}

/** The link of the newest mail to `email` that leads to `path`, from the server's mail stand-in. */
export async function findMailedLink(client: APIRequestContext, email: string, path: string) {
  let link: string | undefined;
  await expect(async () => {
    const response = await client.get(`${API_URL}/dev/mail`, { params: { to: email } });
    const links = (await response.text()).match(/http:[^\s"\\]+/g) ?? [];
    link = links.findLast((candidate) => candidate.includes(path));
    expect(link).toBeDefined();
  }).toPass({ timeout: 15_000 });
  return link!;
}

/** A client of the API, with paths such as `/decisions`. It throws on an error status. */
export function createApiClient({ token }: Pick<Account, 'token'>) {
  return request.newContext({
    baseURL: API_URL,
    extraHTTPHeaders: { Authorization: `Bearer ${token}` },
    failOnStatusCode: true,
  });
}

export async function createAccount(client: APIRequestContext): Promise<Account> {
  const credentials = createCredentials();
  const registration = await client.post(`${API_URL}/auth/register`, {
    data: { ...credentials, disclaimerAccepted: true },
    failOnStatusCode: true,
  });
  const { token } = await registration.json();
  const api = await createApiClient({ token });
  const link = new URL(await findMailedLink(client, credentials.email, '/auth/verify-email'));
  await api.post(link.pathname, { form: { code: link.searchParams.get('code')! } });
  await api.patch('/account', { data: { isOnboarded: true } });
  return { ...credentials, token };
}

export async function signIn(page: Page, credentials: Omit<Account, 'token'>) {
  await page.goto('/');
  await submitSignIn(page, credentials);
  await expect(page.getByRole('tab', { name: 'Discover' })).toBeVisible();
}
