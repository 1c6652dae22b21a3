import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PlayButton } from '@/components/audio/audio-controls';
import { SpeakSheet } from '@/components/speech/speak-sheet';
import { Avatar, Scene } from '@/components/ui/artwork';
import { Card } from '@/components/ui/card';
import { Fill, Row } from '@/components/ui/layout';
import { ScreenBody } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { CHARACTERS } from '@/constants/artwork';
import { SPACING } from '@/constants/theme';
import { useMissionOf } from '@/hooks/use-content';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';
import { useLocale } from '@/hooks/use-locale';
import type { TurnExercise } from '@/lib/lesson/exercises';

import type { ExerciseProps } from './exercise-props';
import { StepTitle } from './step-title';
import { Transcript } from './transcript';

export function TurnStep({ run, exercise }: ExerciseProps<TurnExercise>): ReactNode {
  const { t } = useTranslation();
  const { getTitle } = useLocale();
  const mission = useMissionOf(run.contentId);
  const sceneHeight = useIsShortScreen() ? 110 : 170;
  const { speaker, text, translation, audioUrl, slowAudioUrl } = exercise.turn;

  const panel = (
    <SpeakSheet run={run} exercise={exercise}>
      <Row gap="xs">
        <Avatar speaker={speaker} size={36} />
        <Fill style={styles.role}>
          <Text variant="overline" tint="accent">
            {t('roleplay.nowYouAre', { name: CHARACTERS[speaker].name })}
          </Text>
        </Fill>
        <PlayButton url={audioUrl} text={text} />
        <PlayButton url={slowAudioUrl} text={text} isSlow />
      </Row>
      <Text variant="sentence">{text}</Text>
      <Text variant="detail" tint="neutral">
        {translation}
      </Text>
    </SpeakSheet>
  );
  return (
    <ScreenBody panel={panel} isPinnedToEnd={run.index > 0}>
      {mission && <StepTitle title={getTitle(mission.title)} />}
      {run.index === 0 && (
        <Card style={styles.introduction}>
          <Scene height={sceneHeight} unitId={mission?.unitId} />
          <Text tint="neutral" style={styles.instructions}>
            {t('roleplay.instructions')}
          </Text>
        </Card>
      )}
      <Transcript run={run} />
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  role: { paddingLeft: SPACING.xs },
  introduction: { gap: 0, padding: 0, overflow: 'hidden' },
  instructions: { padding: SPACING.lg },
});
