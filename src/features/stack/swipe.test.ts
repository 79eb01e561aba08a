import { resolveSwipe } from './swipe';

const AT_REST = { translationX: 0, translationY: 0, velocityX: 0, velocityY: 0 };

test.each([
  ['a long drag right', { translationX: 130 }, 'like'],
  ['a long drag left', { translationX: -130 }, 'pass'],
  ['a long drag down', { translationY: 130 }, 'undo'],
  ['a long drag up', { translationY: -300 }, 'cancel'],
  ['a short, slow drag', { translationX: 80 }, 'cancel'],
  ['a short fling', { translationX: 50, velocityX: 900 }, 'like'],
  ['a fast twitch', { translationX: 12, velocityX: 3000 }, 'cancel'],
  ['a long drag flung back', { translationX: 150, velocityX: -2500 }, 'cancel'],
  ['a diagonal drag that is mostly sideways', { translationX: 160, translationY: 140 }, 'like'],
  ['a diagonal drag that is mostly down', { translationX: 140, translationY: 160 }, 'undo'],
])('%s %j resolves to %s', (_description, drag, expectedOutcome) => {
  expect(resolveSwipe({ ...AT_REST, ...drag })).toBe(expectedOutcome);
});
