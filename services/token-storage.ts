import * as SecureStore from 'expo-secure-store';

import type { Session } from '@/lib/api/types';

export interface TokenStorage {
  loadSession(): Promise<Session | null>;
  saveSession(session: Session): Promise<void>;
  clearSession(): Promise<void>;
}

const SESSION_KEY = 'deskspeak.v1.session';

// The server issues one token for each device, so a backup must not carry it to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceTokenStorage: TokenStorage = {
  async loadSession() {
    const json = await SecureStore.getItemAsync(SESSION_KEY, OPTIONS);
    return json === null ? null : (JSON.parse(json) as Session);
  },
  saveSession: (session) => SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session), OPTIONS),
  clearSession: () => SecureStore.deleteItemAsync(SESSION_KEY, OPTIONS),
};
