import type { SearchArea, StackQuery } from './types';

export function toStackQuery(area: SearchArea): StackQuery {
  const { cityCode, radiusKm, propertyTypes, hideUnderOffer, hideRenovation, maxPrice } = area;
  return { cityCode, radiusKm, types: propertyTypes, hideUnderOffer, hideRenovation, maxPrice };
}
