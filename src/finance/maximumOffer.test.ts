import * as fc from 'fast-check';

import { computeMaximumOffer } from './maximumOffer';
import { computeMetrics } from './metrics';
import { inputsArbitrary, profileArbitrary, PROPERTY_TEST_OPTIONS } from './testing/arbitraries';
import { EXAMPLE_INPUTS, EXAMPLE_PROFILE } from './testing/examples';

describe('computeMaximumOffer', () => {
  it.each([
    [0, 93_400],
    [-200, 128_900],
  ])('matches the worked example for a cash flow of %i', (cashFlowMonthly, expectedPrice) => {
    expect(computeMaximumOffer(EXAMPLE_INPUTS, EXAMPLE_PROFILE, { cashFlowMonthly })).toBe(
      expectedPrice,
    );
  });

  it('includes a price that yields exactly the target', () => {
    const inputs = { ...EXAMPLE_INPUTS, monthlyRent: 900 };

    expect(computeMaximumOffer(inputs, EXAMPLE_PROFILE, { grossYieldPct: 8 })).toBe(125_000);
  });

  it('is null when the target is out of reach even without a loan', () => {
    expect(
      computeMaximumOffer(EXAMPLE_INPUTS, EXAMPLE_PROFILE, { cashFlowMonthly: 500 }),
    ).toBeNull();
  });

  it('is null without a rent', () => {
    const inputs = { ...EXAMPLE_INPUTS, monthlyRent: null };

    expect(computeMaximumOffer(inputs, EXAMPLE_PROFILE, { grossYieldPct: 5 })).toBeNull();
  });

  it.each([
    ['cashFlowMonthly', fc.integer({ min: -1500, max: 1500 })],
    ['grossYieldPct', fc.integer({ min: 10, max: 150 }).map((tenths) => tenths / 10)],
  ])('meets a %s target that €100 more does not', (figure, targetArbitrary) => {
    const property = fc.property(
      inputsArbitrary,
      profileArbitrary,
      targetArbitrary,
      (inputs, profile, target) => {
        const offer = computeMaximumOffer(inputs, profile, { [figure]: target });
        const computeFigure = (price) => computeMetrics({ ...inputs, price }, profile)[figure];

        if (offer !== null) expect(computeFigure(offer)).toBeGreaterThanOrEqual(target);
        expect(computeFigure((offer ?? 0) + 100)).toBeLessThan(target);
      },
    );
    fc.assert(property, PROPERTY_TEST_OPTIONS);
  });
});
