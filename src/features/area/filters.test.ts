import { DEFAULT_AREA } from '@/api';

import { countActiveFilters, describeFilters, parseMaxPrice } from './filters';

describe('describeFilters', () => {
  it.each([
    [{}, 'All types'],
    [{ propertyTypes: ['house'] }, 'House'],
    [{ propertyTypes: ['apartment', 'house'] }, '2 types'],
    [{ maxPrice: 200_000 }, 'Up to €200k'],
    [{ maxPrice: 200_000, hideUnderOffer: true, hideRenovation: true }, '3 filters'],
  ])('describes %j as "%s"', (filters, expectedText) => {
    expect(describeFilters({ ...DEFAULT_AREA, ...filters })).toBe(expectedText);
  });
});

describe('countActiveFilters', () => {
  it('counts a choice of types as one filter', () => {
    expect(countActiveFilters({ ...DEFAULT_AREA, propertyTypes: ['house', 'building'] })).toBe(1);
  });
});

describe('parseMaxPrice', () => {
  it.each(['150 000', '150,000', '150.000', '€150000'])('reads "%s"', (text) => {
    expect(parseMaxPrice(text)).toEqual({ maxPrice: 150_000 });
  });

  it('reads an empty field as no maximum', () => {
    expect(parseMaxPrice(' ')).toEqual({ maxPrice: null });
  });

  it.each(['cheap', '0', '999999999999'])('refuses "%s" with a message', (text) => {
    expect(parseMaxPrice(text)).toEqual({ error: expect.any(String) });
  });
});
