import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PlaybackActions } from '@/components/speech/playback-actions';
import { ScoreRing } from '@/components/speech/score-ring';
import { ScoredWords } from '@/components/speech/scored-words';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Fill, Row } from '@/components/ui/layout';
import { LIST_CONTENT_STYLE, Screen, ScreenHeader } from '@/components/ui/screen';
import { EmptyState, Notice } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useLearner } from '@/hooks/use-app-context';
import { goBack } from '@/hooks/use-back';
import { useRecordings, useRun } from '@/hooks/use-run';
import { getReferenceSentence, isSpeakingExercise } from '@/lib/lesson/exercises';
import { getScoredRecording, type RunRecording } from '@/lib/lesson/run';

function LateScoreCard({ recording }: { recording: RunRecording }): ReactNode {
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

/** The scores that arrived after the learner had moved on. */
export function LateScoresScreen(): ReactNode {
  const { t } = useTranslation();
  const { markLateScoresSeen } = useLearner().recordings;
  const unseen = useRecordings()
    .filter(({ isUnseen }) => isUnseen)
    .sort((first, second) => first.createdAt - second.createdAt);

  useEffect(() => () => void markLateScoresSeen(), [markLateScoresSeen]);

  return (
    <Screen
      isScrollable={unseen.length === 0}
      header={<ScreenHeader title={t('lateScores.title')} />}
      footer={<Button label={t('common.done')} onPress={goBack} />}
    >
      {unseen.length === 0 ? (
        <EmptyState
          icon="task-alt"
          tint="green"
          title={t('lateScores.emptyTitle')}
          message={t('lateScores.emptyMessage')}
        />
      ) : (
        <FlashList
          data={unseen}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <LateScoreCard recording={item} />}
          contentContainerStyle={LIST_CONTENT_STYLE}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, marginBottom: SPACING.md },
});
