import { expect, test } from './support';
import { likeProperties, listAjaccioApartments } from './support/offer';

test('liked properties are compared on the user’s own figures', async ({ page, api, openApp }) => {
  const properties = (await listAjaccioApartments(api)).slice(0, 3);
  await likeProperties(api, properties);
  await api.put(`/scenarios/${properties[2]!.id}`, { data: { priceOffered: 20_000 } });
  await openApp();

  await page.getByRole('tab', { name: 'Lists' }).tap();
  await page.getByRole('button', { name: 'Compare', exact: true }).tap();
  for (const index of properties.keys()) {
    await page
      .getByRole('checkbox', { name: /Apartment/ })
      .nth(index)
      .tap();
  }
  await page.getByRole('button', { name: 'Compare 3 properties' }).tap();

  await expect(page.getByRole('cell', { name: /^Price offered €/ })).toHaveCount(3);
  await expect(page.getByRole('cell', { name: /^Price offered €.*, best/ })).toHaveText('€20,000');
});

test('a link without known properties leads to Likes', async ({ page, openApp }) => {
  await openApp('/compare?ids=a,b');

  await page.getByRole('button', { name: 'Go to Likes' }).tap();

  await expect(page.getByText('Nothing here yet, start swiping')).toBeVisible();
});
