import { type Api, ApiError, type ComparableSales, type Property, type StackQuery } from '@/api';
import { computeMarketGapPct, computeRankingScore, toFinanceInputs } from '@/finance';
import { matchesArea } from '@/store/matchesArea';

import { type Accounts, addAccount, findAccountByToken, toSession } from './accounts';
import { CITIES } from './cities';

/** What the stand-in serves. A test may change it between two requests. */
export interface InMemoryDatabase {
  accounts: Accounts;
  properties: Property[];
  comparableSales: ComparableSales;
}

function requireFound<Item>(item: Item | undefined): Item {
  if (item === undefined) throw new ApiError('refused', { code: 'not_found' });
  return item;
}

function locateCity(cityCode: string) {
  const { name, lat, lon } = requireFound(CITIES.find(({ code }) => code === cityCode));
  return { cityName: name, lat, lon };
}

const normaliseName = (name: string) =>
  name
    .normalize('NFD')
    .replace(/[^a-z0-9]/gi, '')
    .toLowerCase();
const getServerTime = () => new Date().toISOString();

/** Serves the whole stack as one page, and lets the last write win whatever its time. */
export function createInMemoryApi(database: InMemoryDatabase): Api {
  const { accounts } = database;
  let token: string | null = null;
  const getAccount = () => findAccountByToken(accounts, token);

  function rankStack({ types, ...query }: StackQuery) {
    const { decisions, profile } = getAccount();
    const area = { ...query, ...locateCity(query.cityCode), propertyTypes: types };
    return database.properties
      .filter((property) => matchesArea(property, area))
      .filter(({ id }) => (decisions.get(id)?.value ?? 'none') === 'none')
      .map((property) => ({
        ...property,
        score: computeRankingScore(toFinanceInputs(property), profile),
      }))
      .sort((left, right) => (right.score ?? -1) - (left.score ?? -1));
  }

  return {
    setToken(newToken) {
      token = newToken;
    },
    getHealth: async () => ({ status: 'ok', serverTime: getServerTime() }),

    register: async ({ email, password }) => toSession(addAccount(accounts, email, password)),
    async login({ email, password }) {
      const account = accounts.get(email);
      if (account?.password === password) return toSession(account);
      throw new ApiError('refused', { code: 'invalid_credentials' });
    },
    async loginWithProvider({ idToken, disclaimerAccepted }) {
      const email = idToken.replace('dev:', '');
      const account = accounts.get(email);
      if (account || disclaimerAccepted)
        return toSession(account ?? addAccount(accounts, email, null));
      throw new ApiError('refused', { code: 'disclaimer_required' });
    },
    logout: async () => {},
    requestVerificationEmail: async () => {},
    requestPasswordResetEmail: async () => {},

    getAccount: async () => getAccount().user,
    updateAccount: async (update) =>
      (getAccount().user = Object.assign({}, getAccount().user, update)),
    deleteAccount: async () => void accounts.delete(getAccount().user.email),
    async exportAccount() {
      const { user, profile, area, decisions, scenarios, notes } = getAccount();
      return {
        user,
        profile,
        area,
        decisions: [...decisions.values()],
        scenarios: [...scenarios.values()],
        notes: [...notes.values()],
        sessions: [],
        providerSubject: null,
        exportedAt: getServerTime(),
      };
    },

    getProfile: async () => getAccount().profile,
    putProfile: async (update) => ({ ...Object.assign(getAccount().profile, update) }),
    getArea: async () => getAccount().area,
    putArea: async (update) => ({
      ...Object.assign(getAccount().area, update, locateCity(update.cityCode)),
    }),
    getCities: async (query = '') =>
      CITIES.filter(({ name, postcodes }) =>
        normaliseName(name + postcodes).includes(normaliseName(query)),
      ),

    async getStack(query) {
      const items = rankStack(query);
      const isCatalogueEmpty = database.properties.length === 0;
      return { items, nextCursor: null, totalCount: items.length, isCatalogueEmpty };
    },
    getStackCount: async (query) => rankStack(query).length,
    getStackPins: async (query) =>
      rankStack(query).map((property) => {
        const { id, lat, lon, price } = property;
        return {
          id,
          lat,
          lon,
          price,
          marketGapPct: computeMarketGapPct(toFinanceInputs(property)),
        };
      }),
    getProperty: async (propertyId) =>
      requireFound(database.properties.find(({ id }) => id === propertyId)),
    getProperties: async (propertyIds) =>
      database.properties.filter(({ id }) => propertyIds.includes(id)),
    getComparableSales: async () => database.comparableSales,

    async postDecisions(decisions) {
      for (const decision of decisions) getAccount().decisions.set(decision.propertyId, decision);
      return { unknownPropertyIds: [], serverTime: getServerTime() };
    },
    async getDecisions() {
      const items = [...getAccount().decisions.values()];
      return { items, nextCursor: 'end', hasMore: false, serverTime: getServerTime() };
    },
    getScenarios: async () => [...getAccount().scenarios.values()],
    async putScenario(propertyId, update) {
      getAccount().scenarios.set(propertyId, { ...update, propertyId });
      return { ...update, propertyId };
    },
    getNotes: async () => [...getAccount().notes.values()],
    async putNote(propertyId, update) {
      getAccount().notes.set(propertyId, { ...update, propertyId });
      return { ...update, propertyId };
    },
  };
}
