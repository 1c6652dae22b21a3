import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon';
import { PanelHeading } from '@/components/ui/panel-heading';
import { BottomPanel } from '@/components/ui/sheet';
import { Skeleton } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { COLORS } from '@/constants/theme';
import { STALL_TIMEOUT_MS } from '@/constants/timeouts';
import { useHasElapsed } from '@/hooks/use-has-elapsed';
import { useIsOnline } from '@/hooks/use-is-online';
import type { Sentence } from '@/lib/api/types';

import { PlaybackActions } from './playback-actions';

const SCORE_SKELETON = [36, 64, 52];

interface PendingPanelProps {
  recordingId: string;
  reference: Sentence;
  onRetry: () => void;
  onContinue: () => void;
}

/** Waits briefly for a score, and then lets the learner go on while the recording stays queued. */
export function PendingPanel({ recordingId, reference, onRetry, onContinue }: PendingPanelProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasWaited = useHasElapsed(STALL_TIMEOUT_MS);

  if (isOnline && !hasWaited) {
    return (
      <BottomPanel>
        <PanelHeading
          leading={<ActivityIndicator size="large" color={COLORS.primary} />}
          title={t('speak.scoring')}
        />
        <Skeleton heights={SCORE_SKELETON} />
      </BottomPanel>
    );
  }
  const footer = (
    <>
      <PlaybackActions reference={reference} recordingId={recordingId} onRetry={onRetry} />
      <Button label={t('common.continue')} onPress={onContinue} />
    </>
  );
  return (
    <BottomPanel footer={footer}>
      <PanelHeading
        leading={<IconTile name="cloud-queue" tint="blue" />}
        title={t('speak.queued')}
        subtitle={t('speak.queuedMessage')}
      />
      <Text variant="sentence">{reference.text}</Text>
    </BottomPanel>
  );
}
