import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import {
  preferencesChanged,
  selectCanUndo,
  selectPreferences,
  useAppDispatch,
  useAppSelector,
} from '@/store';
import { Icon, type IconName, Text } from '@/ui';

import { useIsCompact } from './useIsCompact';

const GESTURES: { icon: IconName; label: string }[] = [
  { icon: 'arrow-back', label: 'Pass' },
  { icon: 'arrow-down', label: 'Undo' },
  { icon: 'arrow-forward', label: 'Like' },
];

/** Explains the three swipes until the user's first decision. */
export function GestureHint({ deckProgress }: { deckProgress: SharedValue<number> }) {
  const dispatch = useAppDispatch();
  const isCompact = useIsCompact();
  const hasSeenHint = useAppSelector((state) => selectPreferences(state).hasSeenGestureHint);
  const hasDecided = useAppSelector(selectCanUndo);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(deckProgress.get()) * 4),
  }));

  useEffect(() => {
    if (hasDecided) dispatch(preferencesChanged({ hasSeenGestureHint: true }));
  }, [dispatch, hasDecided]);

  if (hasSeenHint) return null;
  return (
    <Animated.View
      aria-hidden
      pointerEvents="none"
      style={[
        { position: 'absolute', top: isCompact ? 64 : '38%', alignSelf: 'center' },
        animatedStyle,
      ]}
    >
      <View className="flex-row items-center gap-3 rounded-full bg-photo-pill px-4 py-2">
        <Text variant="footnote" color="on-photo">
          Swipe
        </Text>
        {GESTURES.map(({ icon, label }) => (
          <View key={label} className="flex-row items-center gap-1">
            <Icon name={icon} size={15} color="on-photo" />
            <Text variant="footnote" weight="semibold" color="on-photo">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Animated.View>
  );
}
