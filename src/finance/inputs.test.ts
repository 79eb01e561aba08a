import { toFinanceInputs } from './inputs';
import { EXAMPLE_INPUTS } from './testing/examples';

const property = {
  price: 150_000,
  surfaceM2: 50,
  estRentMonthly: 850,
  monthlyCharges: 60,
  propertyTax: 720,
  energyClass: 'C',
  market: { medianPriceM2: 3500, sampleCount: 20 },
  saleRestriction: null,
};

describe('toFinanceInputs', () => {
  it('uses the listed figures without a scenario', () => {
    expect(toFinanceInputs(property)).toEqual({ ...EXAMPLE_INPUTS, saleRestriction: null });
  });

  it('applies an override of zero and ignores a null one', () => {
    const scenario = { priceOffered: 140_000, monthlyRent: null, monthlyCharges: 0 };

    expect(toFinanceInputs(property, scenario)).toMatchObject({
      price: 140_000,
      monthlyRent: 850,
      monthlyCharges: 0,
    });
  });

  it('reports no sales for a property without a market', () => {
    expect(toFinanceInputs({ ...property, market: null })).toMatchObject({
      medianPriceM2: null,
      sampleCount: 0,
    });
  });
});
