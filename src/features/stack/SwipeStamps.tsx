import { View, type ViewStyle } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { fixedColors } from '@/theme';
import { Icon, type IconName, Text } from '@/ui';

import { getSwipeProgress } from './swipe';

interface StampsProps {
  translateX: SharedValue<number>;
  translateY: SharedValue<number>;
}

/** Shows what releasing the card would do. */
export function SwipeStamps({ translateX, translateY }: StampsProps) {
  const likeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(getSwipeProgress(translateX.get()), [0.2, 0.8], [0, 1], 'clamp'),
  }));
  const passStyle = useAnimatedStyle(() => ({
    opacity: interpolate(-getSwipeProgress(translateX.get()), [0.2, 0.8], [0, 1], 'clamp'),
  }));
  const undoStyle = useAnimatedStyle(() => ({
    opacity: interpolate(translateY.get() - Math.abs(translateX.get()), [15, 45], [0, 1], 'clamp'),
  }));

  return (
    <View aria-hidden className="absolute inset-x-0 top-[72px]">
      <Animated.View style={[POSITIONS.like, likeStyle]}>
        <Stamp label="LIKE" icon="heart" backgroundColor={fixedColors.like} />
      </Animated.View>
      <Animated.View style={[POSITIONS.pass, passStyle]}>
        <Stamp label="PASS" icon="close" backgroundColor={fixedColors.pass} />
      </Animated.View>
      <Animated.View style={[POSITIONS.undo, undoStyle]}>
        <Stamp label="UNDO" icon="arrow-undo" backgroundColor={fixedColors.pass} />
      </Animated.View>
    </View>
  );
}

const POSITIONS = {
  like: { position: 'absolute', left: 24, transform: [{ rotate: '-16deg' }] },
  pass: { position: 'absolute', right: 24, transform: [{ rotate: '16deg' }] },
  undo: { position: 'absolute', alignSelf: 'center' },
} satisfies Record<string, ViewStyle>;

function Stamp(props: { label: string; icon: IconName; backgroundColor: string }) {
  return (
    <View
      className="flex-row items-center gap-2 rounded-control border-[3px] border-on-photo px-3.5 py-2"
      style={{ backgroundColor: props.backgroundColor }}
    >
      <Icon name={props.icon} size={30} color="on-photo" />
      <Text
        variant="display"
        color="on-photo"
        allowFontScaling={false}
        style={{ letterSpacing: 2 }}
      >
        {props.label}
      </Text>
    </View>
  );
}
