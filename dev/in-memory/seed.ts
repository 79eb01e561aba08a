import {
  type ComparableSales,
  type Decision,
  EMPTY_SCENARIO,
  type FinancingProfile,
  type Property,
  type Scenario,
  type SearchArea,
  type User,
} from '@/api';

import { type Account, addAccount, INITIAL_TIME, TEST_LOGIN } from './accounts';
import type { InMemoryDatabase } from './api';
import { buildSampleProperties } from './properties';

/** The server's data at the start. Decisions, scenarios and notes are keyed by property id. */
export interface Seed {
  properties?: Property[];
  comparableSales?: ComparableSales;
  user?: Partial<User>;
  profile?: Partial<FinancingProfile>;
  area?: Partial<SearchArea>;
  decisions?: Record<string, Decision | Decision['value']>;
  scenarios?: Record<string, Partial<Scenario>>;
  notes?: Record<string, string>;
}

const NO_COMPARABLE_SALES: ComparableSales = { items: [], medianPriceM2: null };

/** A database with one account, that of `TEST_LOGIN`. */
export function seedDatabase(seed: Seed): { database: InMemoryDatabase; account: Account } {
  const database: InMemoryDatabase = {
    accounts: new Map(),
    properties: seed.properties ?? buildSampleProperties(),
    comparableSales: seed.comparableSales ?? NO_COMPARABLE_SALES,
  };
  const account = addAccount(database.accounts, TEST_LOGIN.email, TEST_LOGIN.password);
  Object.assign(account.user, { isOnboarded: true }, seed.user);
  Object.assign(account.profile, seed.profile);
  Object.assign(account.area, seed.area);

  const updatedAt = INITIAL_TIME;
  for (const [propertyId, decision] of Object.entries(seed.decisions ?? {})) {
    const values =
      typeof decision === 'string' ? { value: decision, priceAtDecision: null } : decision;
    account.decisions.set(propertyId, { propertyId, ...values, decidedAt: updatedAt });
  }
  for (const [propertyId, values] of Object.entries(seed.scenarios ?? {})) {
    account.scenarios.set(propertyId, { propertyId, ...EMPTY_SCENARIO, ...values, updatedAt });
  }
  for (const [propertyId, text] of Object.entries(seed.notes ?? {})) {
    account.notes.set(propertyId, { propertyId, text, updatedAt });
  }
  return { database, account };
}
