import { findLettingBan, isRentFrozen } from './lettingRules';

describe('findLettingBan', () => {
  const today = new Date(2026, 5, 15);

  it.each([
    ['G', 1, { startYear: 2025, isInForce: true }],
    ['F', 1, null],
    ['F', 2, { startYear: 2028, isInForce: false }],
    ['E', 7, null],
    ['E', 8, { startYear: 2034, isInForce: false }],
    ['D', 30, null],
    ['unknown', 30, null],
  ])('for class %s held %i years from 2026 is %j', (energyClass, holdYears, expectedBan) => {
    expect(findLettingBan(energyClass, holdYears, today)).toEqual(expectedBan);
  });

  it('is in force from the first day of its year', () => {
    expect(findLettingBan('F', 1, new Date(2028, 0, 1)).isInForce).toBe(true);
  });
});

describe('isRentFrozen', () => {
  it('holds for classes F and G only', () => {
    expect(['A', 'E', 'F', 'G', 'unknown'].filter(isRentFrozen)).toEqual(['F', 'G']);
  });
});
