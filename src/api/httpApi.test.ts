import axios, { AxiosError } from 'axios';

import { DEFAULT_AREA } from './defaults';
import { getErrorMessage } from './errors';
import { createHttpApi } from './httpApi';
import { toStackQuery } from './stackQuery';

const API_URL = 'http://127.0.0.1:8500';

/** Replaces the transport only, so that axios still builds each request. */
function setUpApi() {
  const adapter = jest.fn(async () => ({ status: 200, headers: {}, data: '{"items":[]}' }));
  jest.replaceProperty(axios.defaults, 'adapter', adapter);
  return {
    api: createHttpApi(API_URL),
    getRequests: () => adapter.mock.calls.map(([config]) => config),
    failWith: (code, response) =>
      adapter.mockRejectedValue(new AxiosError('Failed', code, undefined, null, response)),
  };
}

afterEach(() => jest.restoreAllMocks());

test('a stack query repeats its types and leaves out what is unset', async () => {
  const { api, getRequests } = setUpApi();
  await api.getStack(toStackQuery({ ...DEFAULT_AREA, propertyTypes: ['house', 'building'] }));
  expect(axios.getUri(getRequests()[0])).toBe(
    `${API_URL}/stack?cityCode=2A004&radiusKm=20&types=house&types=building&hideUnderOffer=false&hideRenovation=false`,
  );
});

test('a property id cannot change the path', async () => {
  const { api, getRequests } = setUpApi();
  await api.getProperty('../account?x=');
  expect(getRequests()[0].url).toBe('/properties/..%2Faccount%3Fx%3D');
});

test('a request carries the token that was set when it was made', async () => {
  const { api, getRequests } = setUpApi();
  api.setToken('first');
  const logout = api.logout();
  api.setToken(null);
  await Promise.all([logout, api.getHealth()]);
  expect(getRequests().map(({ headers }) => headers.toJSON().Authorization)).toEqual([
    'Bearer first',
    undefined,
  ]);
});

test('a request times out after 15 s', async () => {
  const { api, getRequests } = setUpApi();
  await api.getHealth();
  expect(getRequests()[0].timeout).toBe(15_000);
});

test.each([
  ['no response', AxiosError.ERR_NETWORK, undefined, { kind: 'network', code: null }],
  ['a timeout', AxiosError.ETIMEDOUT, undefined, { kind: 'timeout', code: null }],
  ['a 503', undefined, { status: 503, data: { code: 'service_unavailable' } }, { kind: 'server' }],
  ["a proxy's 401", undefined, { status: 401, data: '<html>' }, { kind: 'server', code: null }],
  [
    'a refusal',
    undefined,
    { status: 409, data: { code: 'clock_skew', serverTime: '2027-01-10T09:00:00Z' } },
    { kind: 'refused', code: 'clock_skew', serverTime: '2027-01-10T09:00:00Z' },
  ],
])('%s becomes an ApiError', async (_, axiosCode, response, expectedError) => {
  const { api, failWith } = setUpApi();
  failWith(axiosCode, response);
  await expect(api.getAccount()).rejects.toMatchObject(expectedError);
});

test("the user's message never repeats the server's text", async () => {
  const { api, failWith } = setUpApi();
  failWith(undefined, {
    status: 401,
    data: { code: 'invalid_credentials', message: 'hash mismatch' },
  });
  expect(await api.getAccount().catch(getErrorMessage)).toBe('Wrong email address or password.');
});
