import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The tokens of sessions that have ended here, until the server has heard of it. */
export const signOutsSlice = createSlice({
  name: 'signOuts',
  initialState: [] as string[],
  reducers: {
    signOutQueued: (tokens, { payload }: PayloadAction<string>) => [...tokens, payload],
    signOutConfirmed: (tokens, { payload }: PayloadAction<string>) =>
      tokens.filter((token) => token !== payload),
  },
});

export const { signOutQueued, signOutConfirmed } = signOutsSlice.actions;
