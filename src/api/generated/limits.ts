export const LIMITS = {
  password: { minLength: 10, maxBytes: 72 },
  email: { maxLength: 254 },
  profile: {
    downPayment: { min: 0, max: 10000000 },
    loanRatePct: { min: 0, max: 20 },
    termYears: { min: 5, max: 30 },
    insuranceRatePct: { min: 0, max: 5 },
    notaryFeesPct: { min: 0, max: 20 },
    marginalTaxRatePct: { min: 0, max: 75 },
    vacancyMonths: { min: 0, max: 6 },
    holdYears: { min: 1, max: 30 },
    priceGrowthPct: { min: -10, max: 15 },
  },
  area: { radiusKm: { min: 1, max: 100 }, maxPrice: { min: 1, max: 100000000 } },
  scenario: {
    priceOffered: { min: 1000, max: 100000000 },
    monthlyRent: { min: 0, max: 100000 },
    renovationCost: { min: 0, max: 10000000 },
    monthlyCharges: { min: 0, max: 100000 },
    propertyTax: { min: 0, max: 1000000 },
  },
  note: { text: { maxLength: 2000 } },
} as const;
