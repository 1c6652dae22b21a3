import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Scene } from '@/components/ui/artwork';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SectionHeader } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { leaveResults, useHardwareBack } from '@/hooks/use-back';
import { useHasElapsed } from '@/hooks/use-has-elapsed';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';

import { ProBenefits } from './pro-benefits';

const CLOSE_DELAY_MS = 3000;

/** The app's own interstitial. `next` is the route that follows it, or Home if it is undefined. */
export function AdScreen({ next }: { next: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const sceneHeight = useIsShortScreen() ? 140 : 220;
  const isClosable = useHasElapsed(CLOSE_DELAY_MS);
  // A link can set `next`, so anything but a route of this app is ignored.
  const closeAd = (): void => leaveResults(next && /^\/\w/.test(next) ? next : undefined);
  useHardwareBack(() => isClosable && closeAd());

  const footer = (
    <>
      <Button label={t('ad.seePlans')} onPress={() => router.replace('/paywall')} />
      <Button variant="secondary" label={t('ad.close')} isDisabled={!isClosable} onPress={closeAd} />
    </>
  );
  return (
    <Screen header={<SectionHeader title={t('ad.label')} />} footer={footer}>
      <Card style={styles.artwork}>
        <Scene height={sceneHeight} unitId="presenting" />
      </Card>
      <Text variant="title">{t('ad.title')}</Text>
      <Text tint="neutral">{t('ad.message')}</Text>
      <ProBenefits />
    </Screen>
  );
}

const styles = StyleSheet.create({
  artwork: { padding: 0, overflow: 'hidden' },
});
