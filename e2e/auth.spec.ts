import { API_URL, createCredentials, expect, findMailedLink, test } from './support';
import {
  getButton,
  getField,
  setProviderEmail,
  submitRegistration,
  submitSignIn,
} from './support/accountForms';

test('acceptance 1: a new account that skips onboarding sees cards around Ajaccio', async ({
  page,
}) => {
  await submitRegistration(page, createCredentials());
  await getButton(page, 'Skip').tap();

  await expect(page.getByRole('button', { name: /Ajaccio, 20\skm/ })).toBeVisible();
  await expect(page.getByTestId('top-card')).toBeVisible();
});

test('a taken email address is refused, whatever its case', async ({ page, account }) => {
  await submitRegistration(page, { ...account, email: ` ${account.email.toUpperCase()} ` });

  await expect(page.getByText('An account already uses this email address.')).toBeVisible();
});

test('an unverified account signs in after opening a resent link', async ({
  page,
  context,
  request,
}) => {
  const credentials = createCredentials();
  await request.post(`${API_URL}/auth/register`, {
    data: { ...credentials, disclaimerAccepted: true },
  });
  const findLink = () => findMailedLink(request, credentials.email, '/auth/verify-email');
  const firstLink = await findLink();
  await page.goto('/');
  await submitSignIn(page, credentials);

  await getButton(page, 'Resend link').tap();
  await expect.poll(findLink).not.toBe(firstLink);
  const mailPage = await context.newPage();
  await mailPage.goto(await findLink());
  await getButton(mailPage, 'Yes, I created this account').tap();
  await expect(mailPage.getByRole('heading', { name: 'Email address confirmed' })).toBeVisible();
  await mailPage.close();
  await getButton(page, 'Sign in').tap();

  await expect(page.getByRole('heading', { name: 'Your financing' })).toBeVisible();
});

test('Settings shows the verification as soon as the link is opened', async ({ page, request }) => {
  const credentials = createCredentials();
  await submitRegistration(page, credentials);
  await getButton(page, 'Skip').tap();
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await expect(page.getByText('Not confirmed yet')).toBeVisible();

  const link = new URL(await findMailedLink(request, credentials.email, '/auth/verify-email'));
  await request.post(link.href, { form: { code: link.searchParams.get('code')! } });

  await expect(page.getByText('Email address confirmed')).toBeVisible();
});

test('a password reset through the mailed link replaces the password', async ({
  page,
  context,
  request,
  account,
}) => {
  const newPassword = 'un été à Ajaccio';
  await page.goto('/');
  await getField(page, 'Email').fill(account.email);
  await getButton(page, 'Forgot password?').tap();
  await getButton(page, 'Send link').tap();

  const mailPage = await context.newPage();
  await mailPage.goto(await findMailedLink(request, account.email, '/auth/reset-password'));
  await getField(mailPage, 'New password').fill(newPassword);
  await getButton(mailPage, 'Save password').tap();
  await expect(mailPage.getByRole('heading', { name: 'Password changed' })).toBeVisible();
  await mailPage.close();
  await getButton(page, 'Back to sign in').tap();

  await submitSignIn(page, account);
  await expect(page.getByText('Wrong email address or password.')).toBeVisible();
  await submitSignIn(page, { email: account.email, password: newPassword });
  await expect(page.getByTestId('top-card')).toBeVisible();
});

test('a revoked session returns to Welcome', async ({ page, request, account, openApp }) => {
  await openApp();

  await request.post(`${API_URL}/auth/password-reset-emails`, { data: { email: account.email } });
  const link = new URL(await findMailedLink(request, account.email, '/auth/reset-password'));
  await request.post(link.href, {
    form: { code: link.searchParams.get('code')!, password: 'another long password' },
  });

  await expect(page.getByText('Your session has expired.')).toBeVisible();
});

test('only the first provider sign-in asks for the disclaimer and the financing', async ({
  page,
}) => {
  await setProviderEmail(page, createCredentials().email);
  await page.goto('/');
  await getButton(page, 'Continue with Google').tap();
  await getButton(page, 'Accept and create account').tap();
  const onboardingSaved = page.waitForResponse(
    (response) => response.request().method() === 'PATCH',
  );
  await getButton(page, 'Skip').tap();
  await onboardingSaved;
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await getButton(page, 'Sign out').tap();

  await getButton(page, 'Continue with Google').tap();

  await expect(page.getByTestId('top-card')).toBeVisible();
});
