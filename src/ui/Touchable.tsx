import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { DISABLED_OPACITY, springs } from '@/theme';

const PRESSED_OPACITY = 0.82;

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  /** NativeWind drops a function-valued style, so only plain styles are accepted. */
  style?: StyleProp<ViewStyle>;
  /** Layout within the parent, such as `flex`. It applies to the animated wrapper. */
  containerStyle?: StyleProp<ViewStyle>;
  pressedScale?: number;
}

/** A pressable that shrinks and dims while pressed. */
export function Touchable({ containerStyle, pressedScale = 0.97, ...props }: TouchableProps) {
  const pressProgress = useSharedValue(0);
  const restingOpacity = props.disabled ? DISABLED_OPACITY : 1;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity * (1 - pressProgress.get() * (1 - PRESSED_OPACITY)),
    transform: [{ scale: 1 - pressProgress.get() * (1 - pressedScale) }],
  }));

  return (
    <Animated.View style={[containerStyle, animatedStyle]}>
      <Pressable
        role="button"
        onPressIn={() => pressProgress.set(withSpring(1, springs.press))}
        onPressOut={() => pressProgress.set(withSpring(0, springs.press))}
        {...props}
      />
    </Animated.View>
  );
}
