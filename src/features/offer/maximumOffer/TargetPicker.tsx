import { View } from 'react-native';

import { type OfferPreference, preferencesChanged, useAppDispatch } from '@/store';
import { SegmentedControl, Slider, Text } from '@/ui';

import { TARGET_METRICS } from './offerAdvice';

const METRIC_OPTIONS = (['cashFlowMonthly', 'grossYieldPct'] as const).map((value) => ({
  value,
  label: TARGET_METRICS[value].label,
}));

/** Edits the target, which is one preference for every property. */
export function TargetPicker({ preference }: { preference: OfferPreference }) {
  const dispatch = useAppDispatch();
  const { metric } = preference;
  const { name, format, range } = TARGET_METRICS[metric];
  const valueText = format(preference[metric]);

  const updatePreference = (changes: Partial<OfferPreference>) =>
    dispatch(preferencesChanged({ offerTarget: { ...preference, ...changes } }));

  return (
    <View>
      <SegmentedControl
        label="Figure to aim for"
        options={METRIC_OPTIONS}
        value={metric}
        onChange={(nextMetric) => updatePreference({ metric: nextMetric })}
      />
      <View className="mt-4 flex-row items-baseline justify-between">
        <Text variant="callout" color="secondary">
          Your target
        </Text>
        <Text variant="heading" tabular>
          {valueText}
        </Text>
      </View>
      {/* Offsets from the minimum, because the native slider reads a value of 0 as unset. */}
      <Slider
        key={metric}
        label={`Target ${name}`}
        value={preference[metric] - range.minimum}
        valueText={valueText}
        minimum={0}
        maximum={range.maximum - range.minimum}
        step={range.step}
        onChange={(offset) => updatePreference({ [metric]: range.minimum + offset })}
      />
    </View>
  );
}
