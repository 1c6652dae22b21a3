import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon';
import { PanelHeading } from '@/components/ui/panel-heading';
import { BottomPanel } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useServices } from '@/hooks/use-app-context';
import { useSpeakingSkip } from '@/hooks/use-speaking-skip';

export function MicrophoneDeniedPanel({ onSkip }: { onSkip: () => void }): ReactNode {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  const { isSkippedToday, skipToday } = useSpeakingSkip();
  const openSettings = (): void => void systemSettings.openAppSettings();

  const footer = isSkippedToday ? (
    <>
      <Button label={t('common.continue')} onPress={onSkip} />
      <Button variant="plain" label={t('common.openSettings')} onPress={openSettings} />
    </>
  ) : (
    <>
      <Button label={t('common.openSettings')} onPress={openSettings} />
      <Button
        variant="plain"
        label={t('speak.skipToday')}
        onPress={() => {
          skipToday();
          onSkip();
        }}
      />
    </>
  );
  return (
    <BottomPanel footer={footer}>
      <PanelHeading
        leading={<IconTile name="mic-off" tint={isSkippedToday ? 'neutral' : 'red'} />}
        title={t(isSkippedToday ? 'speak.skippedTitle' : 'speak.deniedTitle')}
      />
      <Text tint="neutral">{t(isSkippedToday ? 'speak.skippedMessage' : 'speak.deniedMessage')}</Text>
    </BottomPanel>
  );
}
