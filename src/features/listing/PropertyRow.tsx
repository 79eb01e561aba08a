import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { Property, Scenario } from '@/api';
import type { BasicMetrics } from '@/finance';
import { formatEuros, formatPercent, formatSignedEuros } from '@/lib/format';
import { DISABLED_OPACITY } from '@/theme';
import { Badge, Text } from '@/ui';

import { MarketGapBadge } from './MarketGapBadge';
import { PropertyPhoto } from './PropertyPhoto';
import { ScoreBadge } from './ScoreBadge';
import { describeMissingFigures, describeProperty, GONE_LABEL } from './wording';

interface PropertyRowProps extends PropsWithChildren {
  property: Property;
  scenario: Scenario | null;
  /** With `scenario` applied. */
  metrics: BasicMetrics;
}

/** The content of a list row or a map callout. `children` are further small badges. */
export function PropertyRow({ property, scenario, metrics, children }: PropertyRowProps) {
  const isGone = property.status === 'gone';
  const color = isGone ? 'muted' : 'primary';
  return (
    <View className="flex-row gap-3 p-2.5">
      <View
        className="min-h-[92px] w-[27%] overflow-hidden rounded-xl"
        style={isGone && { opacity: DISABLED_OPACITY }}
      >
        <PropertyPhoto property={property} isThumbnail />
      </View>
      <View className="flex-1">
        <View className="min-h-7 flex-row items-center justify-between gap-2">
          <Text variant="heading" color={color} tabular>
            {formatEuros(property.price)}
          </Text>
          {!isGone && <ScoreBadge score={metrics.score} size="small" />}
        </View>
        <Text variant="footnote" color="secondary" numberOfLines={1}>
          {describeProperty(property)}
        </Text>
        {metrics.cashFlowMonthly === null ? (
          <Text variant="subhead" weight="medium" color="muted">
            {describeMissingFigures(property)}
          </Text>
        ) : (
          <View className="flex-row flex-wrap gap-x-3">
            <Figure value={formatSignedEuros(metrics.cashFlowMonthly)} unit="/mo" color={color} />
            <Figure value={formatPercent(metrics.grossYieldPct)} unit="RRP" color={color} />
          </View>
        )}
        <View className="mt-1 flex-row flex-wrap gap-1">
          {isGone ? (
            <Badge label={GONE_LABEL} icon="ban-outline" size="small" />
          ) : (
            <MarketGapBadge property={property} marketGapPct={metrics.marketGapPct} size="small" />
          )}
          {scenario && <ScenarioBadge priceOffered={scenario.priceOffered} />}
          {!isGone && property.underOffer && (
            <Badge label="Under offer" icon="time-outline" size="small" />
          )}
          {children}
        </View>
      </View>
    </View>
  );
}

/** The row shows the asking price, so the badge names the price that its figures rest on. */
function ScenarioBadge({ priceOffered }: Pick<Scenario, 'priceOffered'>) {
  const label =
    priceOffered === null ? 'Your figures' : `Your figures at ${formatEuros(priceOffered)}`;
  return <Badge label={label} icon="pencil" tone="accent" size="small" />;
}

function Figure(props: { value: string; unit: string; color: 'primary' | 'muted' }) {
  return (
    <Text variant="subhead" color="secondary">
      <Text variant="subhead" weight="semibold" color={props.color} tabular>
        {props.value}
      </Text>{' '}
      {props.unit}
    </Text>
  );
}
