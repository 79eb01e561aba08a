import { DEFAULT_PROFILE, LIMITS } from '@/api';

import { profileSchema, toFormValues } from './schema';

const parseWith = (fields) =>
  profileSchema.safeParse({ ...toFormValues(DEFAULT_PROFILE), ...fields });

it('reads back the profile that filled the form', () => {
  const profile = {
    ...DEFAULT_PROFILE,
    downPayment: 1234.5,
    loanRatePct: 3.125,
    priceGrowthPct: -0.5,
  };
  expect(profileSchema.parse(toFormValues(profile))).toEqual(profile);
});

describe.each(Object.entries(LIMITS.profile))('%s', (name, { min, max }) => {
  it.each([min, max])('accepts the server’s limit %d', (limit) => {
    expect(parseWith({ [name]: String(limit) }).data[name]).toBe(limit);
  });

  it.each([min - 1, max + 1])('refuses %d', (value) => {
    expect(parseWith({ [name]: String(value) }).error.issues).toMatchObject([{ path: [name] }]);
  });
});

it.each(['termYears', 'holdYears'])('refuses a fraction in %s', (name) => {
  expect(parseWith({ [name]: '12.5' }).error.issues[0].message).toBe('Enter a whole number');
});
