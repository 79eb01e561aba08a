import { findPriceCut, findPriceCutSinceDecision } from './priceCut';

describe('findPriceCut', () => {
  it('measures a cut against the previous price', () => {
    expect(findPriceCut(200_000, 190_000)).toEqual({ amount: -10_000, changePct: -5 });
  });

  it.each([null, 190_000, 180_000])('is null for €190,000 after a price of %p', (previousPrice) => {
    expect(findPriceCut(previousPrice, 190_000)).toBeNull();
  });
});

describe('findPriceCutSinceDecision', () => {
  it('reports a cut of exactly 3 %', () => {
    expect(findPriceCutSinceDecision(100_000, 97_000)).toEqual({ amount: -3000, changePct: -3 });
  });

  it('ignores a smaller cut', () => {
    expect(findPriceCutSinceDecision(100_000, 97_001)).toBeNull();
  });
});
