import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FollowUpTemplateRow } from '@/components/course/follow-up-template-row';
import { Transcript } from '@/components/player/transcript';
import { RecordingCard } from '@/components/speech/recording-card';
import { ScoreRing } from '@/components/speech/score-ring';
import { ScoredWords } from '@/components/speech/scored-words';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon';
import { SectionHeader } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useActivityLink } from '@/hooks/use-activity-link';
import { leaveResults, useHardwareBack } from '@/hooks/use-back';
import { useCourses, useMissionOf } from '@/hooks/use-content';
import { useConversationPlayback } from '@/hooks/use-conversation-playback';
import { useIsPro } from '@/hooks/use-is-pro';
import { useLocale } from '@/hooks/use-locale';
import { useProgress } from '@/hooks/use-progress';
import { useRecordings, useRun } from '@/hooks/use-run';
import {
  calculateRunScore,
  getSpeakingProgress,
  listPracticeWords,
  type Run,
  type RunFinish,
} from '@/lib/lesson/run';
import { isAdDue } from '@/lib/progress/entitlement';
import { findNextActivity } from '@/lib/progress/unlocking';

import { Confetti } from './confetti';
import { NewBadges, ResultsRewards } from './results-rewards';

const RING_SIZE = 136;

function ResultsHeading({ run }: { run: Run }): ReactNode {
  const { t } = useTranslation();
  const { getTitle } = useLocale();
  const score = calculateRunScore(run, useRecordings());
  const mission = useMissionOf(run.contentId);
  const title = mission?.lessons.find(({ id }) => id === run.contentId)?.title ?? mission?.title;
  return (
    <View style={styles.heading}>
      <View style={styles.score}>
        <Confetti />
        {score === null ? (
          <IconTile name="cloud-queue" tint="blue" size={RING_SIZE} isRound />
        ) : (
          <ScoreRing score={score} size={RING_SIZE} />
        )}
      </View>
      <Text variant="title" isCentered>
        {t(`results.title.${run.kind}`)}
      </Text>
      {title && (
        <Text tint="neutral" isCentered>
          {getTitle(title)}
        </Text>
      )}
      {score === null && (
        <Text variant="chip" tint="blue" isCentered>
          {t('speak.queued')}
        </Text>
      )}
    </View>
  );
}

function BestRecordings({ run }: { run: Run }): ReactNode {
  const recordings = useRecordings();
  return run.exercises.map(({ id }) => {
    const { best } = getSpeakingProgress(run, recordings, id);
    return best && <RecordingCard key={id} recording={best} />;
  });
}

function Results({ run, finish }: { run: Run; finish: RunFinish }): ReactNode {
  const { t } = useTranslation();
  const progress = useProgress();
  const mission = useMissionOf(run.contentId);
  const course = useCourses().data?.find(({ id }) => id === mission?.courseId);
  const nextActivity = course && findNextActivity(progress, course);
  const nextLink = useActivityLink(nextActivity);
  const practiceWords = listPracticeWords(run, useRecordings());
  const isPro = useIsPro();
  const { activeRecordingId, toggle: togglePlayback } = useConversationPlayback(run);

  function closeResults(next?: string): void {
    if (run.kind === 'lesson' && isAdDue(progress, isPro))
      router.replace({ pathname: '/ad', params: { next } });
    else leaveResults(next);
  }
  useHardwareBack(closeResults);

  const footer = nextLink ? (
    <>
      <Button
        label={t(nextActivity?.lesson ? 'results.nextLesson' : 'roleplay.start')}
        onPress={() => closeResults(nextLink)}
      />
      <Button variant="plain" label={t('results.doneForToday')} onPress={() => closeResults()} />
    </>
  ) : (
    <Button label={t('common.done')} onPress={() => closeResults()} />
  );
  return (
    <Screen footer={footer}>
      <ResultsHeading run={run} />
      {run.kind !== 'drill' && <ResultsRewards run={run} finish={finish} />}
      {run.kind === 'roleplay' && (
        <Button
          variant="surface"
          icon={activeRecordingId ? 'stop' : 'play-arrow'}
          label={t(activeRecordingId ? 'roleplay.stopPlayback' : 'roleplay.playConversation')}
          onPress={togglePlayback}
        />
      )}
      <NewBadges finish={finish} />
      {practiceWords.length > 0 && (
        <Card>
          <Text variant="overline" tint="neutral">
            {t('results.practiceWords')}
          </Text>
          <ScoredWords words={practiceWords} />
        </Card>
      )}
      {run.kind === 'drill' && <BestRecordings run={run} />}
      {run.kind === 'roleplay' && (
        <>
          {mission && <FollowUpTemplateRow mission={mission} />}
          <SectionHeader title={t('roleplay.yourConversation')} />
          <Transcript run={run} activeRecordingId={activeRecordingId} />
        </>
      )}
    </Screen>
  );
}

export function ResultsScreen({ runId }: { runId: string }): ReactNode {
  const run = useRun(runId);
  return run?.finish ? <Results run={run} finish={run.finish} /> : <Redirect href="/" />;
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs, marginBottom: SPACING.sm },
  score: { alignItems: 'center', paddingTop: SPACING.xxl, paddingBottom: SPACING.lg },
});
