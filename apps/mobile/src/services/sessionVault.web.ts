import type { SessionVault } from './sessionVault';

const KEY = 'session';

export const sessionVault: SessionVault = {
  read: async () => localStorage.getItem(KEY),
  write: async (session) => localStorage.setItem(KEY, session),
  erase: async () => localStorage.removeItem(KEY),
};
