import { format, parseISO } from 'date-fns';

import type { ComparableSale, ComparableSales, Property } from '@/api';
import { computeChangePct, computePricePerM2, MINIMUM_SALE_COUNT } from '@/finance';
import { formatCount, formatDistance, formatPercent, formatPricePerM2 } from '@/lib/format';

import type { HighlightContent } from '../Highlight';

/** The server rounds distances to this, so that a sale's address cannot be inferred. */
const DISTANCE_RESOLUTION_KM = 0.1;

/** The types that the notarised sales data distinguishes. */
const TYPES_WITH_SALES: Property['type'][] = ['apartment', 'house', 'commercial'];

interface SalesSummary {
  row: { subtitle: string; value?: string };
  sheet: HighlightContent;
}

/** "June 2026 · 200 m away". A sale without a distance is in the municipality of `property`. */
export function describeSaleContext(
  { month, distanceKm }: ComparableSale,
  property: Property,
): string {
  const monthText = format(parseISO(month), 'MMMM yyyy');
  if (distanceKm === null) return `${monthText} · ${property.cityName}`;
  return distanceKm < DISTANCE_RESOLUTION_KM
    ? `${monthText} · under ${formatDistance(DISTANCE_RESOLUTION_KM)} away`
    : `${monthText} · ${formatDistance(distanceKm)} away`;
}

function describeSample(sales: ComparableSale[], property: Property): string {
  const count = formatCount(sales.length, 'sale');
  const distancesKm = sales.flatMap(({ distanceKm }) => distanceKm ?? []);
  if (distancesKm.length === 0) return `${count} in ${property.cityName}`;
  if (distancesKm.length < sales.length) return `${count} nearby`;
  return `${count} within ${formatDistance(Math.max(DISTANCE_RESOLUTION_KM, ...distancesKm))}`;
}

function describeShortage(saleCount: number, property: Property): string {
  if (property.surfaceM2 === null) return 'The listing gives no surface to match sales with';
  if (!TYPES_WITH_SALES.includes(property.type)) return 'Sales of this type are not published';
  return `A median needs ${MINIMUM_SALE_COUNT} sales, and we found ${saleCount || 'none'}`;
}

function compareWithMedian(medianPriceM2: number, property: Property, price: number): string {
  const pricePerM2 = computePricePerM2(price, property.surfaceM2);
  if (pricePerM2 === null || property.saleRestriction)
    return 'This price cannot be compared with it';
  const subject = price === property.price ? 'This property' : 'Your offer';
  const gapPct = Math.round(computeChangePct(medianPriceM2, pricePerM2));
  const gap =
    gapPct === 0
      ? 'level'
      : `${formatPercent(Math.abs(gapPct), 0)} ${gapPct < 0 ? 'lower' : 'higher'}`;
  return `${subject} is ${gap}, at ${formatPricePerM2(pricePerM2)}`;
}

/** `price` is the price offered, or else the asking price. */
export function summarizeSales(
  { items, medianPriceM2 }: ComparableSales,
  property: Property,
  price: number,
): SalesSummary {
  if (medianPriceM2 === null) {
    const value = 'Not enough sales';
    const caption = describeShortage(items.length, property);
    return { row: { subtitle: value }, sheet: { label: 'No median', value, caption } };
  }
  const sample = describeSample(items, property);
  const value = formatPricePerM2(medianPriceM2);
  const caption = compareWithMedian(medianPriceM2, property, price);
  return {
    row: { subtitle: sample, value },
    sheet: { label: `Median of ${sample}`, value, caption },
  };
}
