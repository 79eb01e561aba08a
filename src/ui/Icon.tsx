import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { type ColorRole, useTheme } from '@/theme';

type IoniconsName = keyof typeof Ionicons.glyphMap;
type MaterialName = keyof typeof MaterialCommunityIcons.glyphMap;

/** An Ionicons glyph, or a Material Community glyph where Ionicons has no equivalent. */
export type IconName = IoniconsName | { material: MaterialName };

export const iconFonts = { ...Ionicons.font, ...MaterialCommunityIcons.font };

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decorative: the control that contains an icon carries the accessible name. */
export function Icon({ name, size = 22, color = 'primary' }: IconProps) {
  const { colors } = useTheme();
  const props = { size, color: colors[color], 'aria-hidden': true };
  return typeof name === 'string' ? (
    <Ionicons name={name} {...props} />
  ) : (
    <MaterialCommunityIcons name={name.material} {...props} />
  );
}
