import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { requestEmailCode, verifyEmailCode } from '@/lib/api/accounts';
import { createApiClient } from '@/lib/api/client';

import { useServices, useSession } from './use-app-context';
import { useLocale } from './use-locale';

export function useRequestCode(): UseMutationResult<void, Error, string> {
  const { apiUrl } = useServices();
  const { language } = useLocale();
  return useMutation({ mutationFn: (email) => requestEmailCode(createApiClient(apiUrl), email, language) });
}

export function useVerifyCode(email: string): UseMutationResult<void, Error, string> {
  const { apiUrl } = useServices();
  const { startSession } = useSession();
  return useMutation({
    mutationFn: async (code) => startSession(await verifyEmailCode(createApiClient(apiUrl), email, code)),
  });
}
