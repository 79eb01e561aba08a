import { act, fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime, buildProperty, renderApp } from '@/testing';

const apartment = buildProperty();
const house = buildProperty({ type: 'house', cityName: 'Alata', price: 140_000 });

function renderCompare(properties, options = {}) {
  return renderApp({
    properties,
    decisions: Object.fromEntries(properties.map(({ id }) => [id, 'like'])),
    initialUrl: `/compare?ids=${properties.map(({ id }) => id)}`,
    ...options,
  });
}

describe('Compare', () => {
  it('tells a screen reader the best value of a row and its property', async () => {
    await renderCompare([apartment, house]);

    expect(
      screen.getByRole('cell', { name: 'Price €140,000, best, House · 50 m² · Alata' }),
    ).toBeOnTheScreen();
  });

  it('marks a column that uses the user’s own figures', async () => {
    await renderCompare([apartment, house], {
      scenarios: { [apartment.id]: { priceOffered: 120_000 } },
    });

    expect(screen.getByRole('button', { name: /Ajaccio, Your figures$/ })).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Price offered €120,000/)).toBeOnTheScreen();
  });

  it('marks a property that is no longer for sale', async () => {
    await renderCompare([apartment, buildProperty({ status: 'gone' })]);

    expect(screen.getByText('Sold or withdrawn')).toBeOnTheScreen();
  });

  it('explains missing figures', async () => {
    await renderCompare([apartment, buildProperty({ estRentMonthly: null })]);

    expect(screen.getByText(/^n\/a: not known/)).toBeOnTheScreen();
  });

  it('keeps the table offline', async () => {
    const services = await renderCompare([apartment, house]);

    act(() => services.setOnline(false));

    expect(screen.getByText('€140,000')).toBeOnTheScreen();
  });

  it('opens a property from its column', async () => {
    await renderCompare([apartment, house]);

    fireEvent.press(screen.getByRole('button', { name: /Alata$/ }));
    await advanceTime();

    expect(screen).toHavePathname(`/property/${house.id}`);
  });

  it('leads to Likes from a link with fewer than two known properties', async () => {
    await renderCompare([apartment], { initialUrl: `/compare?ids=${apartment.id},unknown` });

    fireEvent.press(screen.getByRole('button', { name: 'Go to Likes' }));
    await advanceTime();

    expect(screen).toHavePathname('/lists');
  });
});
