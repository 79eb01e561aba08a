import { computeIrrPct, projectEquity } from './returns';
import { EXAMPLE_INPUTS, EXAMPLE_PROFILE } from './testing/examples';

describe('computeIrrPct', () => {
  const unletInputs = { ...EXAMPLE_INPUTS, monthlyRent: 0, monthlyCharges: 0, propertyTax: 0 };
  const cashProfile = { ...EXAMPLE_PROFILE, downPayment: 500_000, notaryFeesPct: 0 };

  it('equals the price growth for a cash purchase with no income or cost', () => {
    expect(computeIrrPct(unletInputs, { ...cashProfile, priceGrowthPct: 3 })).toBeCloseTo(3, 6);
  });

  it('deducts selling costs from the resale price', () => {
    const profile = { ...cashProfile, priceGrowthPct: 0, holdYears: 1 };

    expect(computeIrrPct(unletInputs, profile, 5)).toBeCloseTo(-5, 6);
  });
});

describe('projectEquity', () => {
  it('starts at the price less the loan, with the down payment invested', () => {
    expect(projectEquity(EXAMPLE_INPUTS, EXAMPLE_PROFILE)[0]).toEqual({
      year: 0,
      propertyValue: 150_000,
      loanBalance: 142_000,
      equity: 8000,
      cashInvested: 20_000,
    });
  });

  it('ends at the grown value once the loan is repaid', () => {
    const points = projectEquity(EXAMPLE_INPUTS, { ...EXAMPLE_PROFILE, holdYears: 25 });

    expect(points.at(-1)).toMatchObject({ year: 25, equity: expect.closeTo(150_000 * 1.01 ** 25) });
  });

  it('adds a negative cash flow to the cash invested', () => {
    const points = projectEquity(EXAMPLE_INPUTS, EXAMPLE_PROFILE);

    expect(points[1].cashInvested).toBeCloseTo(20_000 + 12 * 318.416, 1);
  });

  it('counts only the acquisition cost as invested when the cash flow is positive', () => {
    const points = projectEquity(EXAMPLE_INPUTS, { ...EXAMPLE_PROFILE, downPayment: 600_000 });

    expect(points.at(-1).cashInvested).toBe(162_000);
  });

  it('projects equity but no cash invested without a rent', () => {
    const points = projectEquity({ ...EXAMPLE_INPUTS, monthlyRent: null }, EXAMPLE_PROFILE);

    expect(points[0]).toMatchObject({ equity: 8000, cashInvested: null });
  });
});
