import type { APIRequestContext, Page } from '@playwright/test';
import { format, subDays } from 'date-fns';

import { API_URL, expect, importListings, importRows, swipe, test } from './support';
import { BASTIA, findApartment, findSamplePath, getField, getSection } from './support/detail';

const MAUSOLEO = '2B156';
const PIOGGIOLA = '2B235';
const VALLICA = '2B339';

/** Before the latest sample sale, so that the period of the other medians does not move. */
const SALE_DATE = format(subDays(new Date(), 200), 'yyyy-MM-dd');

/** Imports apartment sales whose median is €3,500/m². */
function importSales(cityCode: string, saleCount: number) {
  const sales = Array.from({ length: saleCount }, (_, index) => ({
    id_mutation: `${cityCode}-${index}`,
    id_parcelle: `${cityCode}-${index}`,
    date_mutation: SALE_DATE,
    nature_mutation: 'Vente',
    code_commune: cityCode,
    code_type_local: 2,
    surface_reelle_bati: 50,
    valeur_fonciere: 50 * (3500 + 40 * (index - (saleCount - 1) / 2)),
  }));
  return importRows('import-sales', sales);
}

/** Imports an apartment of 50 m², and returns the path of its Detail. */
async function importApartment(api: APIRequestContext, cityCode: string, price: number) {
  await importListings(`detail-${cityCode}`, [
    { externalId: '1', type: 'apartment', cityCode, price, surfaceM2: 50, monthlyRent: 850 },
  ]);
  return `/property/${(await findApartment(api, cityCode)).id}`;
}

async function listItems(api: APIRequestContext, path: string) {
  return (await (await api.get(path)).json()).items;
}

function getCashFlowTile(page: Page) {
  return page.getByRole('group', { name: 'Cash flow /mo' });
}

test('acceptance 6: a €100,000 loan at 3.6 % over 20 years costs €585 a month', async ({
  page,
  api,
  openApp,
}) => {
  const { updatedAt: _updatedAt, ...profile } = await (await api.get('/profile')).json();
  const financing = { downPayment: 20_000, loanRatePct: 3.6, termYears: 20 };
  await api.put('/profile', {
    data: { ...profile, ...financing, insuranceRatePct: 0, notaryFeesPct: 0 },
  });

  await openApp(await importApartment(api, PIOGGIOLA, 120_000));

  const numbers = getSection(page, 'Your numbers');
  await expect(numbers).toContainText('a loan of €100,000');
  await expect(numbers.getByRole('listitem').filter({ hasText: 'Monthly payment' })).toHaveText(
    /€585$/,
  );
});

test('acceptance 7: €3,000/m² against a median of €3,500 is 14 % below market', async ({
  page,
  api,
  openApp,
}) => {
  await importSales(MAUSOLEO, 20);

  await openApp(await importApartment(api, MAUSOLEO, 150_000));

  const market = getSection(page, 'Against the market');
  await expect(market.getByText('−14 % Below market')).toBeVisible();
  await expect(market).toContainText('€3,500/m²');
  await expect(market).toContainText('Based on 20 notarised apartment sales');
});

test('acceptance 8: a median of 3 sales shows "Not enough sales"', async ({
  page,
  api,
  openApp,
}) => {
  await importSales(VALLICA, 3);

  await openApp(await importApartment(api, VALLICA, 150_000));

  const market = getSection(page, 'Against the market');
  await expect(market.getByText('Not enough sales')).toBeVisible();
  await expect(market).toContainText('Only 3 notarised apartment sales');
});

test('a deep link opens a property that is not cached, and Back leads to Discover', async ({
  page,
  api,
  openApp,
}) => {
  await openApp(await findSamplePath(api));
  await expect(getSection(page, 'Against the market')).toContainText('Bastia median');

  await page.getByRole('button', { name: 'Back' }).tap();

  await expect(page.getByTestId('top-card')).toBeVisible();
});

test('a deep link with a malformed id shows "Property not found"', async ({ page, openApp }) => {
  await openApp('/property/not-an-id');

  await expect(page.getByText('Property not found')).toBeVisible();
});

test('a card opens its Detail offline', async ({ page, context, openApp }) => {
  await openApp();
  await expect(page.getByTestId('top-card')).toBeVisible();
  await context.setOffline(true);

  await page.getByTestId('top-card').tap();

  await expect(getCashFlowTile(page)).toContainText('€');
});

test('an edited rent reaches the server and survives a restart', async ({ page, api, openApp }) => {
  await openApp(await findSamplePath(api));

  await getField(page, 'Monthly rent').fill('1 234 €');
  await expect.poll(() => listItems(api, '/scenarios')).toMatchObject([{ monthlyRent: 1234 }]);
  await page.reload();

  await expect(getField(page, 'Monthly rent')).toHaveValue('1,234');
});

test('"Rent unknown" leads to the rent field', async ({ page, api, openApp }) => {
  const property = await findApartment(api, BASTIA);
  await page.route(`${API_URL}/properties/${property.id}`, (route) =>
    route.fulfill({ json: { ...property, estRentMonthly: null } }),
  );
  await openApp(`/property/${property.id}`);

  await page.getByRole('button', { name: 'Rent unknown' }).tap();
  await page.keyboard.type('850');

  await expect(getField(page, 'Monthly rent')).toBeInViewport();
  await expect(getCashFlowTile(page)).toContainText('€');
});

test('a note typed offline reaches the server on reconnection', async ({
  page,
  context,
  api,
  openApp,
}) => {
  await openApp(await findSamplePath(api));
  await expect(getField(page, 'Private note')).toBeVisible();
  await context.setOffline(true);

  await getField(page, 'Private note').pressSequentially('Toiture refaite à l’été');
  await context.setOffline(false);

  await expect
    .poll(() => listItems(api, '/notes'))
    .toMatchObject([{ text: 'Toiture refaite à l’été' }]);
});

test('a drag along the equity chart reads out the year under the finger', async ({
  page,
  api,
  openApp,
}) => {
  await openApp(await findSamplePath(api));
  const equity = getSection(page, 'Projected equity');
  await expect(equity).toContainText('in 10 years');

  await swipe(equity.getByRole('img', { name: /^Equity goes from/ }), 'left');

  await expect(equity).toContainText(/€[\d,]+ today/);
});
