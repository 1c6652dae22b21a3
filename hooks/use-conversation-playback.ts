import { getSpeakingProgress, type Run } from '@/lib/lesson/run';

import { usePlayback } from './use-playback';
import { useRecordings } from './use-run';

/** Plays a run's best recordings one after another. */
export function useConversationPlayback(run: Run): { activeRecordingId: string | null; toggle(): void } {
  const recordings = useRecordings();
  const { activeKey, play, stop } = usePlayback();

  async function playConversation(): Promise<void> {
    for (const exercise of run.exercises) {
      const { best, latest } = getSpeakingProgress(run, recordings, exercise.id);
      const recording = best ?? latest;
      if (recording && (await play({ recordingId: recording.id })) === 'stopped') return;
    }
  }

  return { activeRecordingId: activeKey, toggle: activeKey ? stop : () => void playConversation() };
}
