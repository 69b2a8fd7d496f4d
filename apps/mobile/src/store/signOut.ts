import { endpoints } from '@moving-quotes/core';

import { send } from '@/services/http';
import { push } from '@/services/push';

import { requestFor } from './api/define';
import type { Thunk } from './createStore';
import { signedOut } from './slices/session';
import { signOutConfirmed, signOutQueued } from './slices/signOuts';

/** Clears the device at once. The server is told as soon as it can be reached. */
export function signOut(): Thunk<void> {
  return (dispatch, getState) => {
    const token = getState().session.current?.token;
    if (token) dispatch(signOutQueued(token));
    dispatch(signedOut());
    push.stop().catch(console.warn);
  };
}

export function sendSignOuts(): Thunk<void> {
  return (dispatch, getState) => {
    for (const token of getState().signOuts) {
      void send(requestFor(endpoints.signOut), token).then(({ outcome: { error } }) => {
        if (!error || error.status === 401) dispatch(signOutConfirmed(token));
      });
    }
  };
}
