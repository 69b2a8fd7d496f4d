import AsyncStorage from '@react-native-async-storage/async-storage';

import { sessionVault } from './sessionVault';

const mockKeychain = new Map<string, string>();
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key: string) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => mockKeychain.set(key, value),
  deleteItemAsync: async (key: string) => mockKeychain.delete(key),
}));

beforeEach(() => sessionVault.write('secret'));

it('keeps the session in the keychain only, under a key that it allows', async () => {
  expect(await sessionVault.read()).toBe('secret');
  expect([...mockKeychain.keys()]).toEqual([expect.stringMatching(/^[\w.-]+$/)]);
  const plain = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(plain)).not.toContain('secret');
});

it('forgets the session on sign-out', async () => {
  await sessionVault.erase();
  expect(await sessionVault.read()).toBeNull();
});

it('drops a session that outlived a reinstall', async () => {
  await AsyncStorage.clear();
  expect(await sessionVault.read()).toBeNull();
  expect(mockKeychain.size).toBe(0);
});
