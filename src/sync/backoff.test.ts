import { computeRetryDelayMs } from './backoff';

afterEach(() => jest.restoreAllMocks());

test('the delay doubles with each failure, up to a minute', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  expect([1, 2, 3, 7, 5000].map(computeRetryDelayMs)).toEqual([1000, 2000, 4000, 60_000, 60_000]);
});

test('jitter shortens the delay by at most half', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);
  expect(computeRetryDelayMs(3)).toBe(2000);
});
