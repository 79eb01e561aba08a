import { View } from 'react-native';

import { IN_LINE_GAP_PCT } from '@/finance';
import { formatSignedPercent } from '@/lib/format';
import { type ColorRole, useTheme } from '@/theme';
import { Text } from '@/ui';

const RANGE_PCT = 25;
const OUTER_SEGMENT_STYLE = { flex: RANGE_PCT - IN_LINE_GAP_PCT };
const INNER_SEGMENT_STYLE = { flex: 2 * IN_LINE_GAP_PCT };

/** Decorative: the gap's badge states the same figure in words. */
export function MarketScale({ gapPct, markerColor }: { gapPct: number; markerColor: ColorRole }) {
  const { colors } = useTheme();
  const clampedGapPct = Math.min(RANGE_PCT, Math.max(-RANGE_PCT, gapPct));
  return (
    <View aria-hidden className="gap-1">
      <View className="h-5 flex-row items-center gap-[3px]">
        <View className="h-2 rounded-full bg-scale-below" style={OUTER_SEGMENT_STYLE} />
        <View className="h-2 rounded-full bg-scale-in-line" style={INNER_SEGMENT_STYLE} />
        <View className="h-2 rounded-full bg-scale-above" style={OUTER_SEGMENT_STYLE} />
        <View className="absolute left-1/2 -ml-px h-4 w-0.5 rounded-full bg-primary" />
        <View className="absolute inset-x-1.5 inset-y-0">
          <View
            className="absolute -ml-2.5 size-5 rounded-full border-[3px] border-surface"
            style={{
              left: `${50 + (50 * clampedGapPct) / RANGE_PCT}%`,
              backgroundColor: colors[markerColor],
            }}
          />
        </View>
      </View>
      <View className="flex-row justify-between">
        {[formatSignedPercent(-RANGE_PCT), 'Median', formatSignedPercent(RANGE_PCT)].map(
          (label) => (
            <Text key={label} variant="micro" weight="regular" color="muted" tabular>
              {label}
            </Text>
          ),
        )}
      </View>
    </View>
  );
}
