import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, buildProperty } from '@/testing';

const TRANSLATIONS = {
  right: { translationX: 200 },
  left: { translationX: -200 },
  down: { translationY: 200 },
};

/** Properties that rank in their order, since each costs more than the one before. */
export function buildRankedProperties(count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildProperty({ price: 100_000 + index * 100 }),
  );
}

/** Drags and releases the gesture with `testId`. It leaves the exit animation running. */
export async function fireDrag(testId: string, drag: object, finalState: number = State.END) {
  const event = { translationX: 0, translationY: 0, velocityX: 0, velocityY: 0, ...drag };
  act(() =>
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.ACTIVE, ...event },
      { state: finalState, ...event },
    ]),
  );
  await advanceTime(1);
}

export function swipeCard(property: { id: string }, direction: keyof typeof TRANSLATIONS) {
  return fireDrag(`card-pan-${property.id}`, TRANSLATIONS[direction]);
}

/** The price that the top card shows, in euros. */
export function readTopCardPrice() {
  const name: string = screen.getByTestId('top-card').props['aria-label'];
  return Number(name.split(' ')[0].replace(/\D/g, ''));
}

export function getCardCount() {
  return screen.queryAllByTestId(/^(top|background)-card$/, { includeHiddenElements: true }).length;
}
