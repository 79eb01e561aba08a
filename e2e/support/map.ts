import type { APIRequestContext, Page } from '@playwright/test';

import { expect } from './fixtures';

export const getMap = (page: Page) => page.frameLocator('iframe[title="Map"]');

/** Changes fields of the account's area on the server. */
export async function updateArea(api: APIRequestContext, changes: Record<string, unknown>) {
  const { cityCode, radiusKm, propertyTypes, hideUnderOffer, hideRenovation, maxPrice } = await (
    await api.get('/area')
  ).json();
  const area = { cityCode, radiusKm, propertyTypes, hideUnderOffer, hideRenovation, maxPrice };
  await api.put('/area', { data: { ...area, ...changes } });
}

/** Makes the script of every map page fail before it reports ready. */
export async function breakMapPage(page: Page) {
  await page.addInitScript(() => {
    if (window !== window.top) Reflect.deleteProperty(window, 'ResizeObserver');
  });
}

/** Taps the largest cluster until the map zooms no further and lists its properties. */
export async function openLargestCluster(page: Page) {
  await expect(async () => {
    const clusters = getMap(page).getByRole('button', { name: /\d+ properties/ });
    const counts = (await clusters.allTextContents()).map(Number);
    await clusters.nth(counts.indexOf(Math.max(...counts))).tap({ timeout: 2000 });
    await expect(page.getByText(/\d+ properties here/)).toBeVisible({ timeout: 1500 });
  }).toPass();
}
