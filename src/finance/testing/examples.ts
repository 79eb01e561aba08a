import type { FinanceInputs, FinancingProfile } from '../types';

/** The worked example of docs/figures.md: a new account's profile and a typical apartment. */
export const EXAMPLE_PROFILE: FinancingProfile = {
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

export const EXAMPLE_INPUTS: FinanceInputs = {
  price: 150_000,
  surfaceM2: 50,
  monthlyRent: 850,
  monthlyCharges: 60,
  propertyTax: 720,
  energyClass: 'C',
  medianPriceM2: 3500,
  sampleCount: 20,
  renovationCost: 0,
};
