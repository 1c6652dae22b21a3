import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Transcript } from '@/components/player/transcript';
import { Button } from '@/components/ui/button';
import { SectionHeader } from '@/components/ui/list';
import { usePlayback } from '@/hooks/use-playback';
import { useRecordings } from '@/hooks/use-run';
import { getSpeakingProgress, type Run } from '@/lib/lesson/run';

/** A finished roleplay, which plays back in the learner's own voice. */
export function ConversationPlayback({ run }: { run: Run }): ReactNode {
  const { t } = useTranslation();
  const recordings = useRecordings();
  const { activeKey, play, stop } = usePlayback();

  async function playConversation(): Promise<void> {
    for (const exercise of run.exercises) {
      const { best, latest } = getSpeakingProgress(run, recordings, exercise.id);
      const recording = best ?? latest;
      if (recording && (await play({ recordingId: recording.id })) === 'stopped') return;
    }
  }

  return (
    <>
      <SectionHeader title={t('roleplay.yourConversation')} />
      <Button
        variant="surface"
        icon={activeKey ? 'stop' : 'play-arrow'}
        label={t(activeKey ? 'roleplay.stopPlayback' : 'roleplay.playConversation')}
        onPress={activeKey ? stop : () => void playConversation()}
      />
      <Transcript run={run} activeRecordingId={activeKey} />
    </>
  );
}
