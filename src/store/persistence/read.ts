import type { User } from '@/api';
import type { KeyValueStorage } from '@/services';

import { INITIAL_STATE, type UserState } from '../rootReducer';
import { COLLECTIONS, DOCUMENTS, getSliceKey, SESSION_KEY } from './format';

/** Null for a missing or corrupt value. */
function readObject(storage: KeyValueStorage, key: string): object | null {
  try {
    const value: unknown = JSON.parse(storage.getString(key) ?? 'null');
    return typeof value === 'object' ? value : null;
  } catch {
    return null;
  }
}

/** A field that a later release adds takes its initial value. */
function readDocument(storage: KeyValueStorage, key: string, initialValue: object): object {
  const value = readObject(storage, key);
  if (Array.isArray(initialValue)) return Array.isArray(value) ? value : initialValue;
  return { ...initialValue, ...value };
}

export function readSignedInUser(storage: KeyValueStorage): User | null {
  return readObject(storage, SESSION_KEY) as User | null;
}

/** A corrupt entry is dropped alone, and is fetched again if the server has it. */
export function readUserState(storage: KeyValueStorage, userId: string): UserState {
  const slices: Record<string, object> = {};
  for (const name of DOCUMENTS) {
    slices[name] = readDocument(storage, getSliceKey(userId, name), INITIAL_STATE[name]);
  }

  const allKeys = storage.getAllKeys();
  for (const name of COLLECTIONS) {
    const prefix = `${getSliceKey(userId, name)}/`;
    const entries: Record<string, object> = {};
    for (const key of allKeys.filter((candidate) => candidate.startsWith(prefix))) {
      const entry = readObject(storage, key);
      if (entry) {
        entries[key.slice(prefix.length)] = entry;
      } else {
        // Without its checkpoints, the device fetches everything again.
        storage.remove(getSliceKey(userId, 'checkpoints'));
        storage.remove(key);
        slices.checkpoints = INITIAL_STATE.checkpoints;
      }
    }
    slices[name] = entries;
  }
  return slices as UserState;
}
