import { computeMetrics } from './metrics';
import { computeIrrPct } from './returns';
import { computeStressTest } from './stressTest';
import { EXAMPLE_INPUTS, EXAMPLE_PROFILE } from './testing/examples';

describe('computeStressTest', () => {
  const stressTest = computeStressTest(EXAMPLE_INPUTS, EXAMPLE_PROFILE);

  it.each([
    ['base', {}, {}],
    ['lowerRent', { monthlyRent: 765 }, {}],
    ['higherRate', {}, { loanRatePct: 4.6 }],
    ['longerVacancy', {}, { vacancyMonths: 2 }],
    ['combined', { monthlyRent: 765 }, { loanRatePct: 4.6, vacancyMonths: 2 }],
    ['socialLevies', {}, { marginalTaxRatePct: 47.2 }],
    ['furnished', {}, { regime: 'furnished' }],
  ])('runs the %s case with %j and %j', (stressCase, inputChanges, profileChanges) => {
    const expected = computeMetrics(
      { ...EXAMPLE_INPUTS, ...inputChanges },
      { ...EXAMPLE_PROFILE, ...profileChanges },
    );

    expect(stressTest[stressCase]).toMatchObject({
      cashFlowMonthly: expect.closeTo(expected.cashFlowMonthly),
      irrPct: expect.closeTo(expected.irrPct),
    });
  });

  it('adds the furnished levy to a furnished profile', () => {
    const profile = { ...EXAMPLE_PROFILE, regime: 'furnished' };
    const { socialLevies } = computeStressTest(EXAMPLE_INPUTS, profile);

    expect(socialLevies.profile.marginalTaxRatePct).toBeCloseTo(48.6);
  });

  it('resells at the purchase price less 5 % in the noGrowth case', () => {
    const profile = { ...EXAMPLE_PROFILE, priceGrowthPct: 0 };

    expect(stressTest.noGrowth.irrPct).toBe(computeIrrPct(EXAMPLE_INPUTS, profile, 5));
  });

  it('keeps a negative growth rate in the noGrowth case', () => {
    const profile = { ...EXAMPLE_PROFILE, priceGrowthPct: -2 };

    expect(computeStressTest(EXAMPLE_INPUTS, profile).noGrowth.profile.priceGrowthPct).toBe(-2);
  });

  it('is null without a rent', () => {
    expect(computeStressTest({ ...EXAMPLE_INPUTS, monthlyRent: null }, EXAMPLE_PROFILE)).toBeNull();
  });
});
