import { captureScreen, expect, test } from '../support';
import { breakMapPage, getMap } from '../support/map';

test('area and search', async ({ page, openApp }) => {
  await openApp('/area');
  await expect(getMap(page).getByText('Ajaccio', { exact: true })).toBeVisible();
  await expect(page.getByText('to see in this area')).toBeVisible();
  await captureScreen(page, 'area');

  const searchField = page.getByRole('textbox', { name: 'Town or postcode' });
  await searchField.fill('san');
  await captureScreen(page, 'area-search');
  await searchField.fill('Marseille');
  await captureScreen(page, 'area-no-match');
  await page.context().setOffline(true);
  await searchField.fill('porto');
  await captureScreen(page, 'area-offline-search');
});

test('failed map and count', async ({ page, openApp }) => {
  await breakMapPage(page);
  await page.route('**/stack/count?*', (route) => route.abort());
  await openApp('/area');
  await expect(page.getByText('The count didn’t load')).toBeVisible();
  await captureScreen(page, 'area-map-failed');
});

test('filters', async ({ page, openApp }) => {
  await openApp();
  await page.getByRole('button', { name: 'Filters' }).tap();
  await page.getByRole('checkbox', { name: 'Commercial' }).tap();
  await page.getByRole('textbox', { name: 'Maximum price' }).fill('250,000');
  await page.getByRole('switch', { name: 'Hide under offer' }).tap();
  await captureScreen(page, 'filters');

  await page.getByRole('textbox', { name: 'Maximum price' }).fill('cheap');
  for (const name of ['Apartment', 'House', 'Land with building', 'Building']) {
    await page.getByRole('checkbox', { name, exact: true }).tap();
  }
  await captureScreen(page, 'filters-invalid');
});
