import type { Dispatch } from '@reduxjs/toolkit';
import type { AxiosRequestConfig } from 'axios';

import { send, type Outcome } from '@/services/http';

import { deviceChanged, type DeviceState } from '../slices/device';
import { tokenRefused, type SessionState } from '../slices/session';

/** The Date header drops the fraction of its second, so smaller differences are noise. */
const CLOCK_TOLERANCE = 2000;

type Access = { dispatch: Dispatch; getState: () => unknown };

/** Calls as the signed-in account, learns the server's time, and ends the session on a 401. */
export async function callServer(
  request: AxiosRequestConfig,
  { dispatch, getState }: Access,
): Promise<Outcome> {
  // The store's own type is built from this function's, so it cannot be named here.
  const state = getState as () => { session: SessionState; device: DeviceState };
  const token = state().session.current?.token;
  const { outcome, serverTime } = await send(request, token);

  if (serverTime) {
    // Rounding up keeps a countdown from ever showing more time than is left.
    const clockOffset = serverTime + 1000 - Date.now();
    if (Math.abs(clockOffset - state().device.clockOffset) > CLOCK_TOLERANCE)
      dispatch(deviceChanged({ clockOffset }));
  }
  if (outcome.error?.status === 401 && token && token === state().session.current?.token)
    dispatch(tokenRefused());
  return outcome;
}
