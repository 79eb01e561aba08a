import {
  API_URL,
  captureScreen,
  expect,
  fetchStackItems,
  startDrag,
  swipe,
  test,
} from '../support';

const STACK_URL = `${API_URL}/stack?*`;
const EMPTY_PAGE = { items: [], nextCursor: null, totalCount: 0, isCatalogueEmpty: false };

test('stack with cards', async ({ page, openApp }) => {
  await openApp();
  const topCard = page.getByTestId('top-card');
  await expect(topCard).toBeVisible();
  await captureScreen(page, 'stack-hint');

  await page.getByRole('button', { name: 'Undo' }).tap();
  await captureScreen(page, 'stack-nothing-to-undo');

  await swipe(topCard, 'left');
  await expect(page.getByText('Nothing to undo')).toBeHidden();
  await captureScreen(page, 'stack');

  const release = await startDrag(topCard, { x: 126, y: -20 });
  await captureScreen(page, 'stack-dragging');
  await release();
});

test('stack offline', async ({ page, context, openApp }) => {
  await openApp();
  await expect(page.getByTestId('top-card')).toBeVisible();
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Like', exact: true }).tap();
  await expect(page.getByText('1 change pending')).toBeVisible();
  await captureScreen(page, 'stack-offline');
});

const CARD_VARIANTS = {
  'no-photo': {
    photos: [],
    needsRenovation: true,
    underOffer: true,
    isTenanted: true,
    price: 94_000,
    previousPrice: 100_000,
  },
  'rent-unknown': { estRentMonthly: null, surfaceM2: null, energyClass: 'unknown', rooms: null },
  restricted: { estRentMonthly: null, saleRestriction: 'life_annuity', ghgClass: 'G' },
  'long-name': {
    cityName: 'Sainte-Lucie-de-Tallano',
    type: 'land_with_building',
    price: 1_250_000,
    market: null,
  },
};

for (const [name, overrides] of Object.entries(CARD_VARIANTS)) {
  test(`card ${name}`, async ({ page, api, openApp }) => {
    const items = await fetchStackItems(api);
    const json = { ...EMPTY_PAGE, items: [{ ...items[0], ...overrides }], totalCount: 1 };
    await page.route(STACK_URL, (route) => route.fulfill({ json }));
    await openApp();
    await expect(page.getByTestId('top-card')).toBeVisible();
    await captureScreen(page, `stack-card-${name}`);
  });
}

const CARDLESS_STATES = [
  { name: 'empty', title: 'No more properties here', response: { json: EMPTY_PAGE } },
  {
    name: 'no-listings',
    title: 'No listings yet',
    response: { json: { ...EMPTY_PAGE, isCatalogueEmpty: true } },
  },
  { name: 'error', title: 'Couldn’t load properties', response: { status: 503 } },
];

for (const { name, title, response } of CARDLESS_STATES) {
  test(`stack ${name}`, async ({ page, openApp }) => {
    await page.route(STACK_URL, (route) => route.fulfill(response));
    await openApp();
    await expect(page.getByText(title)).toBeVisible();
    await captureScreen(page, `stack-${name}`);
  });
}

test('stack before its first page', async ({ page, context, openApp }) => {
  await page.route(STACK_URL, () => {});
  await openApp();
  await captureScreen(page, 'stack-loading');

  await context.setOffline(true);
  await expect(page.getByText('More properties will load')).toBeVisible();
  await captureScreen(page, 'stack-offline-without-cards');
});

test('unknown link', async ({ page, openApp }) => {
  await openApp('/unknown');
  await expect(page.getByText('This link leads nowhere')).toBeVisible();
  await captureScreen(page, 'not-found');
});
