import type { APIRequestContext, Page } from '@playwright/test';
import { subDays } from 'date-fns';
import { randomUUID } from 'node:crypto';

import { captureScreen, expect, test } from '../support';
import {
  closeTool,
  getToolButton,
  listAjaccioApartments,
  openTool,
  setSlider,
} from '../support/offer';

const SALES_ROUTE = '**/comparable-sales';

/**
 * Serves a sample apartment with `changes` and its first `saleCount` similar sales, under an id
 * that no stack page overwrites. Returns the path of its Detail.
 */
async function serveApartment(page: Page, api: APIRequestContext, changes = {}, saleCount = 10) {
  const apartments = await listAjaccioApartments(api);
  const sample = apartments.find((item) => !item.isPositionApproximate && item.price > 140_000)!;
  const sales = await (await api.get(`/properties/${sample.id}/comparable-sales`)).json();
  const id = randomUUID();
  const items = sales.items.slice(0, saleCount);
  const medianPriceM2 = saleCount < 5 ? null : sales.medianPriceM2;
  await page.route(`**/properties/${id}`, (route) =>
    route.fulfill({ json: { ...sample, ...changes, id } }),
  );
  await page.route(SALES_ROUTE, (route) => route.fulfill({ json: { items, medianPriceM2 } }));
  return `/property/${id}`;
}

async function captureTool(page: Page, title: string, name: string) {
  await openTool(page, title);
  await captureScreen(page, name);
  await closeTool(page);
}

async function captureToolRows(page: Page, name: string) {
  await getToolButton(page, 'Stress test').evaluate((row) =>
    row.scrollIntoView({ block: 'center' }),
  );
  await captureScreen(page, name);
}

test('offer tools', async ({ page, api, openApp }) => {
  const priceHistory = [
    { price: 172_000, observedAt: subDays(new Date(), 74).toISOString() },
    { price: 167_000, observedAt: subDays(new Date(), 45).toISOString() },
    { price: 162_000, observedAt: subDays(new Date(), 20).toISOString() },
  ];
  const firstSeenAt = priceHistory[0]!.observedAt;
  await openApp(await serveApartment(page, api, { price: 162_000, priceHistory, firstSeenAt }));
  await expect(getToolButton(page, 'Similar sales')).toContainText('/m²');

  await captureToolRows(page, 'offer-tools');
  await captureTool(page, 'Stress test', 'offer-stress-test');
  await captureTool(page, 'Similar sales', 'offer-similar-sales');
  await captureTool(page, 'Price history', 'offer-price-history');
});

test('maximum offer', async ({ page, api, openApp }) => {
  await openApp(await serveApartment(page, api));
  const sheet = await openTool(page, 'Maximum offer');
  await captureScreen(page, 'offer-maximum');
  await setSlider(page, 0.99);
  await captureScreen(page, 'offer-maximum-out-of-reach');
  await sheet.getByRole('radio', { name: 'RRP gross yield' }).tap();
  await setSlider(page, 0.1);
  await captureScreen(page, 'offer-maximum-met');
});

test('offer tools with missing data', async ({ page, api, openApp }) => {
  const priceHistory = [{ price: 162_000, observedAt: new Date().toISOString() }];
  await openApp(
    await serveApartment(page, api, { estRentMonthly: null, price: 162_000, priceHistory }, 3),
  );
  await expect(getToolButton(page, 'Similar sales')).toContainText('Not enough sales');

  await captureToolRows(page, 'offer-tools-rent-unknown');
  await captureTool(page, 'Maximum offer', 'offer-maximum-rent-unknown');
  await captureTool(page, 'Stress test', 'offer-stress-test-rent-unknown');
  await captureTool(page, 'Similar sales', 'offer-similar-sales-too-few');
  await captureTool(page, 'Price history', 'offer-price-history-unchanged');
});

test('similar sales without an answer', async ({ page, context, api, openApp }) => {
  const path = await serveApartment(page, api);
  await page.route(SALES_ROUTE, () => {});
  await openApp(path);
  const sheet = await openTool(page, 'Similar sales');
  await captureScreen(page, 'offer-similar-sales-loading');
  await sheet.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen(page, 'offer-similar-sales-timeout');
  await context.setOffline(true);
  await expect(sheet).toContainText('You are offline');
  await captureScreen(page, 'offer-similar-sales-offline');
});
