import type { Session } from '@/lib/api/types';
import type { TokenStorage } from '@/services/token-storage';

const BROWSER_SESSION_KEY = 'session';

export const browserTokenStorage: TokenStorage = {
  loadSession: async () => JSON.parse(localStorage.getItem(BROWSER_SESSION_KEY) ?? 'null') as Session | null,
  saveSession: async (session) => localStorage.setItem(BROWSER_SESSION_KEY, JSON.stringify(session)),
  clearSession: async () => localStorage.removeItem(BROWSER_SESSION_KEY),
};
