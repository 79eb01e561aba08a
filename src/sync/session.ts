import type { Api, Credentials, ProviderCredentials, Registration, Session } from '@/api';
import { selectSessionEndReason } from '@/store';
import {
  type AppThunk,
  openUserState,
  readSignedInUser,
  receiveRecords,
  type SyncedRecord,
} from '@/store/internal';

import { callApi, endSession } from './callApi';
import { toAccountRecords, toAreaRecord, toProfileRecord } from './recordMapping';

const startSession =
  ({ token, user }: Session, records: SyncedRecord[]): AppThunk =>
  (dispatch, _, { api, tokenStore }) => {
    api.setToken(token);
    tokenStore.writeToken(token);
    dispatch(openUserState(user));
    dispatch(receiveRecords([...toAccountRecords(user), ...records]));
  };

/** Loads the profile and the area first, so that the user can never edit the defaults over them. */
const openExistingAccount =
  (authenticate: (api: Api) => Promise<Session>): AppThunk<Promise<void>> =>
  async (dispatch, _, { api }) => {
    const session = await authenticate(api);
    api.setToken(session.token);
    const [profile, area] = await Promise.all([api.getProfile(), api.getArea()]);
    dispatch(startSession(session, [toProfileRecord(profile), toAreaRecord(area)]));
  };

export const signIn = (credentials: Credentials) =>
  openExistingAccount((api) => api.login(credentials));

export const signInWithIdToken = (credentials: ProviderCredentials) =>
  openExistingAccount((api) => api.loginWithProvider(credentials));

export const createAccount =
  (registration: Registration): AppThunk<Promise<void>> =>
  async (dispatch, _, { api }) => {
    dispatch(startSession(await api.register(registration), []));
  };

export const restoreSession =
  (): AppThunk =>
  (dispatch, _, { api, storage, tokenStore }) => {
    const token = tokenStore.readToken();
    const user = readSignedInUser(storage);
    if (token && user) {
      api.setToken(token);
      dispatch(openUserState(user));
      dispatch(receiveRecords(toAccountRecords(user)));
    } else if (token) {
      // The iOS keychain outlives an uninstall, and the storage does not.
      void tokenStore.deleteToken();
    }
  };

/** Erases the user's data from the device at once, unsent edits included. Works offline. */
export const signOut =
  (): AppThunk =>
  (dispatch, _, { api }) => {
    // Without a connection the token is only forgotten, and its session expires on the server.
    api.logout().catch(() => undefined);
    dispatch(endSession('signedOut'));
  };

export const deleteAccount = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  try {
    await dispatch(callApi((api) => api.deleteAccount()));
    dispatch(endSession('deleted'));
  } catch (error) {
    // Another response can report the deletion before this one arrives.
    if (selectSessionEndReason(getState()) !== 'deleted') throw error;
  }
};
