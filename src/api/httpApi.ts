import { AxiosError, create as createAxios, isAxiosError } from 'axios';

import type { Api } from './api';
import { ApiError } from './errors';
import type { ErrorResponse } from './types';

const REQUEST_TIMEOUT_MS = 15_000;

function toApiError(error: unknown): unknown {
  if (!isAxiosError<Partial<ErrorResponse> | null>(error)) return error;
  const { response } = error;
  if (error.code === AxiosError.ETIMEDOUT) return new ApiError('timeout');
  if (!response) return new ApiError('network');
  // A 4xx without our error body comes from a proxy, and says nothing about the request itself.
  if (response.status < 500 && response.data?.code) return new ApiError('refused', response.data);
  return new ApiError('server', { message: `Unexpected response with status ${response.status}` });
}

export function createHttpApi(apiUrl: string): Api {
  const client = createAxios({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    // Repeats an array parameter (`types=a&types=b`), as FastAPI expects.
    paramsSerializer: { indexes: null },
  });

  async function send<Body>(method: string, url: string, data?: object, params?: object) {
    try {
      return (await client.request<Body>({ method, url, data, params })).data;
    } catch (error) {
      throw toApiError(error);
    }
  }
  const get = <Body>(url: string, params?: object) => send<Body>('GET', url, undefined, params);
  const getItems = async <Item>(url: string, params?: object) =>
    (await get<{ items: Item[] }>(url, params)).items;

  return {
    setToken(token) {
      client.defaults.headers.common.Authorization = token && `Bearer ${token}`;
    },

    getHealth: () => get('/health'),

    register: (registration) => send('POST', '/auth/register', registration),
    login: (credentials) => send('POST', '/auth/login', credentials),
    loginWithProvider: (credentials) => send('POST', '/auth/third-party', credentials),
    logout: () => send('POST', '/auth/logout'),
    requestVerificationEmail: (email) => send('POST', '/auth/verification-emails', { email }),
    requestPasswordResetEmail: (email) => send('POST', '/auth/password-reset-emails', { email }),

    getAccount: () => get('/account'),
    updateAccount: (update) => send('PATCH', '/account', update),
    deleteAccount: () => send('DELETE', '/account'),
    exportAccount: () => get('/account/export'),

    getProfile: () => get('/profile'),
    putProfile: (update) => send('PUT', '/profile', update),
    getArea: () => get('/area'),
    putArea: (update) => send('PUT', '/area', update),
    getCities: (query) => getItems('/cities', { q: query }),

    getStack: (query, cursor) => get('/stack', { ...query, cursor }),
    getStackCount: async (query) =>
      (await get<{ totalCount: number }>('/stack/count', query)).totalCount,
    getStackPins: (query) => getItems('/stack/pins', query),
    // An id can come from a deep link, so it must not be able to change the path.
    getProperty: (propertyId) => get(`/properties/${encodeURIComponent(propertyId)}`),
    getProperties: (propertyIds) => getItems('/properties', { ids: propertyIds }),
    getComparableSales: (propertyId) => get(`/properties/${propertyId}/comparable-sales`),

    postDecisions: (decisions) => send('POST', '/decisions', { decisions }),
    getDecisions: (cursor) => get('/decisions', { cursor }),
    getScenarios: () => getItems('/scenarios'),
    putScenario: (propertyId, update) => send('PUT', `/scenarios/${propertyId}`, update),
    getNotes: () => getItems('/notes'),
    putNote: (propertyId, update) => send('PUT', `/notes/${propertyId}`, update),
  };
}
