import { sortItems } from './sortItems';

const buildItem = (name, value) => ({
  name,
  property: { price: value },
  metrics: { score: value, cashFlowMonthly: value, grossYieldPct: value },
});

const sortNames = (items, key, direction) =>
  sortItems(items, { key, direction }).map(({ name }) => name);

describe.each(['score', 'cashFlow', 'grossYield', 'price'])('by %s', (key) => {
  const items = [buildItem('middle', 2), buildItem('high', 3), buildItem('low', 1)];

  test('descending puts the highest first', () => {
    expect(sortNames(items, key, 'descending')).toEqual(['high', 'middle', 'low']);
  });

  test('ascending puts the lowest first', () => {
    expect(sortNames(items, key, 'ascending')).toEqual(['low', 'middle', 'high']);
  });
});

test.each(['ascending', 'descending'])('an unknown value comes last when %s', (direction) => {
  const items = [buildItem('unknown', null), buildItem('negative', -5), buildItem('positive', 5)];
  expect(sortNames(items, 'cashFlow', direction).at(-1)).toBe('unknown');
});
