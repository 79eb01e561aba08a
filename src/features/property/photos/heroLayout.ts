import { useWindowDimensions } from 'react-native';

import { radii } from '@/theme';

/** The content's rounded corners cover this much of the photo. */
export const CONTENT_OVERLAP = radii.sheet;

const HEIGHT_TO_WIDTH_RATIO = 0.88;
const MAXIMUM_WINDOW_HEIGHT_SHARE = 0.45;

export function useHeroHeight(): number {
  const { width, height } = useWindowDimensions();
  return Math.round(Math.min(width * HEIGHT_TO_WIDTH_RATIO, height * MAXIMUM_WINDOW_HEIGHT_SHARE));
}
