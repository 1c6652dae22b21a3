import { createContext } from 'react';
import type { StoreApi } from 'zustand';

import type { Services } from '@/services/services';
import type { Learner } from '@/stores/learner';
import type { SessionState } from '@/stores/session-store';

export const ServicesContext = createContext<Services | null>(null);
export const SessionContext = createContext<StoreApi<SessionState> | null>(null);
export const LearnerContext = createContext<Learner | null>(null);
