import { type APIRequestContext, test as base, expect, type Page } from '@playwright/test';

import { type Account, createAccount, createApiClient, signIn } from './accounts';

interface Fixtures {
  /** A new account, verified and past onboarding. */
  account: Account;
  /** Calls the API as `account`, to arrange or check its data. */
  api: APIRequestContext;
  /** Signs `page` in as `account`, then opens `path` as a deep link. */
  openApp: (path?: string) => Promise<void>;
  /** Opens a second device, signed in as `account`. */
  openSecondDevice: () => Promise<Page>;
}

/** Gives the page the status bar and home indicator of a phone of its height. */
async function emulateSafeArea(page: Page) {
  const insets =
    page.viewportSize()!.height > 700 ? { top: 54, bottom: 28 } : { top: 20, bottom: 0 };
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

export const test = base.extend<Fixtures>({
  page: async ({ page }, use) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await emulateSafeArea(page);
    await use(page);
    expect(uncaughtErrors).toEqual([]);
  },
  account: async ({ request }, use) => use(await createAccount(request)),
  api: async ({ account }, use) => use(await createApiClient(account)),
  openApp: ({ page, account }, use) =>
    use(async (path) => {
      await signIn(page, account);
      if (path) await page.goto(path);
    }),
  openSecondDevice: async ({ browser, account }, use) => {
    const context = await browser.newContext();
    await use(async () => {
      const page = await context.newPage();
      await signIn(page, account);
      return page;
    });
    await context.close();
  },
});

export { expect };
