import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { signedIn, signedOut } from './session';

const savedDraftSchema = z.object({ version: z.number(), value: z.unknown() });
export type SavedDraft = z.infer<typeof savedDraftSchema>;

export const draftsStateSchema = z.object({
  ownerId: z.string().nullable(),
  byName: z.record(z.string(), savedDraftSchema.optional()),
});
type DraftsState = z.infer<typeof draftsStateSchema>;

const initialState: DraftsState = { ownerId: null, byName: {} };

/** Drafts outlast an expired session, but neither a sign-out nor another account's sign-in. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftsRestored: (_, { payload }: PayloadAction<DraftsState>) => payload,
    draftChanged(
      state,
      { payload }: PayloadAction<{ ownerId?: string; name: string; draft?: SavedDraft }>,
    ) {
      // An upload can finish after its account has left.
      if (payload.ownerId === state.ownerId) state.byName[payload.name] = payload.draft;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, (state, { payload: { user } }) =>
        state.ownerId === user.id ? state : { ownerId: user.id, byName: {} },
      )
      .addCase(signedOut, () => initialState),
});

export const { draftsRestored, draftChanged } = draftsSlice.actions;
