import { View } from 'react-native';

import type { Property } from '@/api';
import { describeMissingFigures, MarketGapBadge, RENOVATION_INDICATOR } from '@/features/listing';
import { type BasicMetrics, computePricePerM2 } from '@/finance';
import { formatEuros, formatPercent, formatPricePerM2, formatSignedEuros } from '@/lib/format';
import { Badge, Text } from '@/ui';

interface CardFiguresProps {
  property: Property;
  metrics: BasicMetrics;
  isCompact: boolean;
}

export function CardFigures({ property, metrics, isCompact }: CardFiguresProps) {
  const pricePerM2 = computePricePerM2(property.price, property.surfaceM2);
  const rentLabel = property.estimatedFields.includes('estRentMonthly') ? 'Est. rent' : 'Rent';
  const badgeSize = isCompact ? 'small' : 'large';

  return (
    <>
      {metrics.cashFlowMonthly === null ? (
        <Figure
          value={describeMissingFigures(property)}
          label={
            property.saleRestriction
              ? 'This price is not that of an ordinary sale'
              : 'Open it and enter a rent to see its figures'
          }
          isCompact={isCompact}
        />
      ) : (
        <View className="flex-row justify-between gap-2">
          <Figure
            value={formatSignedEuros(metrics.cashFlowMonthly)}
            label="Cash flow /mo"
            isCompact={isCompact}
          />
          <View className="my-0.5 w-px bg-border" />
          <Figure
            value={formatPercent(metrics.grossYieldPct)}
            label="RRP gross yield"
            isCompact={isCompact}
          />
          <View className="my-0.5 w-px bg-border" />
          <Figure
            value={formatEuros(property.estRentMonthly)}
            label={`${rentLabel} /mo`}
            isCompact={isCompact}
          />
        </View>
      )}
      <View className={`flex-row items-center gap-1 ${isCompact ? 'min-h-[22px]' : 'min-h-7'}`}>
        <MarketGapBadge property={property} marketGapPct={metrics.marketGapPct} size={badgeSize} />
        <View className="ml-auto">
          {property.needsRenovation ? (
            <Badge
              label={RENOVATION_INDICATOR.label}
              icon={isCompact ? undefined : RENOVATION_INDICATOR.icon}
              size={badgeSize}
            />
          ) : (
            pricePerM2 !== null && (
              <Text variant="footnote" color="secondary" tabular>
                {formatPricePerM2(pricePerM2)}
              </Text>
            )
          )}
        </View>
      </View>
    </>
  );
}

function Figure({ value, label, isCompact }: { value: string; label: string; isCompact: boolean }) {
  return (
    <View className="shrink gap-0.5">
      <Text variant={isCompact ? 'heading' : 'headline'} tabular>
        {value}
      </Text>
      <Text variant={isCompact ? 'micro' : 'caption'} weight="regular" color="muted">
        {label}
      </Text>
    </View>
  );
}
