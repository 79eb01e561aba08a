import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Text, type TextProps } from '@/ui';

interface FigureRowProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** The first row of a list has no divider above it. */
  isFirst?: boolean;
}

/** A row of a sheet: a description, then its figures in `children`. */
export function FigureRow({ title, subtitle, isFirst = false, children }: FigureRowProps) {
  return (
    <View
      accessible
      className={`min-h-11 flex-row items-center gap-2 py-2 ${isFirst ? '' : 'border-t border-border'}`}
    >
      <View className="flex-1">
        <Text variant="callout">{title}</Text>
        {subtitle && (
          <Text variant="footnote" color="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

export function Figure(props: TextProps) {
  return <Text variant="callout" weight="semibold" tabular {...props} />;
}

export function Footnote({ children }: PropsWithChildren) {
  return (
    <Text variant="caption" color="muted" className="mt-3">
      {children}
    </Text>
  );
}
