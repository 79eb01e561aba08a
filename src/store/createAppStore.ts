import { configureStore } from '@reduxjs/toolkit';

import type { DataServices } from '@/services';

import { createPersistenceMiddleware } from './persistence/middleware';
import { rootReducer } from './rootReducer';

export function createAppStore(services: DataServices) {
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk the whole cache at each action. Immer already freezes the state.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createPersistenceMiddleware(services.storage)),
  });
}

export type AppStore = ReturnType<typeof createAppStore>;
export type AppDispatch = AppStore['dispatch'];
