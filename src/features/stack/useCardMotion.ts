import { useCallback, useEffect, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withSpring, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Property } from '@/api';
import { openDetail } from '@/features/listing';
import { durations, springs } from '@/theme';
import { playHaptic } from '@/ui';

import { getSwipeProgress, resolveSwipe, type SwipeDecision } from './swipe';

const DRAG_ACTIVATION_DISTANCE = 10;
const EXIT_DISTANCE_IN_WIDTHS = 1.5;
/** The card follows vertical movement only in part, which keeps it clear of the buttons. */
const VERTICAL_FOLLOW_RATIO = 0.45;

export interface CardMotionOptions {
  property: Property;
  isTop: boolean;
  /** Set from the decision until the card has left the screen. */
  exit: SwipeDecision | undefined;
  /** The side from which a card restored by undo enters. Read on mount only. */
  entry: SwipeDecision | undefined;
  /** The top card's progress, which the next card and the buttons follow. */
  deckProgress: SharedValue<number>;
  onDecide: (property: Property, decision: SwipeDecision) => void;
  onUndo: () => void;
  onExited: (propertyId: string) => void;
}

/** One card's position and gestures. They run on the UI thread, so a drag renders nothing. */
export function useCardMotion(options: CardMotionOptions) {
  const { property, isTop, exit, entry, deckProgress, onDecide, onUndo, onExited } = options;
  const propertyId = property.id;
  const exitDistance = useWindowDimensions().width * EXIT_DISTANCE_IN_WIDTHS;
  const translateX = useSharedValue(entry ? (entry === 'like' ? 1 : -1) * exitDistance : 0);
  const translateY = useSharedValue(0);
  // Set at release, before React knows of the decision, so that a card is decided only once.
  const isExiting = useSharedValue(false);

  const startExit = useCallback(
    (decision: SwipeDecision) => {
      'worklet';
      isExiting.set(true);
      const targetX = decision === 'like' ? exitDistance : -exitDistance;
      translateX.set(
        withTiming(targetX, { duration: durations.slow }, (isFinished) => {
          if (isFinished) scheduleOnRN(onExited, propertyId);
        }),
      );
    },
    [exitDistance, isExiting, onExited, propertyId, translateX],
  );

  const returnToCenter = useCallback(() => {
    'worklet';
    isExiting.set(false);
    translateX.set(withSpring(0, springs.fling));
    translateY.set(withSpring(0, springs.fling));
  }, [isExiting, translateX, translateY]);

  useEffect(() => {
    if (exit === undefined) {
      returnToCenter();
    } else if (!isExiting.get()) {
      startExit(exit);
    }
  }, [exit, isExiting, returnToCenter, startExit]);

  // A worklet would copy the whole property to the UI thread; this closure keeps it here.
  const decide = useCallback(
    (decision: SwipeDecision) => onDecide(property, decision),
    [onDecide, property],
  );

  const gesture = useMemo(() => {
    const pan = Gesture.Pan()
      .withTestId(`card-pan-${propertyId}`)
      .enabled(isTop)
      .minDistance(DRAG_ACTIVATION_DISTANCE)
      .maxPointers(1)
      .onUpdate((drag) => {
        if (isExiting.get()) return;
        const progress = getSwipeProgress(drag.translationX);
        if (Math.abs(progress) === 1 && progress !== deckProgress.get()) {
          scheduleOnRN(playHaptic, 'light');
        }
        deckProgress.set(progress);
        translateX.set(drag.translationX);
        translateY.set(drag.translationY * VERTICAL_FOLLOW_RATIO);
      })
      .onEnd((drag, isSuccessful) => {
        if (isExiting.get()) return;
        const outcome = isSuccessful ? resolveSwipe(drag) : 'cancel';
        if (outcome === 'like' || outcome === 'pass') {
          startExit(outcome);
          scheduleOnRN(decide, outcome);
          return;
        }
        returnToCenter();
        deckProgress.set(0);
        if (outcome === 'undo') scheduleOnRN(onUndo);
      });

    const tap = Gesture.Tap()
      .withTestId(`card-tap-${propertyId}`)
      .enabled(isTop)
      .maxDistance(DRAG_ACTIVATION_DISTANCE)
      .onEnd((_event, isSuccessful) => {
        if (isSuccessful && !isExiting.get()) scheduleOnRN(openDetail, propertyId);
      });

    return Gesture.Race(pan, tap);
  }, [
    decide,
    deckProgress,
    isExiting,
    isTop,
    onUndo,
    propertyId,
    returnToCenter,
    startExit,
    translateX,
    translateY,
  ]);

  return { gesture, translateX, translateY };
}
