import type { Session, User } from '@moving-quotes/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Attempt } from '@/services/signInAttempt';

export type SessionState = { current: Session | null; expired: boolean; attempt: Attempt };

const initialState: SessionState = { current: null, expired: false, attempt: {} };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    attemptAdvanced(state, { payload }: PayloadAction<Attempt>) {
      Object.assign(state.attempt, payload);
    },
    signedIn: (_, { payload }: PayloadAction<Session>) => ({ ...initialState, current: payload }),
    userRefreshed({ current }, { payload }: PayloadAction<User>) {
      if (current?.user.id === payload.id) current.user = payload;
    },
    signedOut: () => initialState,
    tokenRefused: () => ({ ...initialState, expired: true }),
  },
});

export const { attemptAdvanced, signedIn, userRefreshed, signedOut, tokenRefused } =
  sessionSlice.actions;
