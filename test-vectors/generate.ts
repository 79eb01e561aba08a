/**
 * Writes scores.json, which Jest and pytest both check. After a change to the score, run
 * `npx tsx test-vectors/generate.ts`, then update the server's ranking until pytest passes.
 */
import { writeFileSync } from 'node:fs';

import {
  computeBasicMetrics,
  computeRankingScore,
  type FinanceInputs,
  type FinancingProfile,
} from '../src/finance';
import { EXAMPLE_INPUTS, EXAMPLE_PROFILE } from '../src/finance/testing/examples';

const PROFILE_CHANGES: Record<string, Partial<FinancingProfile>> = {
  default: {},
  furnished: { regime: 'furnished' },
  'zero rate': { loanRatePct: 0 },
  'rate close to zero': { loanRatePct: 0.01 },
  'high rate, long term': { loanRatePct: 9.5, termYears: 30, insuranceRatePct: 0.9 },
  'short term': { termYears: 5 },
  'no down payment': { downPayment: 0 },
  'down payment above most prices': { downPayment: 600_000 },
  'no fees or insurance': { notaryFeesPct: 0, insuranceRatePct: 0 },
  'no tax, vacancy or loan': { marginalTaxRatePct: 0, vacancyMonths: 0, downPayment: 600_000 },
  'highest tax and vacancy': { marginalTaxRatePct: 45, vacancyMonths: 6 },
  'furnished, fractional values': {
    regime: 'furnished',
    downPayment: 47_350,
    loanRatePct: 3.15,
    termYears: 17,
    notaryFeesPct: 2.5,
    marginalTaxRatePct: 11,
    vacancyMonths: 0.5,
  },
};

const INPUT_CHANGES: Record<string, Partial<FinanceInputs>> = {
  'worked example': {},
  'class A': { energyClass: 'A' },
  'class B': { energyClass: 'B' },
  'class D': { energyClass: 'D' },
  'class E': { energyClass: 'E' },
  'class F': { energyClass: 'F' },
  'class G': { energyClass: 'G' },
  'class unknown': { energyClass: 'unknown' },
  'four sales': { sampleCount: 4 },
  'five sales': { sampleCount: 5 },
  'no market': { medianPriceM2: null, sampleCount: 0 },
  'no surface': { surfaceM2: null },
  'fractional surface': { price: 97_900, surfaceM2: 27.35, monthlyRent: 581 },
  'gap below its range': { medianPriceM2: 6000 },
  'gap above its range': { medianPriceM2: 2000 },
  'every part at its maximum': { price: 60_000, monthlyRent: 2000, energyClass: 'A' },
  'interest above the rent': { price: 900_000, monthlyRent: 1200 },
  'price below the down payment': { price: 15_000, surfaceM2: 12, monthlyRent: 140 },
  'no charges or property tax': { monthlyCharges: 0, propertyTax: 0 },
  'exactly half a point without tax': {
    price: 20_000,
    monthlyRent: 250,
    monthlyCharges: 0,
    propertyTax: 0,
    energyClass: 'G',
    sampleCount: 3,
  },
  'unknown rent': { monthlyRent: null },
  'unknown charges': { monthlyCharges: null },
  'unknown property tax': { propertyTax: null },
  'restricted sale': { saleRestriction: 'life_annuity' },
};

const properties = Object.entries(INPUT_CHANGES).map(([name, changes]) => ({
  name,
  inputs: { ...EXAMPLE_INPUTS, saleRestriction: null, ...changes },
}));

// Each list of scores is in the order of `properties`.
const profiles = Object.entries(PROFILE_CHANGES).map(([name, changes]) => {
  const profile = { ...EXAMPLE_PROFILE, ...changes };
  return {
    name,
    profile,
    scores: properties.map(({ inputs }) => computeBasicMetrics(inputs, profile).score),
    rankingScores: properties.map(({ inputs }) => computeRankingScore(inputs, profile)),
  };
});

writeFileSync('test-vectors/scores.json', `${JSON.stringify({ properties, profiles }, null, 2)}\n`);
