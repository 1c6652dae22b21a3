import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScoredWords } from '@/components/speech/scored-words';
import { Text } from '@/components/ui/text';
import { useRecordings } from '@/hooks/use-run';
import { getSpeakingProgress, type Run } from '@/lib/lesson/run';

import { SpeechBubble } from './speech-bubble';

/** The turns of a roleplay that the learner has spoken, in the colors of their best recordings. */
export function Transcript({
  run,
  activeRecordingId,
}: {
  run: Run;
  activeRecordingId?: string | null;
}): ReactNode {
  const { t } = useTranslation();
  const recordings = useRecordings();
  const turns = run.exercises.slice(0, run.index).filter((exercise) => exercise.type === 'turn');
  return turns.map(({ id, turn }) => {
    const { best, latest, isPassed, isPending } = getSpeakingProgress(run, recordings, id);
    return (
      <SpeechBubble
        key={id}
        speaker={turn.speaker}
        isOnRight={turn.speaker !== turns[0]?.turn.speaker}
        isActive={Boolean(activeRecordingId) && (best ?? latest)?.id === activeRecordingId}
      >
        {best ? <ScoredWords words={best.attempt.words} variant="chip" /> : <Text>{turn.text}</Text>}
        {!isPassed && (
          <Text variant="caption" tint="neutral">
            {t(isPending ? 'speak.queued' : 'roleplay.weakTurn')}
          </Text>
        )}
      </SpeechBubble>
    );
  });
}
