import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Notice } from '@/components/ui/states';
import { COLORS } from '@/constants/theme';
import { useServices } from '@/hooks/use-app-context';
import { useProviderSignIn } from '@/hooks/use-provider-sign-in';

export function ProviderButtons(): ReactNode {
  const { t } = useTranslation();
  const { appleSignIn, googleSignIn } = useServices();
  const { mutate, isPending, isError } = useProviderSignIn();

  function signIn(provider: 'apple' | 'google'): void {
    if (!isPending) mutate(provider);
  }

  return (
    <>
      {appleSignIn && <appleSignIn.Button onPress={() => signIn('apple')} />}
      <googleSignIn.Button onPress={() => signIn('google')} />
      {isPending && <ActivityIndicator aria-label={t('common.loading')} color={COLORS.primary} />}
      {isError && <Notice icon="error-outline" tint="red" message={t('providers.failed')} />}
    </>
  );
}
