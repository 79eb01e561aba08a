import * as fc from 'fast-check';

import type { CashFlowInputs, FinancingProfile } from '../types';

export const PROPERTY_TEST_OPTIONS = { seed: 2026, numRuns: 1000 };

const createHundredths = (minimum: number, maximum: number) =>
  fc.integer({ min: minimum * 100, max: maximum * 100 }).map((value) => value / 100);

export const profileArbitrary: fc.Arbitrary<FinancingProfile> = fc.record({
  downPayment: fc.integer({ min: 0, max: 500_000 }),
  loanRatePct: createHundredths(0, 15),
  termYears: fc.integer({ min: 5, max: 30 }),
  insuranceRatePct: createHundredths(0, 2),
  notaryFeesPct: createHundredths(0, 15),
  marginalTaxRatePct: createHundredths(0, 70),
  regime: fc.constantFrom('unfurnished', 'furnished'),
  vacancyMonths: createHundredths(0, 6),
  holdYears: fc.integer({ min: 1, max: 30 }),
  priceGrowthPct: createHundredths(-10, 10),
});

export const inputsArbitrary: fc.Arbitrary<CashFlowInputs> = fc.record({
  price: fc.integer({ min: 5000, max: 3_000_000 }),
  surfaceM2: fc.option(createHundredths(9, 400)),
  monthlyRent: fc.integer({ min: 0, max: 10_000 }),
  monthlyCharges: createHundredths(0, 600),
  propertyTax: fc.integer({ min: 0, max: 6000 }),
  energyClass: fc.constantFrom('A', 'B', 'C', 'D', 'E', 'F', 'G', 'unknown'),
  medianPriceM2: fc.option(fc.integer({ min: 800, max: 9000 })),
  sampleCount: fc.integer({ min: 0, max: 50 }),
  renovationCost: fc.integer({ min: 0, max: 100_000 }),
});
