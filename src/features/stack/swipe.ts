export type SwipeDecision = 'like' | 'pass';
type SwipeOutcome = SwipeDecision | 'undo' | 'cancel';

interface Drag {
  translationX: number;
  translationY: number;
  velocityX: number;
  velocityY: number;
}

/** Travel, in points, at which a released card is decided. */
export const SWIPE_THRESHOLD = 116;

/** A shorter drag is a slip of the thumb, however fast it is. */
const MINIMUM_TRAVEL = 24;

/** A fling counts as if it went on at its release velocity for this long. */
const PROJECTION_SECONDS = 0.15;

/** Follows the dominant axis of the drag, at the position that its velocity projects. */
export function resolveSwipe(drag: Drag): SwipeOutcome {
  'worklet';
  const isHorizontal = Math.abs(drag.translationX) >= Math.abs(drag.translationY);
  const travel = isHorizontal ? drag.translationX : drag.translationY;
  const velocity = isHorizontal ? drag.velocityX : drag.velocityY;
  // Measured in the drag's direction, so a flick back towards the centre cancels.
  const projectedTravel = (travel + velocity * PROJECTION_SECONDS) * Math.sign(travel);

  if (Math.abs(travel) < MINIMUM_TRAVEL || projectedTravel < SWIPE_THRESHOLD) {
    return 'cancel';
  }
  if (isHorizontal) {
    return travel > 0 ? 'like' : 'pass';
  }
  return travel > 0 ? 'undo' : 'cancel';
}

/** From −1 at the pass threshold to 1 at the like threshold. */
export function getSwipeProgress(translationX: number): number {
  'worklet';
  return Math.max(-1, Math.min(1, translationX / SWIPE_THRESHOLD));
}
