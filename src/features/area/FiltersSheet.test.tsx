import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime, buildProperty, renderApp } from '@/testing';
import { pressControl } from '@/testing/interactions';

const properties = [
  buildProperty({ price: 150_000 }),
  buildProperty({ price: 250_000, type: 'house' }),
  buildProperty({ price: 110_000, underOffer: true }),
  buildProperty({ price: 90_000, needsRenovation: true }),
];

async function openFilters(area = {}) {
  const services = await renderApp({ properties, area });
  await pressControl(/^Filters/);
  return services;
}

async function typeMaxPrice(text) {
  fireEvent.changeText(screen.getByLabelText('Maximum price'), text);
  await advanceTime();
}

describe('FiltersSheet', () => {
  it('counts the results before they are applied', async () => {
    const services = await openFilters();

    await pressControl('House', 'checkbox');

    expect(screen.getByRole('button', { name: 'Apply · 3 results' })).toBeOnTheScreen();
    expect(services.account.area.propertyTypes).toContain('house');
  });

  it('applies the toggles and the maximum price to the stack', async () => {
    await openFilters();
    await pressControl('Hide under offer', 'switch');
    await pressControl('Hide renovation needed', 'switch');
    await typeMaxPrice('200 000');

    await pressControl(/Apply/);

    expect(screen.getByText('1 left')).toBeOnTheScreen();
    expect(screen.getByTestId('top-card')).toHaveAccessibleName(/€150,000/);
  });

  it('asks for a type when none is selected', async () => {
    await openFilters({ propertyTypes: ['house'] });

    await pressControl('House', 'checkbox');

    expect(screen.getByText('Choose at least one property type.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
  });

  it('stays open with an error for a price that is not a number', async () => {
    const services = await openFilters({ maxPrice: 200_000 });
    await typeMaxPrice('cheap');
    expect(screen.queryByText(/not an amount/)).toBeNull();

    await pressControl('Apply');

    expect(screen.getByText(/not an amount/)).toBeOnTheScreen();
    expect(services.account.area.maxPrice).toBe(200_000);
  });

  it('resets every filter and keeps the radius', async () => {
    const services = await openFilters({ radiusKm: 35, maxPrice: 100_000, hideUnderOffer: true });

    await pressControl('Reset');
    await pressControl(/Apply/);

    expect(services.account.area).toMatchObject({
      radiusKm: 35,
      maxPrice: null,
      hideUnderOffer: false,
    });
  });
});
