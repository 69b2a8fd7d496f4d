import { endpoints } from '@moving-quotes/core';

import { prepareUpload, type PreparedFile } from '@/services/prepareUpload';
import { uploadBody } from '@/services/uploadBody';
import type { ErrorCode } from '@/utils/apiError';

import { callServer } from './api/callServer';
import { requestFor } from './api/define';
import type { Thunk } from './createStore';
import { uploadChanged, uploadRemoved, type PendingUpload } from './slices/uploads';

/** How long an upload may stand still: while it is sent, and while the server converts it. */
const IDLE_SECONDS = { sending: 15, converting: 60 };

type Result = { url: string } | { failure: ErrorCode };

function findUpload(id: string): Thunk<PendingUpload | undefined> {
  return (_, getState) => getState().uploads.find((upload) => upload.id === id);
}

/** Takes as long as the link needs, but gives up once nothing moves or nobody wants it. */
function post(id: string, file: PreparedFile): Thunk<Promise<Result>> {
  return async (dispatch, getState) => {
    const data = await uploadBody(file);
    const call = new AbortController();
    // The next account's token must never carry this one's file.
    if (!dispatch(findUpload(id))) call.abort();

    // Seconds are counted rather than read from the clock, which runs on while the app is suspended.
    let secondsLeft = IDLE_SECONDS.sending;
    const watchdog = setInterval(() => {
      secondsLeft -= 1;
      if (secondsLeft <= 0 || !dispatch(findUpload(id))) call.abort();
    }, 1000);

    const outcome = await callServer(
      {
        ...requestFor(endpoints.createUpload),
        data,
        timeout: 0,
        signal: call.signal,
        onUploadProgress({ progress = 0 }) {
          secondsLeft = IDLE_SECONDS[progress < 1 ? 'sending' : 'converting'];
          dispatch(uploadChanged({ id, progress }));
        },
      },
      { dispatch, getState },
    ).finally(() => clearInterval(watchdog));

    if (outcome.error) return { failure: call.signal.aborted ? 'timeout' : outcome.error.code };
    return endpoints.createUpload.reply.parse(outcome.data);
  };
}

// One file at a time keeps one decoded image in memory, and photos in the order of their picking.
let queue = Promise.resolve();

/** Sends a pending upload in its turn, and hands over its address unless it was removed meanwhile. */
export function sendUpload(id: string, onUploaded: (url: string) => void): Thunk<void> {
  return (dispatch) => {
    async function attempt({ file, slot }: PendingUpload): Promise<Result> {
      const prepared = await prepareUpload(file, slot.kind);
      return typeof prepared === 'string' ? { failure: prepared } : dispatch(post(id, prepared));
    }

    async function run(): Promise<void> {
      const upload = dispatch(findUpload(id));
      if (!upload) return;
      const result = await attempt(upload).catch((): Result => ({ failure: 'internal_error' }));
      if ('failure' in result) {
        dispatch(uploadChanged({ id, progress: 0, failure: result.failure }));
      } else if (dispatch(findUpload(id))) {
        dispatch(uploadRemoved(id));
        onUploaded(result.url);
      }
    }

    dispatch(uploadChanged({ id, progress: 0 }));
    queue = queue.then(run).catch(console.error);
  };
}
