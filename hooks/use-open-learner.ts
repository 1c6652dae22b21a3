import { useEffect, useState } from 'react';

import { type Learner, openLearner } from '@/stores/learner';

import { useServices, useSession } from './use-app-context';

/** Opens the signed-in learner's data, and keeps it syncing until the session ends. */
export function useOpenLearner(): Learner | null {
  const services = useServices();
  const { session, expireSession } = useSession();
  const [learner, setLearner] = useState<Learner | null>(null);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    if (!session) return;
    let isCurrent = true;
    let stopLearner: (() => void) | undefined;
    openLearner(services, session, () => void expireSession(session)).then((openedLearner) => {
      if (!isCurrent) return;
      stopLearner = openedLearner.start();
      setLearner(openedLearner);
    }, setError);
    return () => {
      isCurrent = false;
      stopLearner?.();
    };
  }, [services, session, expireSession]);

  if (error) throw error;
  return learner?.user.id === session?.user.id ? learner : null;
}
