import { openTool, renderOfferTools } from '../testing/renderOfferTools';

describe('price history', () => {
  it('lists each price with its change, newest first', async () => {
    const priceHistory = [
      { price: 160_000, observedAt: '2026-10-29T12:00:00Z' },
      { price: 168_000, observedAt: '2026-11-15T12:00:00Z' },
      { price: 150_000, observedAt: '2026-12-20T12:00:00Z' },
    ];
    await renderOfferTools({ overrides: { priceHistory } });
    const sheet = await openTool('Price history');

    const texts = sheet.getAllByText(/^Price (cut|rise)|^First seen|2026$/);

    expect(texts.map((text) => text.props.children)).toEqual([
      ...['Price cut of 10.7\u00a0%', '20 December 2026'],
      ...['Price rise of 5.0\u00a0%', '15 November 2026'],
      ...['First seen', '29 October 2026'],
    ]);
  });

  it('says that a single price has not changed', async () => {
    await renderOfferTools();
    const sheet = await openTool('Price history');

    expect(sheet.getByText('No change')).toBeOnTheScreen();
  });
});
