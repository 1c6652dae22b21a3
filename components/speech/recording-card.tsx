import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Fill, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useRun } from '@/hooks/use-run';
import { getReferenceSentence, isSpeakingExercise } from '@/lib/lesson/exercises';
import { getScoredRecording, type RunRecording } from '@/lib/lesson/run';

import { PlaybackActions } from './playback-actions';
import { ScoreRing } from './score-ring';
import { ScoredWords } from './scored-words';

/** A recording's score and words, with playback of it and of its reference. */
export function RecordingCard({ recording }: { recording: RunRecording }): ReactNode {
  const { t } = useTranslation();
  const exercise = useRun(recording.runId)?.exercises.find(({ id }) => id === recording.exerciseId);
  if (!exercise || !isSpeakingExercise(exercise)) return null;
  const reference = getReferenceSentence(exercise, recording.attempt?.matchedText);
  const scored = getScoredRecording(recording);
  return (
    <Card style={styles.card}>
      {scored ? (
        <Row gap="md">
          <ScoreRing score={scored.score} size={54} />
          <Fill>
            <ScoredWords words={scored.attempt.words} />
          </Fill>
        </Row>
      ) : (
        <>
          <Text variant="label">{reference.text}</Text>
          <Notice icon="hearing" tint="yellow" message={t('lateScores.notScored')} />
        </>
      )}
      <PlaybackActions reference={reference} recordingId={recording.id} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
