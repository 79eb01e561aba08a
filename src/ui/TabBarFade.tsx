import { LinearGradient } from 'expo-linear-gradient';

import { useTheme } from '@/theme';

import { useTabBarClearance } from './tabBarLayout';

/** Fades scrolling content out behind the floating tab bar. Render it after that content. */
export function TabBarFade() {
  const { colors } = useTheme();
  const height = useTabBarClearance() + 24;
  return (
    <LinearGradient
      pointerEvents="none"
      colors={[`${colors.background}00`, colors.background]}
      locations={[0, 0.8]}
      style={{ position: 'absolute', left: 0, right: 0, bottom: 0, height }}
    />
  );
}
