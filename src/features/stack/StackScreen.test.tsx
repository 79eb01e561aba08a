import { act, fireEvent, screen } from 'expo-router/testing-library';

import { ApiError } from '@/api';
import { advanceTime, buildProperty, createTestServices, renderApp, startApp } from '@/testing';

const renderCard = (overrides) => renderApp({ properties: [buildProperty(overrides)] });
const HIDDEN = { includeHiddenElements: true };

describe('the card', () => {
  test('reads out its price, score and figures', async () => {
    await renderCard({});
    expect(screen.getByTestId('top-card')).toHaveAccessibleName(
      /^€150,000, Apartment · 50\sm² · Ajaccio, score 50, cash flow −€318 a month, gross yield 6.3\s%$/,
    );
  });

  test('shows all nine indicators', async () => {
    await renderCard({ underOffer: true, needsRenovation: true, rentalMode: 'furnished' });
    const labels = [
      'Under offer',
      'Furnished',
      '1975–2000',
      '2 rooms',
      '1 bedroom',
      'To renovate',
      '−14 % Below market',
    ];
    for (const label of labels) expect(screen.getByText(label)).toBeOnTheScreen();
    expect(screen.getByLabelText('Energy class C')).toBeOnTheScreen();
    expect(screen.getByLabelText('Greenhouse gas class B')).toBeOnTheScreen();
  });

  test.each([
    ['Rent unknown', { estRentMonthly: null }],
    ['Life annuity', { estRentMonthly: null, saleRestriction: 'life_annuity' }],
    ['Not enough sales', { market: null }],
    ['Price cut −6 %', { previousPrice: 160_000 }],
    ['No photo', { photos: [] }],
  ])('says "%s" for %j', async (expectedText, overrides) => {
    await renderCard(overrides);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('hides the price per m² and the gap without a surface', async () => {
    await renderCard({ surfaceM2: null });
    expect(screen.queryByText(/\/m²|market|Not enough sales/)).toBeNull();
  });
});

describe('without a card', () => {
  async function renderExhaustedStack() {
    const property = buildProperty();
    await renderApp({ properties: [property], decisions: { [property.id]: 'pass' } });
  }

  test('"Widen radius" opens Area', async () => {
    await renderExhaustedStack();
    fireEvent.press(screen.getByRole('button', { name: 'Widen radius' }));
    await advanceTime();
    expect(screen).toHavePathname('/area');
  });

  test('only Undo stays enabled', async () => {
    await renderExhaustedStack();
    expect(screen.getByRole('button', { name: 'Like' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Pass' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeEnabled();
  });

  test('a server without listings does not offer a wider radius', async () => {
    await renderApp({ properties: [] });
    expect(screen.getByText('No listings yet')).toBeOnTheScreen();
    expect(screen.queryByText('Widen radius')).toBeNull();
  });

  test('a pending first page shows the skeleton', async () => {
    const services = createTestServices();
    jest.spyOn(services.api, 'getStack').mockReturnValue(new Promise(() => {}));
    await startApp(services);
    expect(screen.getByLabelText('Loading properties')).toBeOnTheScreen();
  });

  test('"Try again" loads the stack after a timeout', async () => {
    const services = createTestServices();
    const getStack = jest
      .spyOn(services.api, 'getStack')
      .mockRejectedValue(new ApiError('timeout'));
    await startApp(services);
    getStack.mockRestore();
    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    await advanceTime(10);
    expect(screen.getByTestId('top-card')).toBeOnTheScreen();
  });

  test('offline, it says when more will load', async () => {
    await renderApp({ isOnline: false });
    expect(screen.getByText(/More properties will load when you reconnect/)).toBeOnTheScreen();
  });
});

test('the gesture hint disappears at the first decision', async () => {
  await renderApp();
  expect(screen.getByText('Swipe', HIDDEN)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Like' }));
  expect(screen.queryByText('Swipe', HIDDEN)).toBeNull();
});

test('the filter button counts the active filters', async () => {
  await renderApp({ area: { hideUnderOffer: true, maxPrice: 300_000 } });
  expect(screen.getByRole('button', { name: 'Filters, 2 on' })).toBeOnTheScreen();
});

test('offline, the strip counts the pending decisions', async () => {
  const services = await renderApp();
  act(() => services.setOnline(false));
  fireEvent.press(screen.getByRole('button', { name: 'Like' }));
  expect(screen.getByText('You are offline · 1 change pending')).toBeOnTheScreen();
});
