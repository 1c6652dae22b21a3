import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon';
import { Screen, ScreenHeader } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { MAX_HEADING_FONT_SCALE } from '@/constants/theme';
import { useHardwareBack } from '@/hooks/use-back';
import { useRequestCode, useVerifyCode } from '@/hooks/use-email-sign-in';
import { normalizeCode } from '@/lib/text/normalize';
import { showToast } from '@/stores/toast-store';

import { getSignInErrorKey, UNREACHABLE_KEY } from './sign-in-errors';

const CODE_LENGTH = 6;

export function CodeForm({ email, onBack }: { email: string; onBack: () => void }): ReactNode {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const verification = useVerifyCode(email);
  const resend = useRequestCode();
  const error = verification.error ?? resend.error;
  const errorKey = error ? getSignInErrorKey(error) : undefined;
  useHardwareBack(onBack);

  function changeCode(text: string): void {
    const digits = normalizeCode(text).slice(0, CODE_LENGTH);
    if (digits === code || verification.isPending) return;
    setCode(digits);
    resend.reset();
    if (digits.length === CODE_LENGTH) verification.mutate(digits);
    else verification.reset();
  }

  function resendCode(): void {
    setCode('');
    verification.reset();
    resend.mutate(email, { onSuccess: () => showToast({ message: t('signIn.codeResent') }) });
  }

  const footer = (
    <>
      <Button
        label={t(errorKey === UNREACHABLE_KEY ? 'common.tryAgain' : 'common.continue')}
        isDisabled={code.length < CODE_LENGTH}
        isBusy={verification.isPending}
        onPress={() => verification.mutate(code)}
      />
      <Button variant="plain" label={t('signIn.resendCode')} isBusy={resend.isPending} onPress={resendCode} />
    </>
  );
  return (
    <Screen header={<ScreenHeader onBack={onBack} />} footer={footer} isPinnedToEnd>
      <IconTile name="mark-email-unread" tint="accent" size={56} />
      <Text variant="title">{t('signIn.codeTitle')}</Text>
      <Text tint="neutral">{t('signIn.codeMessage', { email })}</Text>
      <TextField
        label={t('signIn.codeLabel')}
        error={errorKey && t(errorKey)}
        value={code}
        onChangeText={changeCode}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
        style={styles.code}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 28, fontWeight: '600', letterSpacing: 10, textAlign: 'center' },
});
