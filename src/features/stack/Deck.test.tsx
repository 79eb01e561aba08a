import { act, fireEvent, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, buildProperty, renderApp } from '@/testing';

import {
  buildRankedProperties,
  fireDrag,
  getCardCount,
  readTopCardPrice,
  swipeCard,
} from './testing/deck';

async function renderDeck(cardCount = 5) {
  const properties = buildRankedProperties(cardCount);
  const services = await renderApp({ properties });
  async function readStoredValues() {
    await advanceTime(2000);
    return properties.map(({ id }) => services.account.decisions.get(id)?.value).filter(Boolean);
  }
  return { properties, services, readStoredValues };
}

const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

describe('deciding', () => {
  test.each([
    ['right', 'like'],
    ['left', 'pass'],
  ])('a swipe %s stores a %s', async (direction, expectedValue) => {
    const { properties, readStoredValues } = await renderDeck();
    await swipeCard(properties[0], direction);
    expect(await readStoredValues()).toEqual([expectedValue]);
  });

  test.each([
    ['Like', 'like'],
    ['Pass', 'pass'],
  ])('the %s button stores a %s', async (name, expectedValue) => {
    const { readStoredValues } = await renderDeck();
    pressButton(name);
    expect(await readStoredValues()).toEqual([expectedValue]);
  });

  test('a screen reader action decides the top card', async () => {
    const { readStoredValues } = await renderDeck();
    fireEvent(screen.getByTestId('top-card'), 'accessibilityAction', {
      nativeEvent: { actionName: 'pass' },
    });
    expect(await readStoredValues()).toEqual(['pass']);
  });

  test('the next card is on top while the decided one still exits', async () => {
    const { properties } = await renderDeck();
    await swipeCard(properties[0], 'right');
    expect(readTopCardPrice()).toBe(properties[1].price);
    expect(getCardCount()).toBe(4);
  });

  test('ten rapid swipes give ten decisions', async () => {
    const { properties, readStoredValues } = await renderDeck(12);
    for (const property of properties.slice(0, 10)) await swipeCard(property, 'right');
    expect(await readStoredValues()).toEqual(Array(10).fill('like'));
  });

  test('a second swipe on an exiting card is ignored', async () => {
    const { properties, readStoredValues } = await renderDeck();
    await swipeCard(properties[0], 'right');
    await swipeCard(properties[0], 'left');
    expect(await readStoredValues()).toEqual(['like']);
  });

  test('a drag that the system cancels decides nothing', async () => {
    const { properties, readStoredValues } = await renderDeck();
    await fireDrag(`card-pan-${properties[0].id}`, { translationX: 200 }, State.CANCELLED);
    expect(await readStoredValues()).toEqual([]);
  });

  test('a tap opens Detail without deciding', async () => {
    const { properties, readStoredValues } = await renderDeck();
    act(() => fireGestureHandler(getByGestureTestId(`card-tap-${properties[0].id}`)));
    expect(await readStoredValues()).toEqual([]);
    expect(screen).toHavePathname(`/property/${properties[0].id}`);
  });

  test('a page with a better property leaves the top card in position', async () => {
    const { properties, services } = await renderDeck();
    services.database.properties.push(buildProperty({ price: 60_000 }));
    act(() => services.emitEvent({ type: 'changed', resource: 'catalogue' }));
    await advanceTime(60_000);
    expect(screen.getByText('6 left')).toBeOnTheScreen();
    expect(readTopCardPrice()).toBe(properties[0].price);
  });
});

describe('undo', () => {
  test('a swipe down restores one card only', async () => {
    const { properties } = await renderDeck();
    await swipeCard(properties[0], 'left');
    await swipeCard(properties[1], 'right');
    await advanceTime();
    await swipeCard(properties[2], 'down');
    expect(readTopCardPrice()).toBe(properties[1].price);
  });

  test('a card restored during its exit can be swiped again', async () => {
    const { properties, readStoredValues } = await renderDeck();
    await swipeCard(properties[0], 'right');
    pressButton('Undo');
    await advanceTime();
    await swipeCard(properties[0], 'left');
    expect(await readStoredValues()).toEqual(['pass']);
  });

  test('a swipe down on the empty state restores the last card', async () => {
    const { properties } = await renderDeck(1);
    await swipeCard(properties[0], 'left');
    await advanceTime();
    await fireDrag('placeholder-pan', { translationY: 200 });
    expect(readTopCardPrice()).toBe(properties[0].price);
  });

  test('an empty history shows a toast', async () => {
    const { properties } = await renderDeck();
    await swipeCard(properties[0], 'down');
    expect(screen.getByText('Nothing to undo')).toBeOnTheScreen();
  });

  test('a 21st undo restores nothing', async () => {
    const { properties } = await renderDeck(22);
    for (let step = 0; step < 21; step += 1) pressButton('Like');
    for (let step = 0; step < 21; step += 1) pressButton('Undo');
    expect(readTopCardPrice()).toBe(properties[1].price);
  });
});
