import type { Property } from '@/api';
import { classifyMarketGap, type MarketPosition } from '@/finance';
import { formatSignedPercent } from '@/lib/format';
import { Badge, type BadgeProps } from '@/ui';

import { SALE_RESTRICTION_LABELS } from './wording';

export const MARKET_POSITIONS = {
  below: { label: 'Below market', tone: 'success', icon: 'trending-down' },
  inLine: { label: 'In line', tone: 'neutral', icon: 'reorder-two' },
  above: { label: 'Above', tone: 'warning', icon: 'trending-up' },
} as const satisfies Record<MarketPosition, BadgeProps>;

interface MarketGapBadgeProps {
  property: Property;
  marketGapPct: number | null;
  size?: BadgeProps['size'];
}

/** The gap to the market or the reason that there is none. A missing surface hides it. */
export function MarketGapBadge({ property, marketGapPct, size }: MarketGapBadgeProps) {
  if (property.saleRestriction) {
    const label = SALE_RESTRICTION_LABELS[property.saleRestriction];
    return <Badge label={label} tone="warning" icon="warning-outline" size={size} />;
  }
  if (property.surfaceM2 === null) {
    return null;
  }
  if (marketGapPct === null) {
    return <Badge label="Not enough sales" icon="help-circle-outline" size={size} />;
  }
  const { label, ...appearance } = MARKET_POSITIONS[classifyMarketGap(marketGapPct)];
  return (
    <Badge label={`${formatSignedPercent(marketGapPct)} ${label}`} size={size} {...appearance} />
  );
}
