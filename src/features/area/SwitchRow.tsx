import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durations, shadows } from '@/theme';
import { Icon, type IconName, Text, Touchable } from '@/ui';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  label: string;
  icon: IconName;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch: one large target, and one stop for a screen reader. */
export function SwitchRow({ label, icon, isOn, onChange }: SwitchRowProps) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durations.fast }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      className="min-h-[52px] flex-row items-center gap-3"
      pressedScale={1}
      onPress={() => onChange(!isOn)}
    >
      <Icon name={icon} color="secondary" />
      <Text className="flex-1">{label}</Text>
      <View
        className={`w-[50px] items-start rounded-full p-0.5 ${isOn ? 'bg-accent' : 'bg-border-strong'}`}
      >
        <Animated.View style={thumbStyle}>
          <View className="size-[26px] rounded-full bg-on-photo" style={shadows.card} />
        </Animated.View>
      </View>
    </Touchable>
  );
}
