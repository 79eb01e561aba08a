import { View } from 'react-native';

import type { Property } from '@/api';
import { describeProperty, ScoreBadge } from '@/features/listing';
import { type BasicMetrics, computePricePerM2, type FinanceInputs } from '@/finance';
import { formatEuros, formatPercent, formatPricePerM2, formatSignedEuros } from '@/lib/format';
import { Badge, Text } from '@/ui';

import { FigureTiles } from './FigureTiles';
import type { ScenarioEditor } from '../scenario/useScenarioEditor';

interface SummaryProps {
  property: Property;
  inputs: FinanceInputs;
  metrics: BasicMetrics;
  editor: ScenarioEditor;
}

/** The asking price, then the score and the main figures of the user's scenario. */
export function Summary({ property, inputs, metrics, editor }: SummaryProps) {
  const askingPricePerM2 = computePricePerM2(property.price, property.surfaceM2);
  const isRentEstimated = editor.getField('monthlyRent').origin === 'estimate';
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <Text role="heading" variant="title" tabular>
              {formatEuros(property.price)}
            </Text>
            {askingPricePerM2 !== null && (
              <Text variant="footnote" color="muted" tabular>
                {formatPricePerM2(askingPricePerM2)}
              </Text>
            )}
          </View>
          <Text variant="callout" color="secondary">
            {describeProperty(property)}
          </Text>
        </View>
        <ScoreBadge score={metrics.score} size="large" />
      </View>
      <FigureTiles
        figures={[
          { label: 'Cash flow /mo', value: formatSignedEuros(metrics.cashFlowMonthly) },
          { label: 'RRP gross yield', value: formatPercent(metrics.grossYieldPct) },
          inputs.monthlyRent === null
            ? { label: 'Rent unknown', value: '?' }
            : {
                label: isRentEstimated ? 'Est. rent /mo' : 'Rent /mo',
                value: formatEuros(inputs.monthlyRent),
              },
        ]}
      />
      {editor.hasOverrides && (
        <View className="flex-row flex-wrap items-center gap-2">
          <Badge label="Your figures" icon="create-outline" tone="accent" size="small" />
          {inputs.price !== property.price && (
            <Text variant="footnote" color="secondary" tabular>
              at an offer of {formatEuros(inputs.price)}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}
