import { View } from 'react-native';

import { type ColorRole, fixedColors, shadows } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  plain: { className: 'size-11', style: undefined, color: 'primary', iconSize: 24 },
  raised: {
    className: 'size-11 border border-card-border bg-surface',
    style: shadows.card,
    color: 'primary',
    iconSize: 22,
  },
  inset: { className: 'size-8 bg-inset', style: undefined, color: 'secondary', iconSize: 20 },
  photo: {
    className: 'size-9',
    style: { backgroundColor: fixedColors.photoDisc },
    color: 'on-photo',
    iconSize: 20,
  },
} satisfies Record<
  string,
  { className: string; style: unknown; color: ColorRole; iconSize: number }
>;

interface IconButtonProps extends Pick<TouchableProps, 'onPress' | 'disabled'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  variant?: keyof typeof VARIANTS;
}

export function IconButton({ icon, label, variant = 'plain', ...props }: IconButtonProps) {
  const { className, style, color, iconSize } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      className="size-11 items-center justify-center"
      pressedScale={0.92}
      {...props}
    >
      <View className={`items-center justify-center rounded-full ${className}`} style={style}>
        <Icon name={icon} size={iconSize} color={color} />
      </View>
    </Touchable>
  );
}
