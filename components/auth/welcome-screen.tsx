import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LegalLinks } from '@/components/legal/legal-links';
import { GradedText } from '@/components/speech/graded-text';
import { Scene } from '@/components/ui/artwork';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { Notice } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useSession } from '@/hooks/use-app-context';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';
import { createThemedStyles } from '@/hooks/use-theme';

import { ProviderButtons } from './provider-buttons';

const GREETING = [
  { text: 'Nice', color: 'green' },
  { text: 'to', color: 'green' },
  { text: 'meet', color: 'green' },
  { text: 'you,', color: 'green' },
  { text: 'Daniel.', color: 'yellow' },
] as const;

const BUBBLE_HEIGHT = 48;
const TEXT_AND_BUTTONS_HEIGHT = 460;

function WelcomeScene(): ReactNode {
  const styles = useStyles();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const top = useSafeAreaInsets().top + SPACING.lg;
  const height = Math.max(190, windowHeight - TEXT_AND_BUTTONS_HEIGHT * fontScale);
  return (
    <Scene height={height} figureHeight={Math.min(290, height - top - BUBBLE_HEIGHT)}>
      <View aria-hidden style={[styles.bubble, { marginTop: top }]}>
        {GREETING.map(({ text, color }) => (
          <GradedText key={text} text={text} color={color} variant="chip" maxFontSizeMultiplier={1} />
        ))}
      </View>
    </Scene>
  );
}

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { hasExpired } = useSession();
  const isShortScreen = useIsShortScreen();
  const footer = (
    <>
      <Button icon="mail" label={t('welcome.continueWithEmail')} onPress={() => router.push('/sign-in')} />
      <ProviderButtons />
      <LegalLinks />
    </>
  );
  return (
    <Screen hero={<WelcomeScene />} footer={footer}>
      <Row>
        <Icon name="record-voice-over" tint="accent" />
        <Text variant="label" tint="accent">
          Deskspeak
        </Text>
      </Row>
      <Text variant="title">{t('welcome.title')}</Text>
      {hasExpired ? (
        <Notice icon="lock-clock" tint="blue" message={t('welcome.sessionExpired')} />
      ) : (
        !isShortScreen && <Text tint="neutral">{t('welcome.message')}</Text>
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles((theme) => ({
  bubble: {
    alignSelf: 'center',
    flexDirection: 'row',
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.list,
    borderBottomLeftRadius: SPACING.xs,
    backgroundColor: theme.surface,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.15)',
  },
}));
