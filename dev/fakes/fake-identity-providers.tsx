import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { createApiClient } from '@/lib/api/client';
import type { Services } from '@/services/services';

function FakeAppleButton({ onPress }: { onPress: () => void }): ReactNode {
  const label = useTranslation().t('providers.continueWith', { name: 'Apple' });
  return <Button variant="surface" icon="apple" label={label} onPress={onPress} />;
}

function FakeGoogleButton({ onPress }: { onPress: () => void }): ReactNode {
  const label = useTranslation().t('providers.continueWith', { name: 'Google' });
  return <Button variant="surface" label={label} onPress={onPress} />;
}

/** Providers whose tokens the development server signs, and then verifies with the production code. */
export function createFakeIdentityProviders(apiUrl: string): Pick<Services, 'appleSignIn' | 'googleSignIn'> {
  async function fetchToken(provider: 'apple' | 'google', nonce: string): Promise<string> {
    return (await createApiClient(apiUrl).post<{ token: string }>('/dev/identity-token', { provider, nonce }))
      .data.token;
  }

  return {
    appleSignIn: {
      Button: FakeAppleButton,
      signIn: async (nonce) => ({
        identityToken: await fetchToken('apple', nonce),
        authorizationCode: 'dev',
      }),
    },
    googleSignIn: {
      Button: FakeGoogleButton,
      signIn: async (nonce) => ({ idToken: await fetchToken('google', nonce) }),
    },
  };
}
