import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

export type SessionVault = {
  read: () => Promise<string | null>;
  write: (session: string) => Promise<void>;
  erase: () => Promise<void>;
};

const KEY = 'session';

/** The iOS keychain outlives the app and this mark does not, so a reinstall starts signed out. */
const INSTALL_MARK = 'session-stored';

export const sessionVault: SessionVault = {
  async read() {
    if (await AsyncStorage.getItem(INSTALL_MARK)) return SecureStore.getItemAsync(KEY);
    await SecureStore.deleteItemAsync(KEY);
    return null;
  },
  async write(session) {
    await Promise.all([
      SecureStore.setItemAsync(KEY, session),
      AsyncStorage.setItem(INSTALL_MARK, 'yes'),
    ]);
  },
  erase: () => SecureStore.deleteItemAsync(KEY),
};
