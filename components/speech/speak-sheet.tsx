import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { BottomPanel } from '@/components/ui/sheet';
import { Notice } from '@/components/ui/states';
import { useLearner } from '@/hooks/use-app-context';
import { goBack } from '@/hooks/use-back';
import { useMicrophonePermission } from '@/hooks/use-microphone-permission';
import { useRecorder } from '@/hooks/use-recorder';
import { useRecordings } from '@/hooks/use-run';
import { useSpeakingSkip } from '@/hooks/use-speaking-skip';
import { getReferenceSentence, type SpeakingExercise } from '@/lib/lesson/exercises';
import {
  canLeaveSpeakingExercise,
  getScoredRecording,
  getSpeakingProgress,
  type Run,
} from '@/lib/lesson/run';

import { MicrophoneDeniedPanel } from './microphone-denied-panel';
import { PendingPanel } from './pending-panel';
import { RecordButton } from './record-button';
import { ScorePanel } from './score-panel';

interface SpeakSheetProps {
  run: Run;
  exercise: SpeakingExercise;
  /** Called before the microphone opens, so that the screen can silence its video. */
  onRecord?: () => void;
  /** What to say, shown above the microphone. */
  children: ReactNode;
}

export function SpeakSheet({ run, exercise, onRecord, children }: SpeakSheetProps): ReactNode {
  const { t } = useTranslation();
  const { runs, recordings } = useLearner();
  const { permission, request: requestPermission } = useMicrophonePermission();
  const { isSkippedToday } = useSpeakingSkip();
  const recorder = useRecorder((uri) => recordings.addRecording(run.id, exercise, uri));
  const progress = getSpeakingProgress(run, useRecordings(), exercise.id);
  const [dismissedId, setDismissedId] = useState<string>();
  const recording = progress.latest?.id === dismissedId ? undefined : progress.latest;
  const scoredRecording = recording && getScoredRecording(recording);
  const actions = {
    reference: getReferenceSentence(exercise, recording?.attempt?.matchedText),
    onRetry: () => setDismissedId(recording?.id),
    onContinue: () => void runs.completeExercise(run.id, exercise.id),
  };

  function startRecording(): void {
    // The permission dialog takes the learner's finger off the button, so recording starts with the next press.
    if (permission !== 'granted') return requestPermission();
    setDismissedId(progress.latest?.id);
    onRecord?.();
    recorder.start();
  }

  function skipExercise(): void {
    void runs.skipExercise(run.id, exercise.id);
    if (run.kind !== 'roleplay' && run.kind !== 'drill') return;
    void runs.closeRun(run.id);
    goBack();
  }

  if (scoredRecording) return <ScorePanel recording={scoredRecording} progress={progress} {...actions} />;
  if (recording?.status === 'pending') return <PendingPanel recordingId={recording.id} {...actions} />;
  if (permission === 'denied' || (permission === 'undetermined' && isSkippedToday)) {
    return <MicrophoneDeniedPanel onSkip={skipExercise} />;
  }

  const problem = recorder.problem ?? (recording?.status === 'scored' ? undefined : recording?.status);
  const footer = (
    <>
      <RecordButton recorder={recorder} onStart={startRecording} />
      {canLeaveSpeakingExercise(progress) && (
        <Button
          variant="plain"
          label={t('common.continue')}
          isDisabled={recorder.status !== 'idle'}
          onPress={actions.onContinue}
        />
      )}
    </>
  );
  return (
    <BottomPanel footer={footer}>
      {problem && <Notice icon="hearing" tint="yellow" message={t(`speak.problem.${problem}`)} />}
      {children}
    </BottomPanel>
  );
}
