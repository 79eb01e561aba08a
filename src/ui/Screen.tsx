import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const BACKGROUND_CLASS_NAMES = { background: 'bg-background', surface: 'bg-surface' };

interface ScreenProps extends PropsWithChildren {
  background?: keyof typeof BACKGROUND_CLASS_NAMES;
}

/** Fills the screen and starts below the status bar. */
export function Screen({ background = 'background', children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className={`flex-1 ${BACKGROUND_CLASS_NAMES[background]}`}
      style={{ paddingTop: Math.max(insets.top, 8) }}
    >
      {children}
    </View>
  );
}
