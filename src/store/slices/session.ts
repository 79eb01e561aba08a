import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { User } from '@/api';

export type SessionEndReason = 'signedOut' | 'expired' | 'deleted';

interface SessionState {
  user: User | null;
  /** Why the last session ended; null while signed in and after a restart. */
  endReason: SessionEndReason | null;
  /** Increases at each start and end, so that a late response can be discarded. */
  generation: number;
}

const initialState: SessionState = { user: null, endReason: null, generation: 0 };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (session, { payload }: PayloadAction<User>) => ({
      user: payload,
      endReason: null,
      generation: session.generation + 1,
    }),
    sessionEnded: (session, { payload }: PayloadAction<SessionEndReason>) => ({
      user: null,
      endReason: payload,
      generation: session.generation + 1,
    }),
    userReceived(session, { payload }: PayloadAction<User>) {
      if (session.user?.id === payload.id) Object.assign(session.user, payload);
    },
  },
});

export const { sessionStarted, sessionEnded, userReceived } = sessionSlice.actions;
