import { computeLoan, computeLoanBalance, computeMonthlyInterest } from './loan';
import { EXAMPLE_PROFILE } from './testing/examples';

const createLoan = (principal, loanRatePct, termYears) =>
  computeLoan(
    { price: principal, renovationCost: 0 },
    {
      ...EXAMPLE_PROFILE,
      downPayment: 0,
      notaryFeesPct: 0,
      insuranceRatePct: 0,
      loanRatePct,
      termYears,
    },
  );

describe('computeLoan', () => {
  it('matches the payment published for numpy-financial pmt', () => {
    expect(createLoan(200_000, 7.5, 15).monthlyPayment).toBeCloseTo(1854.02472, 5);
  });

  it.each([0, 1e-15])('repays equal shares at a rate of %p', (loanRatePct) => {
    expect(createLoan(120_000, loanRatePct, 10).monthlyPayment).toBeCloseTo(1000, 6);
  });
});

describe('computeMonthlyInterest', () => {
  it('matches the second year published for Excel CUMIPMT', () => {
    expect(computeMonthlyInterest(createLoan(125_000, 9, 30), 2) * 12).toBeCloseTo(11_135.23213, 5);
  });

  it('is zero after the loan ends', () => {
    expect(computeMonthlyInterest(createLoan(125_000, 9, 15), 16)).toBe(0);
  });
});

describe('computeLoanBalance', () => {
  it.each([15, 20])('is zero in year %i of a 15-year loan', (year) => {
    expect(computeLoanBalance(createLoan(125_000, 9, 15), year)).toBeCloseTo(0, 9);
  });
});
