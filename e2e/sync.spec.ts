import type { Page } from '@playwright/test';
import { hoursToMilliseconds } from 'date-fns';

import { API_URL, expect, fetchDecisionValues, importListings, swipe, test } from './support';
import { getMap, updateArea } from './support/map';

const getTopCard = (page: Page) => page.getByTestId('top-card');
const getRows = (page: Page) => page.getByTestId('list-row');
const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).tap();

/** Returns the accessible name of the card that it swiped. */
async function swipeTopCard(page: Page, direction: 'left' | 'right') {
  const cardName = (await getTopCard(page).getAttribute('aria-label'))!;
  await swipe(getTopCard(page), direction);
  await expect(page.getByTestId('top-card').and(page.getByLabel(cardName))).toBeHidden();
  return cardName;
}

/** Unlike airplane mode, this lets the browser load the app again, as a phone can. */
async function blockServer(page: Page) {
  await page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
  await page.routeWebSocket('**/events', (socket) => socket.close());
}

test('acceptance 10: two offline swipes reach another device after reconnecting', async ({
  page,
  openApp,
  openSecondDevice,
}) => {
  await openApp();
  await expect(getTopCard(page)).toBeVisible();
  const secondDevice = await openSecondDevice();
  await openTab(secondDevice, 'Lists');

  await page.context().setOffline(true);
  const likedName = await swipeTopCard(page, 'right');
  const passedName = await swipeTopCard(page, 'left');
  await expect(page.getByText('You are offline · 2 changes pending')).toBeVisible();
  await expect(getRows(secondDevice)).toHaveCount(0);
  await page.context().setOffline(false);

  await expect(page.getByText(/changes? pending/)).toBeHidden();
  await expect(getRows(secondDevice)).toHaveAccessibleName(likedName);
  await secondDevice.getByRole('radio', { name: 'Passed' }).tap();
  await expect(getRows(secondDevice)).toHaveAccessibleName(passedName);
});

test('a cold start offline has the stack, Likes, Detail and the map', async ({
  page,
  api,
  openApp,
}) => {
  await openApp();
  await swipeTopCard(page, 'right');
  await expect.poll(() => fetchDecisionValues(api)).toEqual(['like']);
  const cardName = (await getTopCard(page).getAttribute('aria-label'))!;

  await blockServer(page);
  await page.reload();

  await expect(page.getByText('You are offline')).toBeVisible();
  await expect(getTopCard(page)).toHaveAccessibleName(cardName);
  await openTab(page, 'Map');
  await expect(getMap(page).getByRole('button', { name: /€\d+k/ }).first()).toBeVisible();
  await openTab(page, 'Lists');
  await getRows(page).tap();
  await expect(page.getByText('Monthly payment').first()).toBeVisible();
});

test('a queue survives a restart, and is sent when the server is back', async ({
  page,
  api,
  openApp,
}) => {
  await openApp();
  await expect(getTopCard(page)).toBeVisible();
  await blockServer(page);
  await swipeTopCard(page, 'right');
  await page.reload();
  await expect(page.getByText('1 change pending')).toBeVisible();

  await page.unrouteAll();

  await expect.poll(() => fetchDecisionValues(api)).toEqual(['like']);
});

test('the server accepts the swipe of a device whose clock jumps a day ahead', async ({
  page,
  api,
  openApp,
}) => {
  await page.clock.install();
  await openApp();
  await expect(getTopCard(page)).toBeVisible();
  await page.clock.setSystemTime(Date.now() + hoursToMilliseconds(24));

  await swipeTopCard(page, 'right');

  await expect.poll(() => fetchDecisionValues(api)).toEqual(['like']);
});

test('an import updates the price of a liked property without a reload', async ({
  page,
  api,
  openApp,
}) => {
  const listing = { externalId: 1, type: 'house', cityCode: '2B005', price: 210_000 };
  await importListings('sync', [listing]);
  await updateArea(api, { cityCode: listing.cityCode, radiusKm: 1 });
  await openApp();
  await swipeTopCard(page, 'right');
  await openTab(page, 'Lists');
  await expect(getRows(page)).toContainText('€210,000');

  await importListings('sync', [{ ...listing, price: 189_000 }]);

  await expect(getRows(page)).toContainText('€189,000');
});
