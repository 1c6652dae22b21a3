import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { deleteAccount } from '@/lib/api/accounts';

import { useLearner, useServices, useSession } from './use-app-context';

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const learner = useLearner();
  const { push } = useServices();
  const { endSession } = useSession();
  return useMutation({
    async mutationFn() {
      await deleteAccount(learner.client);
      await Promise.allSettled([endSession(), push.cancel(), learner.deleteLocalData()]);
    },
  });
}
