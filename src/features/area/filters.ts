import { LIMITS, PROPERTY_TYPES, type SearchArea } from '@/api';
import { PROPERTY_TYPE_LABELS } from '@/features/listing';
import { formatCompactEuros, formatCount } from '@/lib/format';
import { parseNumber } from '@/lib/parseNumber';

export type Filters = Pick<
  SearchArea,
  'propertyTypes' | 'hideUnderOffer' | 'hideRenovation' | 'maxPrice'
>;

function describeTypes([firstType, ...otherTypes]: Filters['propertyTypes']): string {
  if (firstType && otherTypes.length === 0) return PROPERTY_TYPE_LABELS[firstType];
  return formatCount(otherTypes.length + 1, 'type');
}

function listActiveFilters(filters: Filters): string[] {
  const { propertyTypes, maxPrice, hideUnderOffer, hideRenovation } = filters;
  return [
    propertyTypes.length < PROPERTY_TYPES.length && describeTypes(propertyTypes),
    maxPrice !== null && `Up to ${formatCompactEuros(maxPrice)}`,
    hideUnderOffer && 'Not under offer',
    hideRenovation && 'No renovation',
  ].filter((description) => description !== false);
}

export function countActiveFilters(filters: Filters): number {
  return listActiveFilters(filters).length;
}

/** Short enough for a settings row: "All types", "Up to €200k" or "3 filters". */
export function describeFilters(filters: Filters): string {
  const descriptions = listActiveFilters(filters);
  if (descriptions.length > 1) return formatCount(descriptions.length, 'filter');
  return descriptions[0] ?? 'All types';
}

/** An empty field means no maximum. */
export function parseMaxPrice(text: string): { maxPrice: number | null } | { error: string } {
  const { min, max } = LIMITS.area.maxPrice;
  const result = parseNumber(text, { unit: 'euros', minimum: min, maximum: max, isInteger: true });
  if (result.isValid) return { maxPrice: result.value };
  return result.cause === 'empty' ? { maxPrice: null } : { error: result.message };
}
