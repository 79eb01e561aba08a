import { createAmountAxis, listYearTicks } from './axis';

test.each([
  [
    [8_000, 87_700],
    [0, 50_000, 100_000],
  ],
  [
    [20_000, 58_000],
    [0, 20_000, 40_000, 60_000],
  ],
  [
    [1_200_000, 2_900_000],
    [0, 1_000_000, 2_000_000, 3_000_000],
  ],
  [
    [-90_000, 40_000],
    [-50_000, 0, 50_000],
  ],
  [
    [0, 0],
    [0, 10_000],
  ],
])('amounts %j get the round ticks %j', (amounts, expectedTicks) => {
  expect(createAmountAxis(amounts).ticks).toEqual(expectedTicks);
});

test('the axis reaches down to a negative amount', () => {
  expect(createAmountAxis([-12_000, 70_000]).minimum).toBe(-12_000);
});

test.each([
  [10, [0, 5, 10]],
  [25, [0, 12, 25]],
  [1, [0, 1]],
])('a holding period of %i years has the ticks %j', (lastYear, expectedTicks) => {
  expect(listYearTicks(lastYear)).toEqual(expectedTicks);
});
