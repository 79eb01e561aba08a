import { View } from 'react-native';

import { Text } from './Text';

interface CountBadgeProps {
  count: number;
  /** Positions the badge over the corner of its parent. */
  className: string;
}

/** Hidden at zero. Decorative: the parent's accessible name states the count. */
export function CountBadge({ count, className }: CountBadgeProps) {
  if (count === 0) return null;
  return (
    <View
      aria-hidden
      pointerEvents="none"
      className={`absolute h-[18px] min-w-[18px] items-center justify-center rounded-full border border-surface bg-accent px-1 ${className}`}
    >
      <Text variant="micro" weight="bold" color="on-accent" allowFontScaling={false} tabular>
        {count > 9 ? '9+' : count}
      </Text>
    </View>
  );
}
