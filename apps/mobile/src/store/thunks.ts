import { endpoints } from '@moving-quotes/core';

import { send } from '@/services/http';
import { push } from '@/services/push';
import { uploadBody } from '@/services/uploadBody';
import type { ApiError } from '@/utils/apiError';

import { callServer } from './api/callServer';
import { requestFor } from './api/define';
import type { Thunk } from './createStore';
import { signedOut } from './slices/session';

/** Clears the device first and tells the server after, so that it works offline too. */
export function signOut(): Thunk<void> {
  return (dispatch, getState) => {
    const token = getState().session.current?.token;
    dispatch(signedOut());
    push.stop().catch(console.warn);
    void send(requestFor(endpoints.signOut), token);
  };
}

/** A thunk, where other writes are mutations, because it reports progress from 0 to 1. */
export function uploadPhoto(
  uri: string,
  onProgress: (share: number) => void,
): Thunk<Promise<{ url: string } | { failure: ApiError }>> {
  return async (dispatch, getState) => {
    const outcome = await callServer(
      {
        ...requestFor(endpoints.createUpload),
        data: await uploadBody(uri),
        onUploadProgress: ({ progress = 0 }) => onProgress(progress),
      },
      { dispatch, getState },
    );
    return outcome.error
      ? { failure: outcome.error }
      : endpoints.createUpload.reply.parse(outcome.data);
  };
}
