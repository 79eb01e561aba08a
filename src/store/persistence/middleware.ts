import type { Middleware } from '@reduxjs/toolkit';

import type { KeyValueStorage } from '@/services';

import { type RootState, userStateRestored } from '../rootReducer';
import { COLLECTIONS, DOCUMENTS, getSliceKey, SESSION_KEY } from './format';

type Collection = Record<string, unknown>;

function writeCollectionChanges(
  storage: KeyValueStorage,
  sliceKey: string,
  before: Collection,
  after: Collection,
): void {
  if (before === after) return;
  for (const id in after) {
    if (after[id] !== before[id]) storage.set(`${sliceKey}/${id}`, JSON.stringify(after[id]));
  }
  for (const id in before) {
    if (!(id in after)) storage.remove(`${sliceKey}/${id}`);
  }
}

/**
 * The order of the writes makes a kill between any two harmless: a record is confirmed before it
 * leaves the queue, and a property is stored before the stack that names it.
 */
function writeChanges(storage: KeyValueStorage, before: RootState, after: RootState): void {
  const { user } = after.session;
  if (!user) return;
  if (user !== before.session.user) storage.set(SESSION_KEY, JSON.stringify(user));
  for (const name of COLLECTIONS) {
    writeCollectionChanges(storage, getSliceKey(user.id, name), before[name], after[name]);
  }
  for (const name of DOCUMENTS) {
    if (after[name] !== before[name]) {
      storage.set(getSliceKey(user.id, name), JSON.stringify(after[name]));
    }
  }
}

/** Stores what an action changed before its `dispatch` returns. */
export function createPersistenceMiddleware(
  storage: KeyValueStorage,
): Middleware<object, RootState> {
  return (store) => (next) => (action) => {
    const before = store.getState();
    const result = next(action);
    if (!userStateRestored.match(action)) writeChanges(storage, before, store.getState());
    return result;
  };
}
