import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/ui';

export interface HighlightContent {
  label: string;
  value: string;
  caption: string;
}

interface HighlightProps extends HighlightContent {
  /** Shown at the end of the value's line. */
  accessory?: ReactNode;
}

/** The answer of a tool: one large figure between what it is and what it means. */
export function Highlight({ label, value, caption, accessory }: HighlightProps) {
  return (
    <View className="gap-0.5 rounded-control bg-accent-tint px-4 py-3.5">
      <Text variant="footnote" weight="medium" color="accent">
        {label}
      </Text>
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="title" color={accessory ? 'primary' : 'accent'} className="shrink" tabular>
          {value}
        </Text>
        {accessory}
      </View>
      <Text variant="footnote" color="accent">
        {caption}
      </Text>
    </View>
  );
}
