import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { gradients } from '@/theme';

const END_POINTS = {
  vertical: { x: 0, y: 1 },
  horizontal: { x: 1, y: 0 },
  diagonal: { x: 1, y: 1 },
};

interface GradientProps {
  name: keyof typeof gradients;
  direction: keyof typeof END_POINTS;
}

/** Fills its parent, which clips it with `overflow-hidden` where it has a radius. */
export function Gradient({ name, direction }: GradientProps) {
  return (
    <LinearGradient
      {...gradients[name]}
      start={{ x: 0, y: 0 }}
      end={END_POINTS[direction]}
      pointerEvents="none"
      style={StyleSheet.absoluteFill}
    />
  );
}
