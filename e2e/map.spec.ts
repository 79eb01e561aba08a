import type { APIRequestContext, Page } from '@playwright/test';

import { expect, importListings, startDrag, test } from './support';
import {
  breakMapPage,
  getCluster,
  getLargestClusterCount,
  getMap,
  openLargestCluster,
  updateArea,
} from './support/map';

const MARKUP = '<img src=x onerror="throw new Error()"><b>bold</b>';

/** Makes `rows` the account's whole stack, in a mountain village that no other test uses. */
async function arrangeStack(api: APIRequestContext, cityCode: string, rows: object[]) {
  await importListings(
    `map-${cityCode}`,
    rows.map((row, index) => ({ externalId: index, type: 'house', cityCode, ...row })),
  );
  await updateArea(api, { cityCode, radiusKm: 1 });
}

const openMapTab = (page: Page) => page.getByRole('tab', { name: 'Map' }).tap();

test('a pin opens its callout, which opens Detail', async ({ page, api, openApp }) => {
  await arrangeStack(api, '2B124', [{ price: 123_000, energyClass: 'D' }]);
  await openApp('/map');

  await getMap(page).getByRole('button', { name: '€123k' }).tap();
  const callout = page.getByRole('button', { name: /€123,000/ });
  await expect(callout.getByRole('img', { name: 'Energy class D' })).toBeVisible();
  await callout.tap();

  await expect(page).toHaveURL(/\/property\//);
});

test('every property of one position is reachable', async ({ page, api, openApp }) => {
  const rows = Array.from({ length: 70 }, (_, index) => ({ price: 100_000 + index * 1000 }));
  await arrangeStack(api, '2A359', rows);
  await openApp('/map');

  await openLargestCluster(page);
  await expect(page.getByText('70 properties here')).toBeVisible();
  const callouts = page.getByRole('button', { name: /^€1\d\d,000, House/ });
  await callouts.first().hover();
  const seenLabels = new Set();
  await expect
    .poll(
      async () => {
        for (const label of await callouts.allTextContents()) seenLabels.add(label);
        await page.mouse.wheel(0, 400);
        return seenLabels.size;
      },
      { intervals: [100], timeout: 60_000 },
    )
    .toBe(70);
});

test('a tap on a cluster zooms in on its pins', async ({ page, openApp }) => {
  await openApp('/map');
  // More than the cached cards, so the server's pins have arrived.
  await expect.poll(() => getLargestClusterCount(page)).toBeGreaterThan(100);
  const initialCount = await getLargestClusterCount(page);

  await getCluster(page, initialCount).tap();

  await expect.poll(() => getLargestClusterCount(page)).toBeLessThan(initialCount);
});

test('a drag pans the map, and a button brings the area back', async ({ page, openApp }) => {
  await openApp('/map');
  const label = getMap(page).getByText('Ajaccio', { exact: true });
  await expect(label).toBeInViewport();

  const release = await startDrag(getMap(page).locator('.map'), { x: -190, y: 415 });
  await release();
  await expect(label).not.toBeInViewport();

  await page.getByRole('button', { name: 'Show whole area' }).tap();
  await expect(label).toBeInViewport();
});

test('a change of theme repaints the map without a reload', async ({ page, openApp }) => {
  await openApp('/map');
  const container = getMap(page).locator('.map');
  await expect(container).toHaveCSS('background-color', 'rgb(198, 217, 238)');
  const getLoadTime = () => container.evaluate(() => performance.timeOrigin);
  const loadTime = await getLoadTime();

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect(container).toHaveCSS('background-color', 'rgb(13, 16, 32)');
  expect(await getLoadTime()).toBe(loadTime);
});

test('markup in a listing stays text in the page and in the callout', async ({ page, openApp }) => {
  await page.route(/\/(stack|properties)\?/, async (route) => {
    const body = await (await route.fetch()).json();
    const items = body.items.map((item) => ({ ...item, cityName: MARKUP }));
    await route.fulfill({
      json: { ...body, items },
      headers: { 'access-control-allow-origin': '*' },
    });
  });
  await openApp('/map');
  await openLargestCluster(page);
  await expect(page.getByText(MARKUP).filter({ visible: true }).last()).toBeVisible();

  const pins = [{ id: MARKUP, lat: 41.92, lon: 8.74, label: MARKUP, tone: 'below' }];
  await getMap(page)
    .locator('body')
    .evaluate((_, message) => postMessage(message, '*'), JSON.stringify({ type: 'setPins', pins }));

  await expect(getMap(page).getByText(MARKUP)).toBeAttached();
  await expect(getMap(page).locator('img, b')).toHaveCount(0);
});

test('the map draws the cached cards with the network blocked', async ({ page, openApp }) => {
  await openApp();
  await expect(page.getByTestId('top-card')).toBeVisible();
  await page.context().setOffline(true);
  const pageRequestUrls: string[] = [];
  page.on('request', (request) => {
    if (request.frame() !== page.mainFrame()) pageRequestUrls.push(request.url());
  });

  await openMapTab(page);

  await expect(page.getByText(/\d+ cards saved on this phone/)).toBeVisible();
  await expect(getMap(page).getByText('Ajaccio', { exact: true })).toBeVisible();
  await expect(getMap(page).locator('canvas').first()).toBeVisible();
  await expect(getMap(page).getByRole('button').first()).toBeVisible();
  expect(pageRequestUrls.filter((url) => !url.startsWith('data:'))).toEqual([]);
});

test('the page is forbidden to use the network', async ({ page, baseURL, openApp }) => {
  await openApp('/map');

  const violatedDirective = await getMap(page)
    .locator('.map')
    .evaluate((_, url) => {
      return new Promise((resolve) => {
        addEventListener('securitypolicyviolation', (event) => resolve(event.effectiveDirective));
        fetch(url).catch(() => undefined);
      });
    }, baseURL);

  expect(violatedDirective).toBe('connect-src');
});

test('the list replaces a map that fails', async ({ page, openApp }) => {
  await breakMapPage(page);
  await openApp('/map');

  await expect(page.getByText('The map couldn’t load.')).toBeVisible();
  await page.getByRole('button', { name: /^€\d/ }).first().tap();

  await expect(page).toHaveURL(/\/property\//);
});
