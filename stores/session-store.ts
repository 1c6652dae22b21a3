import { createStore, type StoreApi } from 'zustand';

import type { Session } from '@/lib/api/types';
import type { TokenStorage } from '@/services/token-storage';

export interface SessionState {
  isRestored: boolean;
  session: Session | null;
  /** The server ended the last session, which Welcome explains. */
  hasExpired: boolean;
  restoreSession(): Promise<void>;
  startSession(session: Session): Promise<void>;
  endSession(): Promise<void>;
  /** Ends `session` after a 401, unless another session has already replaced it. */
  expireSession(session: Session): Promise<void>;
}

export function createSessionStore(tokenStorage: TokenStorage): StoreApi<SessionState> {
  return createStore<SessionState>((set, get) => ({
    isRestored: false,
    session: null,
    hasExpired: false,
    async restoreSession() {
      // Android cannot decrypt the entry after a change of screen lock. The learner then signs in again.
      const session = await tokenStorage.loadSession().catch(() => null);
      set({ isRestored: true, session });
    },
    async startSession(session) {
      await tokenStorage.saveSession(session);
      set({ session, hasExpired: false });
    },
    async endSession() {
      set({ session: null, hasExpired: false });
      await tokenStorage.clearSession();
    },
    async expireSession(session) {
      if (get().session?.token !== session.token) return;
      set({ session: null, hasExpired: true });
      await tokenStorage.clearSession();
    },
  }));
}
