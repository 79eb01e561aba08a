import type { Page, Route } from '@playwright/test';

import type { Property } from '../../src/api';
import { API_URL, captureScreen, expect, test as base } from '../support';
import { BASTIA, findApartment, getField, getSection } from '../support/detail';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const HEADER_CLEARANCE = 110;

const test = base.extend<{ openDetail: (overrides: Partial<Property>) => Promise<void> }>({
  /** Opens a sample property whose response is altered by `overrides`. */
  openDetail: async ({ page, api, openApp }, use) => {
    const property = await findApartment(api, BASTIA);
    await openApp();
    await use(async (overrides) => {
      await page.route(`${API_URL}/properties/${property.id}`, (route) =>
        route.fulfill({ json: { ...property, ...overrides } }),
      );
      await page.goto(`/property/${property.id}`);
      await expect(getSection(page, 'The property')).toBeVisible();
    });
  },
});

async function captureSection(page: Page, title: string | RegExp, name: string) {
  await getSection(page, title).evaluate((section, clearance) => {
    section.style.scrollMarginTop = `${clearance}px`;
    section.scrollIntoView();
  }, HEADER_CLEARANCE);
  await captureScreen(page, name);
}

const UNKNOWN_RENT = { estRentMonthly: null, estimatedFields: [] };

test('every section', async ({ page, openDetail }) => {
  await openDetail({ energyClass: 'F', needsRenovation: true, rentalMode: 'unfurnished' });
  await captureScreen(page, 'detail-top');
  await captureSection(page, 'Against the market', 'detail-market');
  await captureSection(page, 'Returns', 'detail-returns');
  await captureSection(page, 'Before you offer', 'detail-tools');
  await captureSection(page, 'Sources', 'detail-sources');
});

test('photos and sheets', async ({ page, openDetail }) => {
  await openDetail({});
  await page.getByRole('button', { name: /^Photo 1 of/ }).tap();
  await captureScreen(page, 'detail-photos');
  await page.getByRole('button', { name: 'Close photos' }).tap();
  await page.getByRole('button', { name: 'Explain: Returns' }).tap();
  await captureScreen(page, 'detail-definitions');
  await page.getByRole('button', { name: 'Close', exact: true }).tap();
  await page.getByRole('button', { name: 'Equity by year' }).tap();
  await captureScreen(page, 'detail-equity-table');
});

test('edited figures', async ({ page, openDetail }) => {
  await openDetail({
    isTenanted: true,
    underOffer: true,
    previousPrice: 1_400_000,
    price: 1_250_000,
  });
  await page.getByRole('button', { name: 'Like', exact: true }).tap();
  await getField(page, 'Price offered').fill('1 195 000');
  await getField(page, 'Monthly rent').fill('-850');
  await captureSection(page, 'Your numbers', 'detail-invalid-figure');
  await page.getByRole('button', { name: /^Photo 1 of/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'detail-your-figures');
});

test('gone, without a photo', async ({ page, openDetail }) => {
  await openDetail({ status: 'gone', photos: [] });
  await page.getByRole('button', { name: 'Pass', exact: true }).tap();
  await captureScreen(page, 'detail-gone');
});

test('rent unknown, not enough sales', async ({ page, openDetail }) => {
  const market = {
    medianPriceM2: 3100,
    sampleCount: 3,
    periodFrom: '2021-07-01',
    periodTo: '2026-06-30',
  };
  await openDetail({ ...UNKNOWN_RENT, market });
  await captureScreen(page, 'detail-rent-unknown');
  await captureSection(page, 'Against the market', 'detail-not-enough-sales');
  await captureSection(page, 'Returns', 'detail-no-score');
});

test('no surface', async ({ page, openDetail }) => {
  await openDetail({ ...UNKNOWN_RENT, surfaceM2: null, monthlyCharges: null, propertyTax: null });
  await captureSection(page, 'Against the market', 'detail-no-surface');
});

test('restricted sale', async ({ page, openDetail }) => {
  await openDetail({ ...UNKNOWN_RENT, saleRestriction: 'life_annuity' });
  await captureScreen(page, 'detail-restricted');
});

test('IRR n/a', async ({ page, api, openDetail }) => {
  const { updatedAt: _updatedAt, ...profile } = await (await api.get('/profile')).json();
  await api.put('/profile', { data: { ...profile, downPayment: 0, holdYears: 1 } });
  await openDetail({ price: 150_000, estRentMonthly: 850 });
  await expect(page.getByRole('group', { name: 'IRR, 1 year: n/a' })).toBeVisible();
  await captureSection(page, 'Returns', 'detail-no-irr');
});

test('loading, failure, offline and not found', async ({ page, context, openApp }) => {
  const pendingRoute = new Promise<Route>((resolve) => {
    void page.route(`${API_URL}/properties/${UNKNOWN_ID}`, resolve, { times: 1 });
  });
  await openApp(`/property/${UNKNOWN_ID}`);
  await expect(page.getByRole('progressbar', { name: 'Loading property' })).toBeVisible();
  await captureScreen(page, 'detail-loading');

  await (await pendingRoute).fulfill({ status: 503 });
  await expect(page.getByText('Couldn’t load this property')).toBeVisible();
  await captureScreen(page, 'detail-error');

  await context.setOffline(true);
  await expect(page.getByText('It will open when you reconnect')).toBeVisible();
  await captureScreen(page, 'detail-offline');

  await context.setOffline(false);
  await expect(page.getByText('Property not found')).toBeVisible();
  await captureScreen(page, 'detail-not-found');
});
