import type { Page } from '@playwright/test';

import {
  expect,
  fetchDecisionValues,
  fetchStackItems,
  importListings,
  postDecisions,
  swipe,
  test,
} from './support';

async function readCashFlows(page: Page) {
  const rows = await page.getByTestId('list-row').evaluateAll((elements) =>
    elements.map((element) => ({
      name: element.ariaLabel!,
      top: element.getBoundingClientRect().top,
    })),
  );
  // The list recycles its rows, so their order on screen is not their order in the document.
  return rows
    .sort((upper, lower) => upper.top - lower.top)
    .map(({ name }) =>
      Number(
        name
          .match(/cash flow (\S+)/)![1]
          .replace('−', '-')
          .replace(/[€,]/g, ''),
      ),
    );
}

test('acceptance 5: Likes sort by cash flow, descending', async ({ page, api, openApp }) => {
  const items = await fetchStackItems(api);
  await postDecisions(
    api,
    [items[20], items[0], items[10]].map(({ id }) => ({ propertyId: id, value: 'like' })),
  );
  await openApp('/lists');
  await expect(page.getByTestId('list-row')).toHaveCount(3);

  await page.getByRole('button', { name: /^Sort/ }).tap();
  await page.getByRole('radio', { name: 'Cash flow' }).tap();
  await page.getByRole('radio', { name: 'Lowest first' }).tap();
  await expect(page.getByText('Cash flow, lowest first')).toBeAttached();
  await expect(page.getByTestId('list-row')).toHaveCount(3);
  const ascendingCashFlows = await readCashFlows(page);
  await page.getByRole('radio', { name: 'Highest first' }).tap();
  await page.getByRole('button', { name: 'Done' }).tap();

  await expect
    .poll(() => readCashFlows(page))
    .toEqual(ascendingCashFlows.toSorted((left, right) => right - left));
});

test('a row swipe moves a like to Passed', async ({ page, api, openApp }) => {
  const [property] = await fetchStackItems(api);
  await postDecisions(api, [{ propertyId: property.id, value: 'like' }]);
  await openApp('/lists');

  await swipe(page.getByTestId('list-row'), 'left');
  await page.getByRole('button', { name: 'Pass', exact: true }).tap();

  await expect(page.getByRole('radio', { name: /Passed/ })).toContainText('1');
  await expect.poll(() => fetchDecisionValues(api)).toEqual(['pass']);
});

test('a passed property whose price falls is flagged and counted on the tab', async ({
  page,
  api,
  openApp,
}) => {
  const listing = { externalId: '1', type: 'house', cityCode: '2B023', surfaceM2: 91, rooms: 4 };
  await importListings('price-cut-test', [{ ...listing, price: 200_000 }]);
  const { items } = await (await api.get('/stack?cityCode=2B023&radiusKm=1')).json();
  const { id } = items.find(({ sourceRefs }) => sourceRefs[0].platform === 'price-cut-test');
  await postDecisions(api, [{ propertyId: id, value: 'pass', priceAtDecision: 200_000 }]);
  await openApp('/lists');
  await page.getByRole('radio', { name: /Passed/ }).tap();
  await expect(page.getByTestId('list-row')).toContainText('€200,000');

  await importListings('price-cut-test', [{ ...listing, price: 180_000 }]);

  await expect(page.getByTestId('list-row')).toContainText('−10 % since you passed');
  await expect(page.getByRole('tab', { name: 'Lists, 1 price cut' })).toBeVisible();
});

test('a long list under Detail keeps only its visible rows mounted', async ({
  page,
  api,
  openApp,
}) => {
  const { items } = await (await api.get('/stack/pins?cityCode=2A004&radiusKm=20')).json();
  await postDecisions(
    api,
    items.slice(0, 100).map(({ id }) => ({ propertyId: id, value: 'like' })),
  );
  await openApp('/lists');
  await expect(page.getByText('100 properties')).toBeVisible();

  await page.getByTestId('list-row').first().tap();

  await expect(page.getByRole('heading', { name: 'Before you offer' })).toBeAttached();
  expect(await page.getByTestId('list-row').count()).toBeLessThan(30);
});
