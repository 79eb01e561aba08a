import { Keyboard, View } from 'react-native';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';

import type { BasicMetrics } from '@/finance';
import { formatMonthlyCashFlow, formatPercent, NOT_AVAILABLE } from '@/lib/format';
import { Text, TextButton } from '@/ui';

export const KEYBOARD_BAR_HEIGHT = 56;

/**
 * Keeps the main figures in view while the keyboard hides the breakdown. It also closes the
 * keyboard, since the decimal pad of iOS has no return key.
 */
export function KeyboardBar({ metrics }: { metrics: BasicMetrics }) {
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  if (!isKeyboardVisible) {
    return null;
  }
  const figures = {
    'Cash flow': formatMonthlyCashFlow(metrics.cashFlowMonthly),
    RRP: formatPercent(metrics.grossYieldPct),
    Score: metrics.score ?? NOT_AVAILABLE,
  };
  return (
    <KeyboardStickyView style={{ position: 'absolute', left: 0, right: 0, bottom: 0 }}>
      <View
        role="toolbar"
        aria-label="Main figures"
        className="flex-row items-center justify-between gap-2 border-t border-border bg-surface px-4"
        style={{ height: KEYBOARD_BAR_HEIGHT }}
      >
        {Object.entries(figures).map(([label, value]) => (
          <View key={label} accessible className="shrink">
            <Text variant="micro" color="muted">
              {label}
            </Text>
            <Text variant="callout" weight="semibold" tabular numberOfLines={1}>
              {value}
            </Text>
          </View>
        ))}
        <TextButton label="Done" onPress={Keyboard.dismiss} />
      </View>
    </KeyboardStickyView>
  );
}
