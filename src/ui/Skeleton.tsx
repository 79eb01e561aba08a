import { type PropsWithChildren, useEffect } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_DURATION_MS = 900;

interface SkeletonProps extends PropsWithChildren {
  /** The accessible name, such as "Loading properties". */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** Pulses a layout of `SkeletonBlock`s while its content loads. */
export function Skeleton({ label, style, children }: SkeletonProps) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={[style, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

/** `className` sets the size and the radius. */
export function SkeletonBlock({ className }: { className: string }) {
  return <View className={`bg-track ${className}`} />;
}
