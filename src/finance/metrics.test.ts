import * as fc from 'fast-check';

import { computeBasicMetrics, computeMetrics, computeRankingScore } from './metrics';
import { inputsArbitrary, profileArbitrary, PROPERTY_TEST_OPTIONS } from './testing/arbitraries';
import { EXAMPLE_INPUTS, EXAMPLE_PROFILE } from './testing/examples';

const computeExample = (inputChanges, profileChanges = {}) =>
  computeMetrics({ ...EXAMPLE_INPUTS, ...inputChanges }, { ...EXAMPLE_PROFILE, ...profileChanges });

describe('computeMetrics', () => {
  // prettier-ignore
  it.each([
    ['no change', {}, {}, [866.36, -318.42, 6.3, 4.88, 4.5, 50]],
    ['a furnished letting', {}, { regime: 'furnished' }, [866.36, -334.69, 6.3, 4.88, 4.62, 50]],
    ['a 0 % rate', {}, { loanRatePct: 0 }, [627.17, -205, 6.3, 4.88, 10.27, 54]],
    ['no loan', {}, { downPayment: 600_000 }, [0, 422.17, 6.3, 4.88, 3.37, 72]],
    ['no down payment', {}, { downPayment: 0 }, [988.38, -422.72, 6.3, 4.88, 5.42, 47]],
    ['only losses', {}, { downPayment: 0, holdYears: 1 }, [988.38, -422.72, 6.3, 4.88, null, 47]],
    ['a hold beyond the loan', {}, { termYears: 15, holdYears: 25 }, [1057.62, -510.63, 6.3, 4.88, 3.96, 45]],
    ['3 sales', { sampleCount: 3 }, {}, [866.36, -318.42, 6.3, 4.88, 4.5, 43]],
    ['a renovation', { renovationCost: 20_000 }, {}, [988.38, -422.72, 5.6, 4.35, -0.78, 45]],
    ['no fees', { price: 120_000 }, { notaryFeesPct: 0, insuranceRatePct: 0 }, [585.11, -74.37, 8.5, 6.59, 10.75, 68]],
  ])('matches the worked example with %s', (_name, inputChanges, profileChanges, expected) => {
    const [payment, cashFlow, grossYield, netYield, irr, score] = expected;

    expect(computeExample(inputChanges, profileChanges)).toMatchObject({
      monthlyPayment: expect.closeTo(payment),
      cashFlowMonthly: expect.closeTo(cashFlow),
      grossYieldPct: expect.closeTo(grossYield),
      netYieldPct: expect.closeTo(netYield),
      irrPct: irr === null ? null : expect.closeTo(irr),
      score,
    });
  });

  it('keeps only the payment and the market gap without a rent', () => {
    expect(computeExample({ monthlyRent: null })).toEqual({
      monthlyPayment: expect.closeTo(866.36),
      marketGapPct: expect.closeTo(-14.29),
      cashFlowMonthly: null,
      grossYieldPct: null,
      netYieldPct: null,
      irrPct: null,
      score: null,
    });
  });

  it.each(['monthlyCharges', 'propertyTax'])('does not treat an unknown %s as zero', (field) => {
    expect(computeExample({ [field]: null })).toMatchObject({
      grossYieldPct: expect.closeTo(6.3),
      cashFlowMonthly: null,
      netYieldPct: null,
      irrPct: null,
      score: null,
    });
  });

  it('gives a restricted sale a cash flow but no score or market gap', () => {
    expect(computeExample({ saleRestriction: 'life_annuity' })).toMatchObject({
      cashFlowMonthly: expect.closeTo(-318.42),
      marketGapPct: null,
      score: null,
    });
  });

  it('rounds a score of exactly one half up', () => {
    // 40 (yield) + 22.5 (cash flow of €250) + 10 (no gap) + 0 (class G).
    const inputs = { price: 20_000, monthlyRent: 250, monthlyCharges: 0, propertyTax: 0 };
    const profile = { downPayment: 50_000, marginalTaxRatePct: 0, vacancyMonths: 0 };

    expect(computeExample({ ...inputs, sampleCount: 0, energyClass: 'G' }, profile).score).toBe(73);
  });

  it('returns only finite numbers or null', () => {
    const property = fc.property(inputsArbitrary, profileArbitrary, (inputs, profile) => {
      const figures = Object.values(computeMetrics(inputs, profile));
      expect(figures.filter((figure) => figure !== null && !Number.isFinite(figure))).toEqual([]);
    });
    fc.assert(property, PROPERTY_TEST_OPTIONS);
  });
});

describe('computeRankingScore', () => {
  it('is the displayed score before rounding, between 0 and 100', () => {
    const property = fc.property(inputsArbitrary, profileArbitrary, (inputs, profile) => {
      const rankingScore = computeRankingScore(inputs, profile);
      expect(Math.round(rankingScore)).toBe(computeBasicMetrics(inputs, profile).score);
      expect(Math.abs(rankingScore - 50)).toBeLessThanOrEqual(50);
    });
    fc.assert(property, PROPERTY_TEST_OPTIONS);
  });

  it('never rises with the price', () => {
    const property = fc.property(inputsArbitrary, profileArbitrary, (inputs, profile) => {
      const higherPriceInputs = { ...inputs, price: inputs.price + 1000 };
      expect(computeRankingScore(higherPriceInputs, profile)).toBeLessThanOrEqual(
        computeRankingScore(inputs, profile),
      );
    });
    fc.assert(property, PROPERTY_TEST_OPTIONS);
  });
});
