import {
  API_URL,
  captureScreen,
  expect,
  fetchStackItems,
  postDecisions,
  swipe,
  test,
} from '../support';

test('lists with rows', async ({ page, context, api, openApp }) => {
  const items = await fetchStackItems(api);
  await postDecisions(api, [
    ...items.slice(0, 7).map(({ id }) => ({ propertyId: id, value: 'like' })),
    { propertyId: items[8].id, value: 'pass', priceAtDecision: Math.round(items[8].price * 1.07) },
    { propertyId: items[9].id, value: 'pass' },
  ]);
  await api.put(`/scenarios/${items[1].id}`, { data: { priceOffered: items[1].price - 5000 } });
  await openApp('/lists');
  const rows = page.getByTestId('list-row');
  await expect(page.getByText('Your figures')).toBeVisible();
  await captureScreen(page, 'lists-likes');

  await swipe(rows.nth(1), 'left');
  await captureScreen(page, 'lists-row-actions');

  await page.getByRole('button', { name: /^Sort/ }).tap();
  await captureScreen(page, 'lists-sort');
  await page.getByRole('button', { name: 'Done' }).tap();

  await page.getByRole('button', { name: 'Compare' }).tap();
  await captureScreen(page, 'lists-selection-empty');
  await page.getByRole('checkbox').nth(0).tap();
  await page.getByRole('checkbox').nth(1).tap();
  await captureScreen(page, 'lists-selection');

  await page.getByRole('radio', { name: /Passed/ }).tap();
  await captureScreen(page, 'lists-passed');

  await context.setOffline(true);
  await swipe(rows.first(), 'left');
  await page.getByRole('button', { name: 'Like', exact: true }).first().tap();
  await page.getByRole('radio', { name: /Likes/ }).tap();
  await captureScreen(page, 'lists-offline-move');
});

test('lists with gone and unscored rows', async ({ page, api, openApp }) => {
  const items = (await fetchStackItems(api)).slice(0, 3);
  await postDecisions(
    api,
    items.map(({ id }) => ({ propertyId: id, value: 'like' })),
  );
  const changedItems = [
    { ...items[0], status: 'gone' },
    { ...items[1], estRentMonthly: null, photos: [], market: null },
    { ...items[2], estRentMonthly: null, saleRestriction: 'bare_ownership' },
  ];
  await page.route(`${API_URL}/properties?*`, (route) =>
    route.fulfill({ json: { items: changedItems, nextCursor: null } }),
  );
  await openApp();
  await page.getByRole('tab', { name: 'Lists' }).tap();
  await expect(page.getByText('Sold or withdrawn')).toBeVisible();
  await captureScreen(page, 'lists-gone');
});

test('lists empty', async ({ page, openApp }) => {
  await openApp('/lists');
  await expect(page.getByText('Nothing here yet, start swiping')).toBeVisible();
  await captureScreen(page, 'lists-empty');
});

test('lists before their first download', async ({ page, context, openApp }) => {
  await page.route(`${API_URL}/decisions*`, () => {});
  await openApp('/lists');
  await expect(page.getByLabel('Loading your list')).toBeVisible();
  await captureScreen(page, 'lists-loading');

  await context.setOffline(true);
  await expect(page.getByText('Couldn’t load your lists')).toBeVisible();
  await captureScreen(page, 'lists-error');
});
