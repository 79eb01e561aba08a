import type { Property, SearchArea } from '@/api';
import { computeDistanceKm } from '@/lib/geo';

/** The server's stack filter, for the cached properties. */
export function matchesArea(property: Property, area: SearchArea): boolean {
  return (
    property.status === 'active' &&
    area.propertyTypes.includes(property.type) &&
    !(area.hideUnderOffer && property.underOffer) &&
    !(area.hideRenovation && property.needsRenovation) &&
    (area.maxPrice === null || property.price <= area.maxPrice) &&
    computeDistanceKm(area, property) <= area.radiusKm
  );
}
