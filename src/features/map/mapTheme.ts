import { type ColorScheme, fixedColors, themeColors } from '@/theme/tokens';

import type { MapTheme, PinStyle, PinTone } from './protocol';

const { pins } = fixedColors;
const text = themeColors.light['on-photo'];

/** The same in both themes, in the order of the legend. */
export const PIN_STYLES: Record<PinTone, PinStyle> = {
  below: { fill: pins.below, text, symbol: '↓', description: 'Below market' },
  inLine: { fill: pins.inLine, text, symbol: '≈', description: 'In line' },
  above: { fill: pins.above, text, symbol: '↑', description: 'Above' },
  unknown: {
    fill: themeColors.light['border-strong'],
    text: themeColors.light.primary,
    symbol: '',
    description: 'No data',
  },
};

export function createMapTheme(scheme: ColorScheme): MapTheme {
  const { accent, surface } = themeColors[scheme];
  return { scheme, accent, surface, pinStyles: PIN_STYLES };
}
