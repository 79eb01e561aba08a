import type { Api } from './api';
import { createHttpClient } from './httpClient';

export function createHttpApi(apiUrl: string): Api {
  const { setToken, send } = createHttpClient(apiUrl);

  return {
    setToken,

    getHealth: () => send('get', '/health'),

    register: (body) => send('post', '/auth/register', { body }),
    login: (body) => send('post', '/auth/login', { body }),
    loginWithProvider: (body) => send('post', '/auth/third-party', { body }),
    logout: () => send('post', '/auth/logout'),
    requestVerificationEmail: (email) =>
      send('post', '/auth/verification-emails', { body: { email } }),
    requestPasswordResetEmail: (email) =>
      send('post', '/auth/password-reset-emails', { body: { email } }),

    getAccount: () => send('get', '/account'),
    updateAccount: (body) => send('patch', '/account', { body }),
    deleteAccount: () => send('delete', '/account'),
    exportAccount: () => send('get', '/account/export'),

    getProfile: () => send('get', '/profile'),
    putProfile: (body) => send('put', '/profile', { body }),
    getArea: () => send('get', '/area'),
    putArea: (body) => send('put', '/area', { body }),
    getCities: async (q) => (await send('get', '/cities', { query: { q } })).items,

    getStack: (query, cursor) => send('get', '/stack', { query: { ...query, cursor } }),
    getStackCount: async (query) => (await send('get', '/stack/count', { query })).totalCount,
    getStackPins: async (query) => (await send('get', '/stack/pins', { query })).items,
    getProperty: (propertyId) => send('get', '/properties/{propertyId}', { propertyId }),
    getProperties: async (ids) => (await send('get', '/properties', { query: { ids } })).items,
    getComparableSales: (propertyId) =>
      send('get', '/properties/{propertyId}/comparable-sales', { propertyId }),

    postDecisions: (decisions) => send('post', '/decisions', { body: { decisions } }),
    getDecisions: (cursor) => send('get', '/decisions', { query: { cursor } }),
    getScenarios: async () => (await send('get', '/scenarios')).items,
    putScenario: (propertyId, body) => send('put', '/scenarios/{propertyId}', { propertyId, body }),
    getNotes: async () => (await send('get', '/notes')).items,
    putNote: (propertyId, body) => send('put', '/notes/{propertyId}', { propertyId, body }),
  };
}
