import type { APIRequestContext } from '@playwright/test';

import { computeDistanceKm } from '../../src/lib/geo';
import { captureScreen, expect, test } from '../support';
import { breakMapPage, getMap, openLargestCluster, updateArea } from '../support/map';

/** Likes properties that lie far enough apart to have a pin each. */
async function likeScatteredProperties(api: APIRequestContext) {
  const response = await api.get('/stack/pins', { params: { cityCode: '2A004', radiusKm: 20 } });
  const likedPins = [];
  for (const pin of (await response.json()).items) {
    if (likedPins.every((likedPin) => computeDistanceKm(likedPin, pin) > 7)) likedPins.push(pin);
  }
  const decidedAt = new Date().toISOString();
  const decisions = likedPins.map(({ id }) => ({ propertyId: id, value: 'like', decidedAt }));
  await api.post('/decisions', { data: { decisions } });
}

test('likes and a callout', async ({ page, api, openApp }) => {
  await likeScatteredProperties(api);
  await openApp('/map');
  await page.getByRole('radio', { name: 'Likes' }).tap();
  await getMap(page).getByRole('button', { name: '€' }).first().tap();
  await captureScreen(page, 'map-callout');
});

test('the stack, a cluster and the list', async ({ page, openApp }) => {
  await openApp('/map');
  await expect(getMap(page).getByRole('button').first()).toBeVisible();
  await captureScreen(page, 'map-stack');
  await openLargestCluster(page);
  await captureScreen(page, 'map-cluster');
  await page.getByRole('button', { name: 'Show list' }).tap();
  await captureScreen(page, 'map-list');
});

test('no pins', async ({ page, api, openApp }) => {
  await updateArea(api, { maxPrice: 1000 });
  await openApp('/map');
  await expect(page.getByText('Nothing is left to see')).toBeVisible();
  await captureScreen(page, 'map-empty-stack');
  await page.getByRole('radio', { name: 'Likes' }).tap();
  await captureScreen(page, 'map-no-likes');
});

test('error and offline', async ({ page, openApp }) => {
  await page.route('**/stack/pins?*', (route) => route.abort());
  await openApp('/map');
  await expect(page.getByText('Couldn’t load the whole stack')).toBeVisible();
  await captureScreen(page, 'map-error');
  await page.context().setOffline(true);
  await expect(page.getByText('saved on this phone')).toBeVisible();
  await captureScreen(page, 'map-offline');
});

test('fallback', async ({ page, openApp }) => {
  await breakMapPage(page);
  await openApp('/map');
  await expect(page.getByText('The map couldn’t load.')).toBeVisible();
  await captureScreen(page, 'map-fallback');
});
