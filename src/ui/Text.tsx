import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  type ColorRole,
  fontFamilies,
  type FontWeight,
  MAX_FONT_SCALE,
  type TextVariant,
  typography,
  useTheme,
} from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to the weight of `variant`. */
  weight?: FontWeight;
  color?: ColorRole;
  /** Equal-width digits. For figures only, since it also widens the hyphens in names. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  weight,
  color = 'primary',
  tabular = false,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  const { weight: variantWeight, ...metrics } = typography[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        metrics,
        { fontFamily: fontFamilies[weight ?? variantWeight], color: colors[color] },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
