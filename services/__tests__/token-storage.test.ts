import * as SecureStore from 'expo-secure-store';

import { createSession } from '@/test/state-factories';

import { deviceTokenStorage } from '../token-storage';

const mockKeychain = new Map<string, string>();

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
  getItemAsync: async (key: string) => mockKeychain.get(key) ?? null,
  setItemAsync: jest.fn(async (key: string, value: string) => void mockKeychain.set(key, value)),
  deleteItemAsync: async (key: string) => void mockKeychain.delete(key),
}));

beforeEach(() => mockKeychain.clear());

it('loads the session that it saved', async () => {
  await deviceTokenStorage.saveSession(createSession());

  expect(await deviceTokenStorage.loadSession()).toEqual(createSession());
});

it('has no session after clearing', async () => {
  await deviceTokenStorage.saveSession(createSession());

  await deviceTokenStorage.clearSession();

  expect(await deviceTokenStorage.loadSession()).toBeNull();
});

it('keeps the token out of backups', async () => {
  await deviceTokenStorage.saveSession(createSession());

  expect(jest.mocked(SecureStore.setItemAsync).mock.calls[0]?.[2]).toEqual({
    keychainAccessible: 'this-device-only',
  });
});
