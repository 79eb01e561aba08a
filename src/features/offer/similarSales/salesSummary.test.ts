import { describeSaleContext, summarizeSales } from './salesSummary';
import { buildProperty } from '../../../../dev/in-memory';
import { buildSales } from '../testing/sales';

const fiveSales = buildSales([0, 0.2, 0.4, 0.9, 1.3]);

describe('summarizeSales', () => {
  it.each([
    [150_000, 150_000, 'This property is 25\u00a0% lower, at €3,000/m²'],
    [220_000, 220_000, 'This property is 10\u00a0% higher, at €4,400/m²'],
    [200_500, 200_500, 'This property is level, at €4,010/m²'],
    [220_000, 180_000, 'Your offer is 10\u00a0% lower, at €3,600/m²'],
  ])(
    'compares an asking price of %i, offered %i, with the median',
    (price, offer, expectedCaption) => {
      expect(summarizeSales(fiveSales, buildProperty({ price }), offer).sheet.caption).toBe(
        expectedCaption,
      );
    },
  );

  it('does not present a restricted sale as a bargain', () => {
    const property = buildProperty({ saleRestriction: 'life_annuity' });

    expect(summarizeSales(fiveSales, property, 150_000).sheet.caption).toBe(
      'This price cannot be compared with it',
    );
  });

  it.each([
    [[0, 0.2, 0.4, 0.9, 1.3], '5 sales within 1.3\u00a0km'],
    [[0, 0, 0, 0, 0], '5 sales within 100\u00a0m'],
    [[0.1, 0.2, null, null, null], '5 sales nearby'],
    [[null, null, null, null, null], '5 sales in Ajaccio'],
  ])('describes distances %j as %p', (distancesKm, expectedSubtitle) => {
    expect(summarizeSales(buildSales(distancesKm), buildProperty(), 150_000).row.subtitle).toBe(
      expectedSubtitle,
    );
  });

  it.each([
    [{}, [0.1, 0.2], 'A median needs 5 sales, and we found 2'],
    [{}, [], 'A median needs 5 sales, and we found none'],
    [{ surfaceM2: null }, [], 'The listing gives no surface to match sales with'],
    [{ type: 'building' }, [], 'Sales of this type are not published'],
  ])(
    'explains a missing median for %j with distances %j',
    (overrides, distancesKm, expectedCaption) => {
      const { sheet } = summarizeSales(buildSales(distancesKm), buildProperty(overrides), 150_000);

      expect(sheet.caption).toBe(expectedCaption);
    },
  );
});

describe('describeSaleContext', () => {
  it.each([
    [0, 'June 2026 · under 100\u00a0m away'],
    [null, 'June 2026 · Ajaccio'],
  ])('describes a distance of %p as %p', (distanceKm, expectedText) => {
    expect(describeSaleContext(buildSales([distanceKm]).items[0], buildProperty())).toBe(
      expectedText,
    );
  });
});
