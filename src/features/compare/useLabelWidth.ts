import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '@/theme';

const SCREEN_MARGIN = 16;
const LABEL_WIDTH = 92;
const MINIMUM_COLUMN_WIDTH = 84;

/**
 * The width of the label column, or null when `columnCount` columns need the whole screen, in
 * which case each label goes above its row.
 */
export function useLabelWidth(columnCount: number): number | null {
  const { width, fontScale } = useWindowDimensions();
  const textScale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  const requiredWidth = (LABEL_WIDTH + columnCount * MINIMUM_COLUMN_WIDTH) * textScale;
  return requiredWidth <= width - 2 * SCREEN_MARGIN ? LABEL_WIDTH * textScale : null;
}
