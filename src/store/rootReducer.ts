import {
  combineSlices,
  createAction,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { DataServices } from '@/services';

import { citiesSlice, comparableSalesSlice, propertiesSlice } from './slices/catalogue';
import { checkpointsSlice } from './slices/checkpoints';
import { clockSlice } from './slices/clock';
import { confirmedSlice } from './slices/confirmed';
import { connectionSlice } from './slices/connection';
import { historySlice } from './slices/history';
import { preferencesSlice } from './slices/preferences';
import { queueSlice } from './slices/queue';
import { sessionEnded, sessionSlice } from './slices/session';
import { stackSlice } from './slices/stack';

const reduceSlices = combineSlices(
  checkpointsSlice,
  citiesSlice,
  clockSlice,
  comparableSalesSlice,
  confirmedSlice,
  connectionSlice,
  historySlice,
  preferencesSlice,
  propertiesSlice,
  queueSlice,
  sessionSlice,
  stackSlice,
);

export type RootState = ReturnType<typeof reduceSlices>;

/** The slices that belong to the signed-in user. */
export type UserState = Omit<RootState, 'session' | 'connection'>;

export type AppThunk<Result = void> = ThunkAction<Result, RootState, DataServices, UnknownAction>;

export const INITIAL_STATE = reduceSlices(undefined, { type: 'initialised' });

export const userStateRestored = createAction<UserState>('userStateRestored');

export function rootReducer(state = INITIAL_STATE, action: UnknownAction): RootState {
  if (userStateRestored.match(action)) return { ...state, ...action.payload };
  if (sessionEnded.match(action)) {
    return reduceSlices({ session: state.session, connection: state.connection }, action);
  }
  return reduceSlices(state, action);
}
