import { createContext, use } from 'react';

export const OnlineContext = createContext(true);

export function useOnline(): boolean {
  return use(OnlineContext);
}
