import { memo } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { describeForScreenReader, openDetail } from '@/features/listing';
import { selectAskingMetrics, useAppSelector } from '@/store';
import { durations } from '@/theme';

import { CardFace } from './CardFace';
import { SWIPE_THRESHOLD } from './swipe';
import { SwipeStamps } from './SwipeStamps';
import { type CardMotionOptions, useCardMotion } from './useCardMotion';

const DEGREES_AT_THRESHOLD = 8;
/** A waiting card is this much smaller, and shows this many points under the top card. */
const WAITING_SHRINK = 0.08;
const WAITING_OFFSET = 9;

const ACCESSIBILITY_ACTIONS = [
  { name: 'activate', label: 'Open details' },
  { name: 'like', label: 'Like' },
  { name: 'pass', label: 'Pass' },
  { name: 'undo', label: 'Undo last decision' },
];

interface SwipeCardProps extends Omit<CardMotionOptions, 'isTop'> {
  /** 0 for the top card and for an exiting one. */
  depth: number;
}

export const SwipeCard = memo(function SwipeCard({ depth, ...options }: SwipeCardProps) {
  const { property, exit, deckProgress, onDecide, onUndo } = options;
  const isTop = depth === 0 && exit === undefined;
  const metrics = useAppSelector((state) => selectAskingMetrics(state, property));
  const { gesture, translateX, translateY } = useCardMotion({ ...options, isTop });

  // 1 while the card waits, falling to 0 as the card above it is dragged away.
  const waitingRatio = useDerivedValue(() => {
    const ratio = Math.max(0, Math.min(1, depth - Math.abs(deckProgress.get())));
    return withTiming(ratio, { duration: durations.fast });
  });
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: translateX.get() },
      { translateY: translateY.get() + waitingRatio.get() * WAITING_OFFSET },
      { rotate: `${(translateX.get() / SWIPE_THRESHOLD) * DEGREES_AT_THRESHOLD}deg` },
      { scale: 1 - waitingRatio.get() * WAITING_SHRINK },
    ],
  }));

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    if (actionName === 'like' || actionName === 'pass') onDecide(property, actionName);
    else if (actionName === 'undo') onUndo();
    else openDetail(property.id);
  }

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        testID={isTop ? 'top-card' : 'background-card'}
        accessible={isTop}
        aria-hidden={!isTop}
        aria-label={describeForScreenReader(property, metrics)}
        role={isTop ? 'button' : undefined}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        pointerEvents={isTop ? 'auto' : 'none'}
        style={[StyleSheet.absoluteFill, { transformOrigin: 'bottom' }, animatedStyle]}
      >
        <View pointerEvents="none" className="flex-1">
          <CardFace property={property} metrics={metrics} />
          <SwipeStamps translateX={translateX} translateY={translateY} />
        </View>
      </Animated.View>
    </GestureDetector>
  );
});
