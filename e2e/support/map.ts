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

export const getCluster = (page: Page, pinCount: number) =>
  getMap(page)
    .getByRole('button', { name: `${pinCount} properties`, exact: true })
    .first();

/** Among the clusters on screen; the page also mounts some beyond its edges. */
export function getLargestClusterCount(page: Page) {
  return getMap(page)
    .getByRole('button', { name: /\d+ properties/ })
    .evaluateAll((clusters) => {
      const counts = clusters.map((cluster) => {
        const { left, top, right, bottom } = cluster.getBoundingClientRect();
        const isOnScreen = left > 0 && top > 0 && right < innerWidth && bottom < innerHeight;
        return isOnScreen ? Number(cluster.textContent) : 0;
      });
      return Math.max(0, ...counts);
    });
}

/** Taps the largest cluster until the map zooms no further and lists its properties. */
export async function openLargestCluster(page: Page) {
  await expect(async () => {
    await getCluster(page, await getLargestClusterCount(page)).tap({ timeout: 2000 });
    await expect(page.getByText(/\d+ properties here/)).toBeVisible({ timeout: 1500 });
  }).toPass();
}
