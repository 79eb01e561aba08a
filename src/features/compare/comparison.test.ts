import { DEFAULT_PROFILE, EMPTY_SCENARIO } from '@/api';

import { buildComparison } from './comparison';
import { buildProperty } from '../../../dev/in-memory';

const TODAY = new Date(2026, 5, 15);

/** The cells of the row of `figure`, with the best ones in brackets. */
function compareFigure(figure, columns) {
  const items = columns.map(({ scenario, ...overrides }) => ({
    property: buildProperty(overrides),
    scenario: scenario ? { ...EMPTY_SCENARIO, ...scenario } : null,
  }));
  const { cells } = buildComparison(items, DEFAULT_PROFILE, TODAY).find(
    (row) => row.figure === figure,
  );
  return cells.map(({ text, isBest }) => (isBest ? `[${text}]` : text).replace('\u00a0', ' '));
}

describe('buildComparison', () => {
  it.each([
    ['price', ['€150,000', '[€128,900]']],
    ['pricePerM2', ['€3,000', '[€2,578]']],
    ['marketGapPct', ['−14 %', '[−26 %]']],
    ['cashFlowMonthly', ['−€318', '[−€200]']],
    ['grossYieldPct', ['6.3 %', '[7.3 %]']],
    ['netYieldPct', ['4.9 %', '[5.7 %]']],
    ['score', ['50', '[60]']],
  ])('marks the cheaper of two equal properties as best for %s', (figure, expectedCells) => {
    expect(compareFigure(figure, [{}, { price: 128_900 }])).toEqual(expectedCells);
  });

  it('ranks energy class A above the others and ignores an unknown class', () => {
    const columns = [{ energyClass: 'G' }, { energyClass: 'A' }, { energyClass: 'unknown' }];

    expect(compareFigure('energyRank', columns)).toEqual(['G', '[A]', 'n/a']);
  });

  it('ranks a later letting ban above an earlier one', () => {
    const columns = ['G', 'F', 'E', 'D'].map((energyClass) => ({ energyClass }));

    expect(compareFigure('banYear', columns)).toEqual(['In force', '2028', '2034', '[None]']);
  });

  it('never marks a restricted sale as best', () => {
    const columns = [{ price: 60_000, saleRestriction: 'life_annuity' }, {}, { price: 160_000 }];

    expect(compareFigure('price', columns)).toEqual(['€60,000', '[€150,000]', '€160,000']);
  });

  it('uses the scenario of each property', () => {
    const columns = [{ scenario: { priceOffered: 120_000 } }, { price: 140_000 }];

    expect(compareFigure('price', columns)).toEqual(['[€120,000]', '€140,000']);
  });

  it('marks every best value that is displayed the same', () => {
    const columns = [{ price: 150_000 }, { price: 150_100 }, { price: 200_000 }];

    expect(compareFigure('grossYieldPct', columns)).toEqual(['[6.3 %]', '[6.3 %]', '4.7 %']);
  });

  it('marks nothing in a row of equal values', () => {
    expect(compareFigure('surfaceM2', [{}, {}])).toEqual(['50 m²', '50 m²']);
  });

  it('marks nothing when only one value is known', () => {
    expect(compareFigure('score', [{}, { estRentMonthly: null }])).toEqual(['50', 'n/a']);
  });

  it('marks nothing when no value is known', () => {
    expect(compareFigure('marketGapPct', [{ market: null }, { market: null }])).toEqual([
      'n/a',
      'n/a',
    ]);
  });

  it('abbreviates a price of a million or more', () => {
    expect(compareFigure('price', [{}, { price: 1_250_000 }])[1]).toBe('€1.25M');
  });
});
