import { captureScreen, expect, test } from '../support';
import { likeProperties, listAjaccioApartments } from '../support/offer';

test('compare', async ({ page, api, openApp }) => {
  const apartments = await listAjaccioApartments(api);
  // Commercial premises have no rent estimate, so most of their figures are missing.
  const response = await api.get('/stack?cityCode=2A004&radiusKm=100&types=commercial');
  const commercial = (await response.json()).items.at(-1);
  const properties = [apartments[1]!, apartments[4]!, apartments[9]!, commercial];
  await likeProperties(api, properties);
  await api.put(`/scenarios/${properties[1].id}`, { data: { monthlyRent: 950 } });
  await openApp();

  for (const count of [2, 3, 4]) {
    await page.goto(`/compare?ids=${properties.slice(0, count).map(({ id }) => id)}`);
    await expect(page.getByRole('cell', { name: /^Score/ })).toHaveCount(count);
    await captureScreen(page, `compare-${count}`);
  }
  await page.getByText('Estimates for your financing').scrollIntoViewIfNeeded();
  await captureScreen(page, 'compare-legend');

  await page.goto('/compare');
  await expect(page.getByText('Nothing to compare yet')).toBeVisible();
  await captureScreen(page, 'compare-empty');
});
