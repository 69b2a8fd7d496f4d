import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PickedFile } from '@/services/picker';
import type { ErrorCode } from '@/utils/apiError';

import { draftChanged } from './drafts';
import { signedIn, signedOut } from './session';

/** Where an upload is going: a field of a draft, by the draft's name. */
export type UploadSlot = { draft: string; field: string; kind: 'photo' | 'document' };

/** A file that the server does not hold yet. */
export type PendingUpload = {
  id: string;
  ownerId: string;
  slot: UploadSlot;
  file: PickedFile;
  /** From 0 to 1. */
  progress: number;
  failure?: ErrorCode;
};

type Change = Pick<PendingUpload, 'id' | 'progress' | 'failure'>;

/** Uploads last as long as their draft, but not past a restart, since a picked file does not. */
export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState: [] as PendingUpload[],
  reducers: {
    uploadAdded: (uploads, { payload }: PayloadAction<PendingUpload>) => [...uploads, payload],
    uploadChanged(uploads, { payload: { id, progress, failure } }: PayloadAction<Change>) {
      const upload = uploads.find((other) => other.id === id);
      if (upload) Object.assign(upload, { progress, failure });
    },
    uploadRemoved: (uploads, { payload }: PayloadAction<string>) =>
      uploads.filter(({ id }) => id !== payload),
  },
  extraReducers: (builder) =>
    builder
      .addCase(draftChanged, (uploads, { payload: { name, draft } }) =>
        draft ? uploads : uploads.filter(({ slot }) => slot.draft !== name),
      )
      .addCase(signedIn, (uploads, { payload: { user } }) =>
        uploads.filter(({ ownerId }) => ownerId === user.id),
      )
      .addCase(signedOut, () => []),
});

export const { uploadAdded, uploadChanged, uploadRemoved } = uploadsSlice.actions;
