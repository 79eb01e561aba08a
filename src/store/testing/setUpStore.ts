import { createInMemoryServices } from '../../../dev/in-memory';
import { createAppStore } from '../createAppStore';
import { selectStackCards } from '../selectors/stack';
import { receiveProperties } from '../thunks/serverChanges';
import { openUserState } from '../thunks/session';
import { rebuildStack } from '../thunks/stack';

function openStore(services) {
  const store = createAppStore(services);
  store.dispatch(openUserState(services.account.user));
  return {
    storage: services.storage,
    dispatch: store.dispatch,
    getState: store.getState,
    select: (selector, ...parameters) => selector(store.getState(), ...parameters),
    getCardIds: () => selectStackCards(store.getState()).map(({ id }) => id),
    /** A new store on the same storage. */
    restart: () => openStore(services),
  };
}

/** A signed-in store with `properties` cached and no sync engine, as when the device is offline. */
export function setUpStore(properties, user = {}) {
  const store = openStore(createInMemoryServices({ user }));
  store.dispatch(receiveProperties(properties));
  store.dispatch(rebuildStack({ keepsTopCard: false }));
  return { ...store, ids: properties.map(({ id }) => id) };
}
