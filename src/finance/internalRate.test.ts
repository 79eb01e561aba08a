import * as fc from 'fast-check';

import { solveInternalRate } from './internalRate';
import { PROPERTY_TEST_OPTIONS } from './testing/arbitraries';

describe('solveInternalRate', () => {
  it('matches the rate published for numpy-financial irr', () => {
    expect(solveInternalRate([-100, 39, 59, 55, 20], -0.99, 10)).toBeCloseTo(0.28095, 5);
  });

  it.each([
    ['all negative', [-100, -10, -10]],
    ['all positive', [0, 10, 10]],
    ['all zero', [0, 0, 0]],
  ])('is null when the flows are %s', (_name, flows) => {
    expect(solveInternalRate(flows, -0.99, 10)).toBeNull();
  });

  it('is null when the rate is outside the bounds', () => {
    expect(solveInternalRate([-100, 300], -0.5, 1)).toBeNull();
  });

  it('recovers the rate at which a single deposit grew', () => {
    const rateArbitrary = fc.double({ min: -0.3, max: 0.2, noNaN: true });
    const periodCountArbitrary = fc.integer({ min: 1, max: 360 });
    const property = fc.property(rateArbitrary, periodCountArbitrary, (rate, periodCount) => {
      const flows = [-1000, ...Array(periodCount - 1).fill(0), 1000 * (1 + rate) ** periodCount];
      expect(solveInternalRate(flows, -0.32, 0.22)).toBeCloseTo(rate, 9);
    });
    fc.assert(property, PROPERTY_TEST_OPTIONS);
  });
});
