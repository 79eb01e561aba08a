import * as fc from 'fast-check';

import { formatEuros, formatRate } from './format';
import { formatNumberEntry, parseNumber } from './parseNumber';

const EURO_RULES = { unit: 'euros', minimum: -1e9, maximum: 1e9 };
const PERCENT_RULES = { unit: 'percent', minimum: -100, maximum: 100 };
const YEAR_RULES = { unit: 'plain', minimum: 5, maximum: 30, isInteger: true };
const PROPERTY_TEST_OPTIONS = { seed: 2026, numRuns: 2000 };

describe('parseNumber in euros', () => {
  it.each([
    ...['150000', '150 000', '150,000', '150.000', '€150000', '€ 150 000', '150000€'],
    ...['150\u202f000\u00a0€', ' 150 000 euros ', '150000 EUR', '+150000', '150,000.00', '150000,'],
  ])('reads %p as 150000', (text) => {
    expect(parseNumber(text, EURO_RULES)).toEqual({ isValid: true, value: 150_000 });
  });

  it.each([
    ['1,250,000', 1_250_000],
    ['1.250,50', 1250.5],
    ['1 250.5', 1250.5],
    ['62,5', 62.5],
    ['−€200', -200],
    ['€-200', -200],
    ['-0', 0],
  ])('reads %p as %p', (text, value) => {
    expect(parseNumber(text, EURO_RULES)).toEqual({ isValid: true, value });
  });

  it.each([
    ...['abc', '150k', '1e5', '0x10', 'Infinity', '€', '-', '.', '5-', '--5', '5 %', '$150'],
    ...['15 00', '1,50,000', '1,2345', '0.500', '1,250.500', '1,250,50', '1..5', '1\u0000'],
  ])('rejects %p as malformed', (text) => {
    expect(parseNumber(text, EURO_RULES)).toMatchObject({ isValid: false, cause: 'malformed' });
  });

  it('reads any amount with any grouping and a different decimal mark', () => {
    const separatorsArbitrary = fc.constantFrom(',.', '.,', ' ,', ' .', '\u202f,');
    const centsArbitrary = fc.integer({ min: 0, max: 2e9 });
    const property = fc.property(centsArbitrary, separatorsArbitrary, (cents, [group, decimal]) => {
      const [integerPart, fraction] = (cents / 100).toFixed(2).split('.');
      const text = integerPart.replace(/\B(?=(\d{3})+$)/g, group) + decimal + fraction;
      expect(parseNumber(text, EURO_RULES).value).toBe(cents / 100);
    });
    fc.assert(property, PROPERTY_TEST_OPTIONS);
  });

  it('reads back a displayed amount and a field entry', () => {
    const property = fc.property(fc.integer({ min: -1e9, max: 1e9 }), (amount) => {
      expect(parseNumber(formatEuros(amount), EURO_RULES).value).toBe(amount);
      expect(parseNumber(formatNumberEntry(amount, 'euros'), EURO_RULES).value).toBe(amount);
    });
    fc.assert(property, PROPERTY_TEST_OPTIONS);
  });
});

describe('parseNumber in percent', () => {
  it.each([
    ['3,6', 3.6],
    ['3.6', 3.6],
    ['3,6 %', 3.6],
    ['3.6%', 3.6],
    ['3,125', 3.125],
    [',5', 0.5],
    ['-1', -1],
  ])('reads %p as %p', (text, value) => {
    expect(parseNumber(text, PERCENT_RULES)).toEqual({ isValid: true, value });
  });

  it.each(['3 6', '3,6,1', '€3', '%'])('rejects %p as malformed', (text) => {
    expect(parseNumber(text, PERCENT_RULES)).toMatchObject({ isValid: false, cause: 'malformed' });
  });

  it('reads back a displayed rate and a field entry', () => {
    const property = fc.property(fc.integer({ min: -10_000, max: 10_000 }), (hundredths) => {
      const rate = hundredths / 100;
      expect(parseNumber(formatRate(rate), PERCENT_RULES).value).toBe(rate);
      expect(parseNumber(formatNumberEntry(rate, 'percent'), PERCENT_RULES).value).toBe(rate);
    });
    fc.assert(property, PROPERTY_TEST_OPTIONS);
  });
});

describe('parseNumber errors', () => {
  it.each([
    ['  ', EURO_RULES, 'empty', 'Enter an amount such as 1,250'],
    ['three', PERCENT_RULES, 'malformed', 'That is not a percentage such as 3.6'],
    ['-5', { ...EURO_RULES, minimum: 1000 }, 'tooSmall', 'Enter at least €1,000'],
    ['31', YEAR_RULES, 'tooLarge', 'Enter at most 30'],
    ['20,5', YEAR_RULES, 'notInteger', 'Enter a whole number'],
  ])('names the cause for %p', (text, rules, cause, message) => {
    expect(parseNumber(text, rules)).toEqual({ isValid: false, cause, message });
  });

  it('rejects very long text', () => {
    expect(parseNumber('1 000'.repeat(200_000), EURO_RULES).cause).toBe('malformed');
  });

  it('gives any text a value in range or a message', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(...'0123456789 .,-−+€%e') });
    const property = fc.property(textArbitrary, (text) => {
      const result = parseNumber(text, { ...EURO_RULES, minimum: 0 });
      expect(
        result.isValid ? result.value >= 0 && result.value <= 1e9 : result.message,
      ).toBeTruthy();
    });
    fc.assert(property, PROPERTY_TEST_OPTIONS);
  });
});
