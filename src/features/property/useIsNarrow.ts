import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '@/theme';

const MINIMUM_REGULAR_WIDTH = 375;

/** True on a small phone, and on a larger one whose enlarged text leaves as little room. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.min(fontScale, MAX_FONT_SCALE) < MINIMUM_REGULAR_WIDTH;
}
