import { buildProperty } from '@/testing';

import { listWarnings } from './warnings';

const TODAY = new Date('2026-06-15T12:00:00Z');

function listWarningTexts(overrides, holdYears = 10) {
  return listWarnings(buildProperty(overrides), holdYears, TODAY).map(
    ({ title, message }) => `${title} ${message}`,
  );
}

test('an ordinary property has no warning', () => {
  expect(listWarningTexts({})).toEqual([]);
});

test.each([
  ['G', 'cannot be newly let since 1\u00a0January 2025, and the rent is frozen'],
  ['F', 'cannot be newly let from 1\u00a0January 2028, and the rent is frozen'],
  ['E', 'cannot be newly let from 1\u00a0January 2034'],
])('class %s states its letting ban and the year of the rules', (energyClass, consequences) => {
  expect(listWarningTexts({ energyClass })).toEqual([
    `Energy class ${energyClass}: ${consequences} (rules as of 2026).`,
  ]);
});

test('a ban that starts after the holding period is left out', () => {
  expect(listWarningTexts({ energyClass: 'E' }, 5)).toEqual([]);
});

test('a rent freeze is stated even when the ban starts after the holding period', () => {
  expect(listWarningTexts({ energyClass: 'F' }, 1)).toEqual([
    'Energy class F: the rent is frozen (rules as of 2026).',
  ]);
});

test('a restriction comes before the letting ban and the sitting tenant', () => {
  const texts = listWarningTexts({
    saleRestriction: 'auction',
    energyClass: 'G',
    isTenanted: true,
  });

  expect(texts.map((text) => text.split(':')[0])).toEqual([
    'Auction',
    'Energy class G',
    'Sitting tenant',
  ]);
});
