import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime, renderApp, startApp } from '@/testing';

import { buildRankedProperties, fireDrag, readTopCardPrice, swipeCard } from './testing/deck';

// Every visible part of the app renders through `Text`, so its calls show what React rendered.
const textSpy = jest.spyOn(jest.requireActual('@/ui/Text'), 'Text');
const getRenderedTexts = () => textSpy.mock.calls.map(([props]) => props.children);
const getViewCount = () =>
  screen.UNSAFE_root.findAll((node) => typeof node.type === 'string').length;

afterEach(() => textSpy.mockClear());

test('a drag renders nothing', async () => {
  const properties = buildRankedProperties(5);
  await renderApp({ properties });
  textSpy.mockClear();

  await fireDrag(`card-pan-${properties[0].id}`, { translationX: 90 });
  await advanceTime();

  expect(getRenderedTexts()).toEqual([]);
});

test('a decision renders the content of the one new card, the count, and no other screen', async () => {
  const properties = buildRankedProperties(6);
  await renderApp({ properties, initialUrl: '/lists' });
  fireEvent.press(screen.getByRole('tab', { name: 'Discover' }));
  await advanceTime();
  await swipeCard(properties[0], 'right');
  await advanceTime();
  textSpy.mockClear();

  await swipeCard(properties[1], 'right');
  await advanceTime();

  const landmarks = getRenderedTexts().filter((text) =>
    /^(€100,|\d left|Ajaccio$|Discover$|Lists$)/.test(text),
  );
  expect(landmarks.sort()).toEqual(['4 left', '€100,400']);
});

test('500 swipes leave the number of mounted views unchanged', async () => {
  const properties = buildRankedProperties(510);
  await renderApp({ properties });
  await swipeCard(properties[0], 'right');
  await advanceTime();
  const initialViewCount = getViewCount();

  for (const property of properties.slice(1, 501)) {
    await swipeCard(property, 'left');
    await advanceTime(350);
    textSpy.mockClear();
  }

  expect(readTopCardPrice()).toBe(properties[501].price);
  expect(getViewCount()).toBe(initialViewCount);
}, 300_000);

test('after a restart the cached stack shows before any request returns', async () => {
  const properties = buildRankedProperties(3);
  const services = await renderApp({ properties });
  screen.unmount();
  for (const name of Object.keys(services.api)) {
    jest.spyOn(services.api, name).mockReturnValue(new Promise(() => {}));
  }

  await startApp(services);

  expect(readTopCardPrice()).toBe(properties[0].price);
});
