import { act, fireEvent } from '@testing-library/react-native';

import { ApiError } from '@/api';
import { advanceTime } from '@/testing';

import { getToolButton, openTool, renderOfferTools } from '../testing/renderOfferTools';
import { buildSales } from '../testing/sales';

const TITLE = 'Similar sales';

const comparableSales = buildSales([0.1, 0.2, 0.3, 0.4, 0.5]);

describe('similar sales', () => {
  it('shows the median and the sample in its row', async () => {
    await renderOfferTools({ comparableSales });

    expect(getToolButton(TITLE)).toHaveTextContent(/5 sales within 500 m.*€4,000\/m²/);
  });

  it('lists each sale with its price, surface, rooms, month and distance', async () => {
    await renderOfferTools({ comparableSales });
    const sheet = await openTool(TITLE);

    expect(sheet.getAllByText('€180,000 · 45 m² · 2 rooms')).toHaveLength(5);
    expect(sheet.getByText('June 2026 · 200 m away')).toBeOnTheScreen();
  });

  it('lists the sales that are too few for a median', async () => {
    await renderOfferTools({ comparableSales: buildSales([0.1, 0.2]) });
    const sheet = await openTool(TITLE);

    expect(sheet.getByText('Not enough sales')).toBeOnTheScreen();
    expect(sheet.getAllByText('€4,000/m²')).toHaveLength(2);
  });

  it('shows a skeleton while loading', async () => {
    await renderOfferTools({
      arrange: ({ api }) =>
        jest.spyOn(api, 'getComparableSales').mockReturnValue(new Promise(() => {})),
    });
    const sheet = await openTool(TITLE);

    expect(sheet.getByRole('progressbar', { name: 'Loading similar sales' })).toBeOnTheScreen();
  });

  it('loads on retry after a timeout', async () => {
    await renderOfferTools({
      comparableSales,
      arrange: ({ api }) =>
        jest.spyOn(api, 'getComparableSales').mockRejectedValueOnce(new ApiError('timeout')),
    });
    const sheet = await openTool(TITLE);

    fireEvent.press(sheet.getByRole('button', { name: 'Try again' }));
    await advanceTime();

    expect(sheet.getByText('Median of 5 sales within 500 m')).toBeOnTheScreen();
  });

  it('keeps loaded sales offline', async () => {
    const { services } = await renderOfferTools({ comparableSales });

    act(() => services.setOnline(false));

    expect(getToolButton(TITLE)).toHaveTextContent(/€4,000\/m²/);
  });

  it('says that sales not yet loaded need a connection', async () => {
    const { services } = await renderOfferTools({
      arrange: ({ api }) =>
        jest.spyOn(api, 'getComparableSales').mockRejectedValue(new ApiError('network')),
    });

    act(() => services.setOnline(false));

    expect(getToolButton(TITLE)).toHaveTextContent(/Needs a connection/);
  });
});
