import type { Property } from '@/api';
import type { BasicMetrics } from '@/finance';
import { formatEuros, formatPercent, formatSurface } from '@/lib/format';

export const PROPERTY_TYPE_LABELS: Record<Property['type'], string> = {
  apartment: 'Apartment',
  house: 'House',
  land_with_building: 'Land with building',
  commercial: 'Commercial',
  building: 'Building',
};

export const SALE_RESTRICTION_LABELS: Record<NonNullable<Property['saleRestriction']>, string> = {
  life_annuity: 'Life annuity',
  bare_ownership: 'Bare ownership',
  deferred_sale: 'Deferred sale',
  managed_residence: 'Managed residence',
  auction: 'Auction',
  implausible_price: 'Implausible price',
};

export const GONE_LABEL = 'Sold or withdrawn';

/** "Apartment · 45 m² · Ajaccio". An unknown surface is left out. */
export function describeProperty({ type, surfaceM2, cityName }: Property): string {
  const surface = surfaceM2 === null ? [] : [formatSurface(surfaceM2)];
  return [PROPERTY_TYPE_LABELS[type], ...surface, cityName].join(' · ');
}

/** Why `property` has no cash flow, yield or score. */
export function describeMissingFigures(property: Property): string {
  return property.saleRestriction ? 'Not scored' : 'Rent unknown';
}

/** What a screen reader says for a card or a row. */
export function describeForScreenReader(property: Property, metrics: BasicMetrics): string {
  const figures =
    metrics.cashFlowMonthly === null
      ? [describeMissingFigures(property)]
      : [
          `cash flow ${formatEuros(metrics.cashFlowMonthly)} a month`,
          `gross yield ${formatPercent(metrics.grossYieldPct)}`,
        ];
  const score = metrics.score === null ? [] : [`score ${metrics.score}`];
  const status = property.status === 'gone' ? [GONE_LABEL] : [];
  return [
    formatEuros(property.price),
    describeProperty(property),
    ...score,
    ...figures,
    ...status,
  ].join(', ');
}
