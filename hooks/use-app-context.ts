import { type Context, useContext } from 'react';
import { useStore } from 'zustand';

import { LearnerContext, ServicesContext, SessionContext } from '@/context/app-context';
import type { Services } from '@/services/services';
import type { Learner } from '@/stores/learner';
import type { SessionState } from '@/stores/session-store';

function useRequiredContext<Value>(context: Context<Value | null>, name: string): Value {
  const value = useContext(context);
  if (value === null) throw new Error(`${name} has no provider above this component.`);
  return value;
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useSession(): SessionState {
  return useStore(useRequiredContext(SessionContext, 'SessionContext'));
}

export function useLearner(): Learner {
  return useRequiredContext(LearnerContext, 'LearnerContext');
}
