import { classifyMarketGap, computeMarketGapPct } from './market';
import { EXAMPLE_INPUTS } from './testing/examples';

describe('computeMarketGapPct', () => {
  it('compares the price per m² with a median of five sales', () => {
    expect(computeMarketGapPct({ ...EXAMPLE_INPUTS, sampleCount: 5 })).toBeCloseTo(-14.29);
  });

  it.each([{ sampleCount: 4 }, { medianPriceM2: null }, { surfaceM2: null }, { surfaceM2: 0 }])(
    'is null with %j',
    (changes) => {
      expect(computeMarketGapPct({ ...EXAMPLE_INPUTS, ...changes })).toBeNull();
    },
  );

  it('is exact on the boundary of a position with a fractional surface', () => {
    const inputs = { ...EXAMPLE_INPUTS, price: 105_210, surfaceM2: 33.4, medianPriceM2: 3000 };

    expect(computeMarketGapPct(inputs)).toBe(5);
  });
});

describe('classifyMarketGap', () => {
  it.each([
    [-5.01, 'below'],
    [-5, 'inLine'],
    [5, 'inLine'],
    [5.01, 'above'],
  ])('classifies %p as %s', (marketGapPct, expectedPosition) => {
    expect(classifyMarketGap(marketGapPct)).toBe(expectedPosition);
  });
});
