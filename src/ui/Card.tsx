import { View, type ViewProps } from 'react-native';

import { shadows } from '@/theme';

/** A raised surface on the screen's background. */
export function Card({ className = '', style, ...props }: ViewProps) {
  return (
    <View
      className={`rounded-card border border-card-border bg-surface ${className}`}
      style={[shadows.card, style]}
      {...props}
    />
  );
}
