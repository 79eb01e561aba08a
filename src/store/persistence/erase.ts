import type { KeyValueStorage } from '@/services';

import type { UserState } from '../rootReducer';
import { getSliceKey, getUserPrefix, SESSION_KEY } from './format';

export function eraseUserState(
  storage: KeyValueStorage,
  userId: string,
  keptSlices: (keyof UserState)[],
): void {
  const userPrefix = getUserPrefix(userId);
  const keptPrefixes = keptSlices.map((name) => getSliceKey(userId, name));
  storage.remove(SESSION_KEY);
  for (const key of storage.getAllKeys()) {
    const isKept = keptPrefixes.some((prefix) => key.startsWith(prefix));
    if (key.startsWith(userPrefix) && !isKept) storage.remove(key);
  }
}
