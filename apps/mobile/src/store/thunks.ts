import { endpoints } from '@moving-quotes/core';

import { uploadBody } from '@/services/uploadBody';
import type { ApiError } from '@/utils/apiError';

import { callServer } from './api/callServer';
import { requestFor } from './api/define';
import type { Thunk } from './createStore';

/** A thunk, where other writes are mutations, because it reports progress from 0 to 1. */
export function uploadPhoto(
  uri: string,
  onProgress: (share: number) => void,
): Thunk<Promise<{ url: string } | { failure: ApiError }>> {
  return async (dispatch, getState) => {
    const outcome = await callServer(
      {
        ...requestFor(endpoints.createUpload),
        data: await uploadBody({ uri, mimeType: 'image/jpeg' }),
        onUploadProgress: ({ progress = 0 }) => onProgress(progress),
      },
      { dispatch, getState },
    );
    return outcome.error
      ? { failure: outcome.error }
      : endpoints.createUpload.reply.parse(outcome.data);
  };
}
