import { act, fireEvent, screen } from 'expo-router/testing-library';

import { ApiError } from '@/api';
import { createMapFrameStub } from '@/features/map/testing/mapFrameStub';
import { advanceTime, buildProperty, renderApp } from '@/testing';
import { pressControl } from '@/testing/interactions';

const properties = [
  buildProperty(),
  buildProperty({ cityName: 'Afa', lat: 41.98396, lon: 8.79833, price: 90_000 }),
];

async function openArea(options = {}) {
  const services = await renderApp({ properties, ...options });
  await pressControl(/Search area/);
  return services;
}

async function search(text) {
  fireEvent.changeText(screen.getByLabelText('Town or postcode'), text);
  await advanceTime();
}

async function slideTo(radiusKm) {
  fireEvent(screen.getByLabelText('Radius'), 'valueChange', radiusKm);
  await advanceTime();
}

describe('radius', () => {
  it('moves the circle and the count before saving', async () => {
    const page = createMapFrameStub();
    await openArea({ services: { MapFrame: page.MapFrame } });
    expect(screen.getByText('2 properties')).toBeOnTheScreen();

    await slideTo(5);

    expect(page.getLastCommand('setCircle').circle.radiusKm).toBe(5);
    expect(screen.getByText('1 property')).toBeOnTheScreen();
  });

  it('removes a cached card outside the saved radius, even offline', async () => {
    const services = await openArea();
    act(() => services.setOnline(false));
    await slideTo(5);

    await pressControl('Save area');

    expect(screen.getByText('1 left')).toBeOnTheScreen();
    expect(screen.getByTestId('top-card')).toHaveAccessibleName(/€150,000/);
  });

  it('is discarded on closing', async () => {
    const services = await openArea();
    await slideTo(5);

    await pressControl('Close');

    expect(services.account.area.radiusKm).toBe(20);
  });

  it('cannot be stepped below 1 km', async () => {
    await openArea({ area: { radiusKm: 1 } });

    expect(screen.getByRole('button', { name: 'Decrease radius' })).toBeDisabled();
  });
});

describe('town search', () => {
  it('saves the chosen town and keeps the filters', async () => {
    const services = await openArea({ area: { maxPrice: 200_000 } });
    await search('Bastia');
    await pressControl(/Bastia/);

    await pressControl('Save area');

    expect(services.account.area).toMatchObject({ cityCode: '2B033', maxPrice: 200_000 });
  });

  it('searches the cached towns while offline', async () => {
    const services = await openArea();
    act(() => services.setOnline(false));

    await search('st florent');

    expect(screen.getByRole('button', { name: /Saint-Florent/ })).toBeOnTheScreen();
    expect(screen.getByText(/saved on this phone/)).toBeOnTheScreen();
  });

  it('searches the cached towns when the server times out', async () => {
    const services = await openArea();
    jest.spyOn(services.api, 'getCities').mockRejectedValue(new ApiError('timeout'));

    await search('ile rousse');

    expect(screen.getByRole('button', { name: /L'Île-Rousse/ })).toBeOnTheScreen();
  });

  it('says so when no town matches', async () => {
    await openArea();

    await search('Marseille');

    expect(screen.getByText('No town found')).toBeOnTheScreen();
  });

  it('restores the chosen town on cancelling', async () => {
    await openArea();
    await search('Bas');

    await pressControl('Cancel');

    expect(screen.getByLabelText('Town or postcode')).toHaveDisplayValue('Ajaccio');
  });
});
