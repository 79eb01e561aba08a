import * as formatModule from './format';

const format = { ...formatModule };

describe('formatters', () => {
  it.each([
    ['formatEuros', 150_000, '€150,000'],
    ['formatEuros', -318.42, '−€318'],
    ['formatSignedEuros', 850, '+€850'],
    ['formatMonthlyCashFlow', -1318.6, '−€1,319/mo'],
    ['formatCompactEuros', 850, '€850'],
    ['formatCompactEuros', 999.5, '€1k'],
    ['formatCompactEuros', 139_400, '€139k'],
    ['formatCompactEuros', -12_000, '−€12k'],
    ['formatCompactEuros', 999_500, '€1M'],
    ['formatCompactEuros', 1_250_000, '€1.25M'],
    ['formatPricePerM2', 3599.6, '€3,600/m²'],
    ['formatPercent', 5, '5.0\u00a0%'],
    ['formatPercent', -0.78, '−0.8\u00a0%'],
    ['formatSignedPercent', -14.29, '−14\u00a0%'],
    ['formatSignedPercent', 6.2, '+6\u00a0%'],
    ['formatRate', 3.65, '3.65\u00a0%'],
    ['formatRate', 30, '30\u00a0%'],
    ['formatSurface', 44.6, '45\u00a0m²'],
    ['formatDistance', 0.123, '120\u00a0m'],
    ['formatDistance', 0.998, '1\u00a0km'],
    ['formatDistance', 1.24, '1.2\u00a0km'],
    ['formatNumber', 1250.5, '1,250.5'],
  ])('%s(%p) is %p', (name, value, expectedText) => {
    expect(format[name](value)).toBe(expectedText);
  });

  it.each([
    ['formatEuros', '€0'],
    ['formatSignedEuros', '€0'],
    ['formatPercent', '0.0\u00a0%'],
    ['formatSignedPercent', '0\u00a0%'],
  ])('%s omits the sign of a value that rounds to zero', (name, expectedText) => {
    const texts = [-0.04, -0, 0.04].map((value) => format[name](value));

    expect(texts).toEqual([expectedText, expectedText, expectedText]);
  });

  it.each(['formatEuros', 'formatCompactEuros', 'formatPercent', 'formatSurface'])(
    '%s displays a null or non-finite value as n/a',
    (name) => {
      expect([null, NaN, -Infinity].map((value) => format[name](value))).toEqual([
        'n/a',
        'n/a',
        'n/a',
      ]);
    },
  );
});

describe('formatCount', () => {
  it.each([
    [1, '1 property'],
    [0, '0 properties'],
    [1250, '1,250 properties'],
  ])('formats %i as %p', (count, expectedText) => {
    expect(format.formatCount(count, 'property', 'properties')).toBe(expectedText);
  });
});
