import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon';
import { Screen, ScreenHeader } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useRequestCode } from '@/hooks/use-email-sign-in';
import { normalizeEmail } from '@/lib/text/normalize';

import { getSignInErrorKey, UNREACHABLE_KEY } from './sign-in-errors';

interface EmailFormProps {
  email: string;
  onChangeEmail: (email: string) => void;
  onCodeSent: () => void;
}

export function EmailForm({ email, onChangeEmail, onCodeSent }: EmailFormProps): ReactNode {
  const { t } = useTranslation();
  const request = useRequestCode();
  const errorKey = request.isError ? getSignInErrorKey(request.error) : undefined;
  const address = normalizeEmail(email);

  function sendCode(): void {
    if (address !== '' && !request.isPending) request.mutate(address, { onSuccess: onCodeSent });
  }

  return (
    <Screen
      isPinnedToEnd
      header={<ScreenHeader />}
      footer={
        <Button
          label={t(errorKey === UNREACHABLE_KEY ? 'common.tryAgain' : 'signIn.sendCode')}
          isDisabled={address === ''}
          isBusy={request.isPending}
          onPress={sendCode}
        />
      }
    >
      <IconTile name="mail" tint="accent" size={56} />
      <Text variant="title">{t('signIn.emailTitle')}</Text>
      <Text tint="neutral">{t('signIn.emailMessage')}</Text>
      <TextField
        label={t('signIn.emailLabel')}
        error={errorKey && t(errorKey)}
        value={email}
        onChangeText={(text) => {
          if (request.isError) request.reset();
          onChangeEmail(text);
        }}
        onSubmitEditing={sendCode}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        inputMode="email"
        returnKeyType="send"
      />
    </Screen>
  );
}
