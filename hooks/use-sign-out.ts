import { revokeToken } from '@/lib/api/accounts';

import { useLearner, useServices, useSession } from './use-app-context';
import { useCollectionItems } from './use-progress';
import { useRecordings } from './use-run';

/** The events and recordings that have not reached the server. */
export function useUnsentCount(): number {
  const events = useCollectionItems(useLearner().progress.outbox);
  return events.length + useRecordings().filter(({ status }) => status === 'pending').length;
}

/** Signs out at once, offline too. Unsent work stays on the phone for this learner's next sign-in. */
export function useSignOut(): () => Promise<void> {
  const { client } = useLearner();
  const { push } = useServices();
  const { endSession } = useSession();
  return async () => {
    await Promise.allSettled([endSession(), push.cancel(), revokeToken(client)]);
  };
}
