import type { Locator } from '@playwright/test';

const STEP_COUNT = 8;
/** A finger lifted in motion starts a fling, and Chromium spends the next tap on stopping it. */
const REST_TIME_MS = 150;

/** Presses the centre of `target` and moves the finger. The returned function lifts it. */
export async function startDrag(target: Locator, offset: { x: number; y: number }) {
  // A trial tap waits until the target is visible, at rest and not covered.
  await target.tap({ trial: true });
  const box = (await target.boundingBox())!;
  const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const session = await target.page().context().newCDPSession(target.page());

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    const fraction = step / STEP_COUNT;
    const point = { x: start.x + offset.x * fraction, y: start.y + offset.y * fraction };
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  return async () => {
    await target.page().waitForTimeout(REST_TIME_MS);
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  };
}

const SWIPE_OFFSETS = {
  right: { x: 180, y: 0 },
  left: { x: -180, y: 0 },
  down: { x: 0, y: 200 },
};

export async function swipe(target: Locator, direction: keyof typeof SWIPE_OFFSETS) {
  const release = await startDrag(target, SWIPE_OFFSETS[direction]);
  await release();
}
