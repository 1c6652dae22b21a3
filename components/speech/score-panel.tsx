import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { PanelHeading } from '@/components/ui/panel-heading';
import { BottomPanel } from '@/components/ui/sheet';
import { Notice } from '@/components/ui/states';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';
import type { Sentence } from '@/lib/api/types';
import { canLeaveSpeakingExercise, type ScoredRecording, type SpeakingProgress } from '@/lib/lesson/run';
import { hasMeaningError, isPassingScore } from '@/lib/speech/grading';
import { playHaptic } from '@/services/haptics';

import { PlaybackActions } from './playback-actions';
import { ScoreRing } from './score-ring';
import { ScoredWords } from './scored-words';
import { WordDetail } from './word-detail';

const EXCELLENT_SCORE = 90;

interface ScorePanelProps {
  recording: ScoredRecording;
  progress: SpeakingProgress;
  reference: Sentence;
  onRetry: () => void;
  onContinue: () => void;
}

function getTitleKey(score: number): 'speak.excellent' | 'speak.passed' | 'speak.notYet' {
  if (score >= EXCELLENT_SCORE) return 'speak.excellent';
  return isPassingScore(score) ? 'speak.passed' : 'speak.notYet';
}

export function ScorePanel({
  recording,
  progress,
  reference,
  onRetry,
  onContinue,
}: ScorePanelProps): ReactNode {
  const { t } = useTranslation();
  const { score, attempt, id: recordingId } = recording;
  const [selectedIndex, setSelectedIndex] = useState(
    attempt.words.findIndex((word) => word.tipPhoneme !== null),
  );
  const isShortScreen = useIsShortScreen();
  const selectedWord = attempt.words[selectedIndex];
  const canContinue = canLeaveSpeakingExercise(progress);
  const isMeaningChanged = hasMeaningError(attempt.words);
  const isRetryPrimary = !canContinue || isMeaningChanged;

  useEffect(() => playHaptic(isPassingScore(score) ? 'success' : 'warning'), [score]);

  const footer = (
    <>
      <PlaybackActions
        reference={reference}
        recordingId={recordingId}
        onRetry={isRetryPrimary ? undefined : onRetry}
      />
      {isRetryPrimary && <Button icon="mic" label={t('common.tryAgain')} onPress={onRetry} />}
      {canContinue && (
        <Button
          variant={isRetryPrimary ? 'plain' : 'primary'}
          label={t('common.continue')}
          onPress={onContinue}
        />
      )}
    </>
  );
  return (
    <BottomPanel footer={footer}>
      <PanelHeading
        leading={<ScoreRing score={score} size={54} />}
        title={t(getTitleKey(score))}
        subtitle={t('speak.tapWord')}
      />
      <ScoredWords
        words={attempt.words}
        variant={isShortScreen ? 'label' : 'sentence'}
        selectedIndex={selectedIndex}
        onSelect={(index) => setSelectedIndex(index === selectedIndex ? -1 : index)}
      />
      {isMeaningChanged && <Notice icon="warning-amber" tint="yellow" message={t('speak.meaningChanged')} />}
      {canContinue && !progress.isPassed && (
        <Notice icon="replay" tint="blue" message={t('speak.markedWeak')} />
      )}
      {selectedWord && <WordDetail word={selectedWord} recordingId={recordingId} />}
    </BottomPanel>
  );
}
