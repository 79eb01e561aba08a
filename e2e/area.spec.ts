import type { APIRequestContext, Page } from '@playwright/test';

import { expect, test } from './support';
import { breakMapPage, getMap, updateArea } from './support/map';
import { computeDistanceKm } from '../src/lib/geo';

const AJACCIO = { lat: 41.91886, lon: 8.73812 };
const PORTO_VECCHIO_CODE = '2A247';

async function listPins(api: APIRequestContext, params: Record<string, string | number>) {
  return (await (await api.get('/stack/pins', { params })).json()).items;
}

/** Passes every card, and returns the ids of the cards that the stack showed. */
async function passWholeStack(page: Page, api: APIRequestContext, expectedCount: number) {
  for (let remainingCount = expectedCount; remainingCount > 0; remainingCount -= 1) {
    await expect(page.getByText(`${remainingCount} left`, { exact: true })).toBeVisible();
    await page.getByRole('button', { name: 'Pass', exact: true }).tap();
  }
  await expect(page.getByText('No more properties here')).toBeVisible();
  const listDecisions = async () => (await (await api.get('/decisions')).json()).items;
  await expect.poll(listDecisions).toHaveLength(expectedCount);
  return (await listDecisions()).map(({ propertyId }) => propertyId).sort();
}

test('acceptance 9: after saving a radius of 5, the stack holds only properties within 5 km', async ({
  page,
  api,
  openApp,
}) => {
  // A maximum price keeps the stack short enough to go through.
  const area = { cityCode: '2A004', radiusKm: 20, maxPrice: 160_000 };
  await updateArea(api, area);
  const pins = await listPins(api, area);
  const nearPins = pins.filter((pin) => computeDistanceKm(AJACCIO, pin) <= 5);
  expect(nearPins.length).toBeGreaterThan(0);
  expect(nearPins.length).toBeLessThan(pins.length);
  await openApp();
  await page.getByRole('button', { name: /Search area/ }).tap();

  for (let radiusKm = 20; radiusKm > 5; radiusKm -= 1) {
    await page.getByRole('button', { name: 'Decrease radius' }).tap();
  }
  await expect(page.getByText(`${nearPins.length} properties to see`)).toBeVisible();
  await page.getByRole('button', { name: 'Save area' }).tap();

  const shownIds = await passWholeStack(page, api, nearPins.length);
  expect(shownIds).toEqual(nearPins.map(({ id }) => id).sort());
});

test('acceptance 11: with houses excluded, no house card appears', async ({
  page,
  api,
  openApp,
}) => {
  const area = { cityCode: PORTO_VECCHIO_CODE, radiusKm: 10 };
  const houseIds = (await listPins(api, { ...area, types: 'house' })).map(({ id }) => id);
  const otherIds = (await listPins(api, area))
    .map(({ id }) => id)
    .filter((id) => !houseIds.includes(id));
  expect(houseIds).not.toEqual([]);
  await updateArea(api, area);
  await openApp();

  await page.getByRole('button', { name: 'Filters' }).tap();
  await page.getByRole('checkbox', { name: 'House' }).tap();
  await page.getByRole('button', { name: `Apply · ${otherIds.length} results` }).tap();

  expect(await passWholeStack(page, api, otherIds.length)).toEqual(otherIds.sort());
});

for (const isOffline of [false, true]) {
  test(`finds towns as people type them, ${isOffline ? 'offline' : 'online'}`, async ({
    page,
    openApp,
  }) => {
    await openApp('/area');
    await expect(page.getByRole('radio', { name: 'Bastia' })).toBeVisible();
    await page.context().setOffline(isOffline);

    for (const [query, expectedName] of [
      ['ile rousse', "L'Île-Rousse"],
      ['porto vecchio', 'Porto-Vecchio'],
      ['st florent', 'Saint-Florent'],
      ['20137', 'Porto-Vecchio'],
    ]) {
      await page.getByRole('textbox', { name: 'Town or postcode' }).fill(query);
      const results = page.getByRole('button', { name: /Corse.* · \d{5}/ });
      await expect(results.first()).toContainText(expectedName);
    }
  });
}

test('the preview follows the slider and the town', async ({ page, openApp }) => {
  await openApp('/area');
  await expect(getMap(page).getByText('Alata')).toBeInViewport();
  await expect(getMap(page).getByText('Corte')).not.toBeInViewport();

  const slider = page.getByRole('slider', { name: 'Radius' });
  await slider.tap({ position: { x: (await slider.boundingBox())!.width * 0.8, y: 22 } });
  await expect(getMap(page).getByText('Corte')).toBeInViewport();
  await expect(getMap(page).getByText('Bonifacio')).toBeInViewport();

  await page.getByRole('radio', { name: 'Bastia' }).tap();
  await expect(getMap(page).getByText('Bonifacio')).not.toBeInViewport();
});

test('an area can be saved when its preview fails', async ({ page, openApp }) => {
  await breakMapPage(page);
  await openApp('/area');
  await expect(page.getByText('The map couldn’t load')).toBeVisible();

  await page.getByRole('radio', { name: 'Bastia' }).tap();
  await page.getByRole('button', { name: 'Save area' }).tap();

  await expect(page.getByRole('button', { name: /Search area: Bastia/ })).toBeVisible();
});
