import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import { verifyIdentityToken } from '@/lib/api/accounts';
import { createApiClient } from '@/lib/api/client';

import { useServices, useSession } from './use-app-context';

export function useProviderSignIn(): UseMutationResult<void, Error, 'apple' | 'google'> {
  const { apiUrl, appleSignIn, googleSignIn } = useServices();
  const { startSession } = useSession();
  return useMutation({
    async mutationFn(provider) {
      // The token holds only the hash, so a stolen token is useless without the raw nonce.
      const nonce = randomUUID();
      const hashedNonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
      const credential = await (provider === 'apple' ? appleSignIn : googleSignIn)?.signIn(hashedNonce);
      if (!credential) return;
      await startSession(
        await verifyIdentityToken(createApiClient(apiUrl), provider, { ...credential, nonce }),
      );
    },
  });
}
