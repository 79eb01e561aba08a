import type { FinancingProfile, PropertyType, Scenario, SearchArea } from './types';

export const PROPERTY_TYPES: PropertyType[] = [
  'apartment',
  'house',
  'land_with_building',
  'commercial',
  'building',
];

export const DEFAULT_PROFILE: FinancingProfile = {
  downPayment: 20_000,
  loanRatePct: 3.6,
  termYears: 20,
  insuranceRatePct: 0.3,
  notaryFeesPct: 8,
  marginalTaxRatePct: 30,
  regime: 'unfurnished',
  vacancyMonths: 1,
  holdYears: 10,
  priceGrowthPct: 1,
};

export const DEFAULT_AREA: SearchArea = {
  cityCode: '2A004',
  cityName: 'Ajaccio',
  lat: 41.91886,
  lon: 8.73812,
  radiusKm: 20,
  propertyTypes: PROPERTY_TYPES,
  hideUnderOffer: false,
  hideRenovation: false,
  maxPrice: null,
};

/** A scenario that overrides nothing, which is what a reset writes. */
export const EMPTY_SCENARIO: Scenario = {
  priceOffered: null,
  monthlyRent: null,
  renovationCost: null,
  monthlyCharges: null,
  propertyTax: null,
};
