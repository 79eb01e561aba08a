import * as fc from 'fast-check';

import { computeCashFlowBreakdown } from './cashFlow';
import { computeBasicMetrics } from './metrics';
import { inputsArbitrary, profileArbitrary, PROPERTY_TEST_OPTIONS } from './testing/arbitraries';
import { EXAMPLE_INPUTS, EXAMPLE_PROFILE } from './testing/examples';

describe('computeCashFlowBreakdown', () => {
  it('lists the lines of the worked example', () => {
    expect(computeCashFlowBreakdown(EXAMPLE_INPUTS, EXAMPLE_PROFILE)).toEqual({
      lines: {
        rent: 850,
        payment: -866,
        incomeTax: -111,
        vacancy: -71,
        charges: -60,
        propertyTax: -60,
      },
      total: -318,
    });
  });

  it('charges no income tax when the interest exceeds the rent', () => {
    const inputs = { ...EXAMPLE_INPUTS, monthlyRent: 300 };

    expect(computeCashFlowBreakdown(inputs, EXAMPLE_PROFILE).lines.incomeTax).toBe(0);
  });

  it('is null without a rent', () => {
    const inputs = { ...EXAMPLE_INPUTS, monthlyRent: null };

    expect(computeCashFlowBreakdown(inputs, EXAMPLE_PROFILE)).toBeNull();
  });

  it('has lines that add up to the displayed cash flow', () => {
    const property = fc.property(inputsArbitrary, profileArbitrary, (inputs, profile) => {
      const amounts = Object.values(computeCashFlowBreakdown(inputs, profile).lines);
      expect(amounts.reduce((sum, amount) => sum + amount)).toBeCloseTo(
        Math.round(computeBasicMetrics(inputs, profile).cashFlowMonthly),
      );
    });
    fc.assert(property, PROPERTY_TEST_OPTIONS);
  });

  it('never changes the displayed rent or payment to make the lines add up', () => {
    const property = fc.property(inputsArbitrary, profileArbitrary, (inputs, profile) => {
      const { rent, payment } = computeCashFlowBreakdown(inputs, profile).lines;
      expect(rent).toBe(inputs.monthlyRent);
      expect(Math.abs(payment)).toBe(
        Math.round(computeBasicMetrics(inputs, profile).monthlyPayment),
      );
    });
    fc.assert(property, PROPERTY_TEST_OPTIONS);
  });
});
