import { createContext, use } from 'react';

export const OnlineContext = createContext(true);

/** True while a refresh has failed or is slow, so that what the screens show may be out of date. */
export const BehindServerContext = createContext(false);

export function useOnline(): boolean {
  return use(OnlineContext);
}
