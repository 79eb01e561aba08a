import {
  ApiError,
  DEFAULT_AREA,
  DEFAULT_PROFILE,
  type Session,
  type StoredArea,
  type StoredDecision,
  type StoredNote,
  type StoredProfile,
  type StoredScenario,
  type User,
} from '@/api';

export const TEST_LOGIN = { email: 'investor@example.com', password: 'rendita-sample' };

/** The time of an account's defaults, which is older than any edit. */
export const INITIAL_TIME = '2026-01-01T00:00:00.000Z';

export interface Account {
  user: User;
  password: string | null;
  profile: StoredProfile;
  area: StoredArea;
  decisions: Map<string, StoredDecision>;
  scenarios: Map<string, StoredScenario>;
  notes: Map<string, StoredNote>;
}

/** The accounts by email address. A token is the user's id. */
export type Accounts = Map<string, Account>;

let createdCount = 0;

export function addAccount(accounts: Accounts, email: string, password: string | null): Account {
  if (accounts.has(email)) throw new ApiError('refused', { code: 'email_taken' });
  createdCount += 1;
  const userId = `user-${createdCount}`;
  const account: Account = {
    user: {
      id: userId,
      email,
      authProvider: password === null ? 'thirdParty' : 'password',
      theme: 'system',
      isEmailVerified: true,
      isOnboarded: false,
      createdAt: INITIAL_TIME,
      disclaimerAcceptedAt: INITIAL_TIME,
      updatedAt: INITIAL_TIME,
    },
    password,
    profile: { ...DEFAULT_PROFILE, userId, updatedAt: INITIAL_TIME },
    area: { ...DEFAULT_AREA, userId, updatedAt: INITIAL_TIME },
    decisions: new Map(),
    scenarios: new Map(),
    notes: new Map(),
  };
  accounts.set(email, account);
  return account;
}

export function findAccountByToken(accounts: Accounts, token: string | null): Account {
  const account = [...accounts.values()].find(({ user }) => user.id === token);
  if (account) return account;
  throw new ApiError('refused', { code: token === null ? 'unauthenticated' : 'account_deleted' });
}

export function toSession({ user }: Account): Session {
  return { token: user.id, user };
}
