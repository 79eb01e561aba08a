import { View } from 'react-native';

import type { Property } from '@/api';
import { MARKET_POSITIONS, MarketGapBadge, PROPERTY_TYPE_LABELS } from '@/features/listing';
import { classifyMarketGap, computePricePerM2, MINIMUM_SALE_COUNT } from '@/finance';
import { formatCount, formatPricePerM2 } from '@/lib/format';
import type { ColorRole } from '@/theme';
import { Text } from '@/ui';

import { MARKET_DEFINITIONS } from '../definitions';
import { DefinitionsButton } from '../DefinitionsButton';
import { Section } from '../Section';
import { useIsNarrow } from '../useIsNarrow';
import { MarketScale } from './MarketScale';

const TITLE = 'Against the market';

interface MarketSectionProps {
  property: Property;
  /** The price offered, or else the asking price. */
  price: number;
  marketGapPct: number | null;
}

/** "Based on 412 notarised apartment sales, 2025–2026", or why there are too few. */
function describeSample({ market, type, cityName }: Property): string {
  if (!market || market.sampleCount === 0) {
    return `We have no notarised sale of this type of property in ${cityName}.`;
  }
  const saleName = `notarised ${PROPERTY_TYPE_LABELS[type].toLowerCase()} sale`;
  const years = new Set([market.periodFrom, market.periodTo].map((date) => date.slice(0, 4)));
  const sample = `${formatCount(market.sampleCount, saleName)}, ${[...years].join('–')}`;
  return market.sampleCount < MINIMUM_SALE_COUNT
    ? `Only ${sample}. A median needs at least ${MINIMUM_SALE_COUNT}.`
    : `Based on ${sample}`;
}

function describeObstacle({ saleRestriction, surfaceM2 }: Property): string | undefined {
  if (saleRestriction) return 'This price cannot be compared with ordinary sales.';
  if (surfaceM2 === null) return 'The listing gives no surface, so there is nothing to compare.';
  return undefined;
}

function getGapColor(marketGapPct: number | null): ColorRole {
  const { tone } = MARKET_POSITIONS[classifyMarketGap(marketGapPct ?? 0)];
  return tone === 'neutral' ? 'primary' : tone;
}

export function MarketSection({ property, price, marketGapPct }: MarketSectionProps) {
  const isNarrow = useIsNarrow();
  const { market, cityName } = property;
  const pricePerM2 = computePricePerM2(price, property.surfaceM2);
  const obstacle = describeObstacle(property);
  const gapColor = getGapColor(marketGapPct);

  const badge = !obstacle && <MarketGapBadge property={property} marketGapPct={marketGapPct} />;

  return (
    <Section title={TITLE} accessory={!isNarrow && badge}>
      {isNarrow && <View className="flex-row">{badge}</View>}
      <View className="mt-1 flex-row justify-between gap-3">
        {pricePerM2 !== null && (
          <UnitPrice
            label={price === property.price ? 'This property' : 'Your offer'}
            amount={pricePerM2}
            color={gapColor}
          />
        )}
        {market && market.sampleCount >= MINIMUM_SALE_COUNT && (
          <UnitPrice
            label={`${cityName} median`}
            amount={market.medianPriceM2}
            isAlignedRight={pricePerM2 !== null}
          />
        )}
      </View>
      {marketGapPct !== null && <MarketScale gapPct={marketGapPct} markerColor={gapColor} />}
      <View className="-mb-3 min-h-11 flex-row items-center justify-between gap-2">
        <Text variant="caption" color="muted" className="flex-1">
          {obstacle ?? describeSample(property)}
        </Text>
        <DefinitionsButton title={TITLE} definitions={MARKET_DEFINITIONS} />
      </View>
    </Section>
  );
}

interface UnitPriceProps {
  label: string;
  amount: number | null;
  color?: ColorRole;
  isAlignedRight?: boolean;
}

function UnitPrice({ label, amount, color, isAlignedRight = false }: UnitPriceProps) {
  return (
    <View accessible className={isAlignedRight ? 'shrink items-end' : ''}>
      <Text variant="caption" color="muted" numberOfLines={1}>
        {label}
      </Text>
      <Text variant="heading" color={color} tabular>
        {formatPricePerM2(amount)}
      </Text>
    </View>
  );
}
