import { View } from 'react-native';

import type { Property } from '@/api';
import { describeProperty, ScoreBadge } from '@/features/listing';
import { type BasicMetrics, computePricePerM2, type FinanceInputs } from '@/finance';
import { formatEuros, formatPercent, formatPricePerM2, formatSignedEuros } from '@/lib/format';
import { Icon, Text, Touchable } from '@/ui';

import { FigureTiles } from './FigureTiles';

interface SummaryProps {
  property: Property;
  inputs: FinanceInputs;
  metrics: BasicMetrics;
  isRentEstimated: boolean;
  onEnterRent: () => void;
}

/** The asking price, then the score and the main figures of the user's scenario. */
export function Summary({ property, inputs, metrics, isRentEstimated, onEnterRent }: SummaryProps) {
  const askingPricePerM2 = computePricePerM2(property.price, property.surfaceM2);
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
      {inputs.monthlyRent === null ? (
        !property.saleRestriction && <RentPrompt onPress={onEnterRent} />
      ) : (
        <FigureTiles
          figures={[
            { label: 'Cash flow /mo', value: formatSignedEuros(metrics.cashFlowMonthly) },
            { label: 'RRP gross yield', value: formatPercent(metrics.grossYieldPct) },
            {
              label: isRentEstimated ? 'Est. rent /mo' : 'Rent /mo',
              value: formatEuros(inputs.monthlyRent),
            },
          ]}
        />
      )}
    </View>
  );
}

/** As high as the tiles that replace it, so that the page does not move under the first digit. */
function RentPrompt({ onPress }: { onPress: () => void }) {
  return (
    <Touchable
      className="min-h-[70px] flex-row items-center gap-3 rounded-control bg-accent-tint px-3.5 py-2"
      onPress={onPress}
    >
      <View className="flex-1">
        <Text weight="semibold" color="accent">
          Rent unknown
        </Text>
        <Text variant="footnote" color="accent">
          Enter a rent to see the figures
        </Text>
      </View>
      <Icon name={{ material: 'pencil-outline' }} color="accent" />
    </Touchable>
  );
}
