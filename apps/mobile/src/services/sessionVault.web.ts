import type { Vault } from './sessionVault';

function vault(key: string): Vault {
  return {
    read: async () => localStorage.getItem(key),
    write: async (secret) => localStorage.setItem(key, secret),
    erase: async () => localStorage.removeItem(key),
  };
}

export const sessionVault = vault('session');
export const signOutVault = vault('sign-outs');
