import { ActivityIndicator } from 'react-native';

import { type ColorRole, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { className: 'bg-accent', color: 'on-accent' },
  tinted: { className: 'bg-accent-tint', color: 'accent' },
  outline: { className: 'border border-border-strong', color: 'primary' },
  inverse: { className: 'bg-primary', color: 'inverse' },
  danger: { className: 'bg-danger', color: 'on-accent' },
} satisfies Record<string, { className: string; color: ColorRole }>;

interface ButtonProps extends Pick<
  TouchableProps,
  'onPress' | 'disabled' | 'containerStyle' | 'aria-label'
> {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isPill?: boolean;
  /** Shows a spinner beside the label and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isPill = false,
  isLoading = false,
  onPress,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const { className, color } = VARIANTS[variant];
  const shape = isPill ? 'min-h-14 rounded-full' : 'min-h-[52px] rounded-control';
  return (
    <Touchable
      className={`flex-row items-center justify-center gap-2 px-4 py-2 ${shape} ${className}`}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      {...props}
    >
      {isLoading && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={20} color={color} />}
      <Text weight="semibold" color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
