import type { APIRequestContext } from '@playwright/test';

import { expect, importListings, test } from './support';
import { getToolButton, listAjaccioApartments, openTool, setSlider } from './support/offer';

const CIAMANNACCE = '2A089';
const GUAGNO = '2A131';

/** The worked example of docs/figures.md. Returns the path of its Detail. */
async function importExample(api: APIRequestContext, cityCode: string, price = 150_000) {
  const figures = { price, surfaceM2: 50, monthlyRent: 850, monthlyCharges: 60, propertyTax: 720 };
  await importListings(`offer-${cityCode}`, [
    { externalId: '1', type: 'apartment', cityCode, ...figures },
  ]);
  const { items } = await (await api.get(`/stack?cityCode=${cityCode}&radiusKm=1`)).json();
  return `/property/${items[0].id}`;
}

test('the maximum offer becomes the price offered', async ({ page, api, openApp }) => {
  await openApp(await importExample(api, CIAMANNACCE));
  const sheet = await openTool(page, 'Maximum offer');
  await expect(sheet).toContainText('€56,600 (37.7 %) under asking price');

  await sheet.getByRole('button', { name: 'Use as price offered' }).tap();

  await expect(page.getByRole('textbox', { name: 'Price offered' })).toHaveValue(/93,400/);
  await expect
    .poll(async () => (await (await api.get('/scenarios')).json()).items)
    .toMatchObject([{ priceOffered: 93_400 }]);
});

test('the maximum offer follows the slider offline', async ({ page, context, api, openApp }) => {
  await openApp(await importExample(api, CIAMANNACCE));
  const sheet = await openTool(page, 'Maximum offer');
  await context.setOffline(true);

  await setSlider(page, 0.99);
  await expect(sheet).toContainText('No price meets your target');
  await setSlider(page, 0.01);
  await expect(sheet).toContainText('The asking price meets your target');
});

test('the stress test follows the rent that the user types', async ({ page, api, openApp }) => {
  await openApp(await importExample(api, CIAMANNACCE));
  await expect(getToolButton(page, 'Stress test')).toContainText('−€475/mo');

  await page.getByRole('textbox', { name: 'Monthly rent' }).fill('1000');

  await expect(await openTool(page, 'Stress test')).toContainText('€900 instead of €1,000');
});

test('similar sales lists the ten nearest with their median', async ({ page, api, openApp }) => {
  const property = (await listAjaccioApartments(api)).find((item) => !item.isPositionApproximate)!;
  const sales = await (await api.get(`/properties/${property.id}/comparable-sales`)).json();
  await openApp(`/property/${property.id}`);

  const sheet = await openTool(page, 'Similar sales');

  const median = Math.round(sales.medianPriceM2).toLocaleString('en-GB');
  await expect(sheet).toContainText(
    new RegExp(`Median of 10 sales within .+€${median}/m²This property`),
  );
  await expect(sheet.getByText(/ away$/)).toHaveCount(10);
});

test('price history shows a cut between two imports', async ({ page, api, openApp }) => {
  await importExample(api, GUAGNO, 160_000);
  await openApp(await importExample(api, GUAGNO, 152_000));

  const sheet = await openTool(page, 'Price history');

  await expect(sheet).toContainText('−€8,000');
  await expect(sheet).toContainText(/Price cut of 5\.0\s%.*€152,000First seen.*€160,000/);
});
