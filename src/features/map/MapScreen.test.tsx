import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { ApiError } from '@/api';
import { advanceTime, buildProperty, createTestServices, startApp } from '@/testing';
import { pressControl } from '@/testing/interactions';

import { createMapFrameStub } from './testing/mapFrameStub';

const buildProperties = (count) =>
  Array.from({ length: count }, (_, index) => buildProperty({ price: 100_000 + index * 1000 }));

const CACHED_COUNT = 2;

/** The in-memory API sends the whole stack as one page, which would leave nothing uncached. */
function truncateStackPage({ api }) {
  const { getStack } = api;
  jest.spyOn(api, 'getStack').mockImplementation(async (...parameters) => {
    const page = await getStack(...parameters);
    return { ...page, items: page.items.slice(0, CACHED_COUNT) };
  });
}

async function renderMap({ reportsReady, arrange = () => {}, ...options } = {}) {
  const page = createMapFrameStub({ reportsReady });
  const services = createTestServices({ ...options, services: { MapFrame: page.MapFrame } });
  truncateStackPage(services);
  arrange(services);
  await startApp(services);
  await navigateTo('/map');
  return { page, services, getPins: () => page.getLastCommand('setPins').pins };
}

async function navigateTo(path) {
  act(() => router.navigate(path));
  await advanceTime();
}

describe('pins', () => {
  it('colours the likes by market gap', async () => {
    const properties = [
      buildProperty({ price: 150_000 }),
      buildProperty({ price: 175_000 }),
      buildProperty({ price: 200_000 }),
      buildProperty({ price: 90_000, market: null }),
    ];
    const decisions = Object.fromEntries(properties.map(({ id }) => [id, 'like']));
    const { getPins } = await renderMap({
      properties: [...properties, buildProperty()],
      decisions,
    });

    expect(Object.fromEntries(getPins().map(({ label, tone }) => [label, tone]))).toEqual({
      '€150k': 'below',
      '€175k': 'inLine',
      '€200k': 'above',
      '€90k': 'unknown',
    });
  });

  it('shows the whole stack, beyond the cached cards', async () => {
    const { getPins } = await renderMap({ properties: buildProperties(5) });

    expect(getPins()).toHaveLength(5);
  });

  it('drops a card that was decided but not sent', async () => {
    const { services, getPins } = await renderMap({ properties: buildProperties(5) });
    await navigateTo('/');
    act(() => services.setOnline(false));
    await pressControl('Pass');

    await navigateTo('/map');

    expect(getPins()).toHaveLength(4);
  });

  it('sends nothing to the page for a swipe on another tab', async () => {
    const { page } = await renderMap();
    await navigateTo('/');
    const commandCount = page.commands.length;

    await pressControl('Like');

    expect(page.commands).toHaveLength(commandCount);
  });

  it('sends the whole state again to a page that has reloaded', async () => {
    const { page, getPins } = await renderMap({ properties: buildProperties(3) });
    page.commands.length = 0;

    await page.postEvent({ type: 'ready' });

    expect(getPins()).toHaveLength(3);
    expect(page.getLastCommand('setCircle').circle.radiusKm).toBe(20);
    expect(page.getLastCommand('setTheme').theme.scheme).toBe('light');
  });

  it('keeps the cached cards and offers a retry when the request fails', async () => {
    const { getPins } = await renderMap({
      properties: buildProperties(5),
      arrange: ({ api }) =>
        jest.spyOn(api, 'getStackPins').mockRejectedValueOnce(new ApiError('timeout')),
    });
    expect(getPins()).toHaveLength(CACHED_COUNT);

    await pressControl('Try again');

    expect(getPins()).toHaveLength(5);
  });

  it('says what to do when there is no like', async () => {
    await renderMap();

    await pressControl('Likes', 'radio');

    expect(screen.getByText('No likes yet')).toBeOnTheScreen();
  });
});

describe('callout', () => {
  it('fetches a property that is not cached, and opens its Detail', async () => {
    const properties = buildProperties(5);
    const { page } = await renderMap({ properties });

    await page.postEvent({ type: 'pinsSelected', pinIds: [properties[4].id] });
    await advanceTime();
    await pressControl(/€104,000/);

    expect(screen).toHavePathname(`/property/${properties[4].id}`);
  });

  it('closes at a tap on the background', async () => {
    const property = buildProperty();
    const { page } = await renderMap({ properties: [property] });
    await page.postEvent({ type: 'pinsSelected', pinIds: [property.id] });
    expect(screen.getByRole('button', { name: /€150,000/ })).toBeOnTheScreen();

    await page.postEvent({ type: 'pinsSelected', pinIds: [] });

    expect(screen.queryByRole('button', { name: /€150,000/ })).toBeNull();
  });

  it('shows markup in a listing as text, and never sends it to the page', async () => {
    const property = buildProperty({ cityName: '<script>alert(1)</script>' });
    const { page } = await renderMap({ properties: [property] });

    await page.postEvent({ type: 'pinsSelected', pinIds: [property.id] });

    expect(screen.getByText(/<script>alert\(1\)<\/script>/)).toBeOnTheScreen();
    expect(JSON.stringify(page.commands)).not.toContain('alert');
  });
});

describe('list fallback', () => {
  const queryFallback = () => screen.queryByText(/The map couldn’t load/);

  it('shows when the page never reports ready', async () => {
    await renderMap({ reportsReady: false, properties: [buildProperty()] });
    expect(queryFallback()).toBeNull();

    await advanceTime(10_000);

    expect(queryFallback()).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /€150,000/ })).toBeOnTheScreen();
  });

  it('does not show once the page is ready', async () => {
    await renderMap();

    await advanceTime(10_000);

    expect(queryFallback()).toBeNull();
  });

  it('shows when the system terminates the page, until a retry', async () => {
    const { page } = await renderMap();
    await page.terminateProcess();
    expect(queryFallback()).toBeOnTheScreen();

    await pressControl('Try again');

    expect(queryFallback()).toBeNull();
  });
});
