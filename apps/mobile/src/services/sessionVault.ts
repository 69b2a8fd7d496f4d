import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

export type Vault = {
  read: () => Promise<string | null>;
  write: (secret: string) => Promise<void>;
  erase: () => Promise<void>;
};

function vault(key: string): Vault {
  // The iOS keychain outlives the app and this mark does not, so a reinstall starts signed out.
  const installMark = `${key}-stored`;
  return {
    async read(): Promise<string | null> {
      if (await AsyncStorage.getItem(installMark)) return SecureStore.getItemAsync(key);
      await SecureStore.deleteItemAsync(key);
      return null;
    },
    async write(secret): Promise<void> {
      await Promise.all([
        SecureStore.setItemAsync(key, secret),
        AsyncStorage.setItem(installMark, 'yes'),
      ]);
    },
    erase: () => SecureStore.deleteItemAsync(key),
  };
}

export const sessionVault = vault('session');
export const signOutVault = vault('sign-outs');
