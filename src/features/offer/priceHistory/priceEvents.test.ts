import { summarizePriceHistory } from './priceEvents';
import { buildProperty } from '../../../../dev/in-memory';

const firstSeenAt = '2026-10-01T12:00:00';

function summarizePrices(prices, today = new Date('2026-12-14T08:00:00')) {
  const priceHistory = prices.map((price) => ({ price, observedAt: firstSeenAt }));
  return summarizePriceHistory(
    buildProperty({ price: prices.at(-1), priceHistory, firstSeenAt }),
    today,
  );
}

describe('summarizePriceHistory', () => {
  it.each([
    [[200_000], 'First seen 74 days ago', 'No change'],
    [[200_000, 190_000], '1 cut in 74 days', '−€10,000'],
    [[200_000, 210_000], '1 rise in 74 days', '+€10,000'],
    [[200_000, 190_000, 195_000, 180_000], '2 cuts and 1 rise in 74 days', '−€20,000'],
  ])('summarizes the prices %j', (prices, subtitle, value) => {
    expect(summarizePrices(prices).row).toEqual({ subtitle, value });
  });

  it.each([
    [[200_000, 190_000], '1 cut, 5.0\u00a0% under the first price'],
    [[200_000, 210_000], '1 rise, 5.0\u00a0% over the first price'],
    [[200_000, 190_000, 200_000], '1 cut and 1 rise, back at the first price'],
  ])('compares the last of %j with the first', (prices, expectedCaption) => {
    expect(summarizePrices(prices).sheet.caption).toBe(expectedCaption);
  });

  it('never counts negative days on a device whose clock is behind', () => {
    expect(summarizePrices([200_000], new Date('2026-09-30T12:00:00')).row.subtitle).toBe(
      'First seen today',
    );
  });
});
