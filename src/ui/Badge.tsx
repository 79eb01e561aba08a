import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type Tone, TONES } from './tones';

const SIZES = {
  large: { className: 'min-h-7 gap-1.5 rounded-full px-2.5', variant: 'footnote', iconSize: 15 },
  small: { className: 'min-h-[22px] gap-1 rounded-full px-2', variant: 'caption', iconSize: 13 },
  tag: { className: 'min-h-[18px] gap-1 rounded-tag px-1.5', variant: 'micro', iconSize: 11 },
} as const;

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  size?: keyof typeof SIZES;
}

/** A status label that cannot be pressed. */
export function Badge({ label, tone = 'neutral', icon, size = 'large' }: BadgeProps) {
  const { className, variant, iconSize } = SIZES[size];
  const { className: toneClassName, color } = TONES[tone];
  return (
    <View className={`shrink flex-row items-center ${className} ${toneClassName}`}>
      {icon && <Icon name={icon} size={iconSize} color={color} />}
      <Text
        variant={variant}
        weight={size === 'tag' ? 'medium' : 'semibold'}
        color={color}
        numberOfLines={1}
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
}
