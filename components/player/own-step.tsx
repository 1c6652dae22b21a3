import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SpeakSheet } from '@/components/speech/speak-sheet';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Fill, Row } from '@/components/ui/layout';
import { ScreenBody } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useLearner } from '@/hooks/use-app-context';
import { useRecordings } from '@/hooks/use-run';
import { getReferenceSentence, type OwnExercise } from '@/lib/lesson/exercises';
import { getSpeakingProgress } from '@/lib/lesson/run';

import type { ExerciseProps } from './exercise-props';
import { SentenceRow } from './sentence-row';
import { StepTitle } from './step-title';

/** Free recall. The English appears after the first scored recording, or on a hint, which counts as a miss. */
export function OwnStep({ run, exercise }: ExerciseProps<OwnExercise>): ReactNode {
  const { t } = useTranslation();
  const { runs } = useLearner();
  const isRevealed = getSpeakingProgress(run, useRecordings(), exercise.id).attemptCount > 0;

  const panel = (
    <SpeakSheet run={run} exercise={exercise}>
      {isRevealed ? (
        <SentenceRow sentence={getReferenceSentence(exercise)} />
      ) : (
        <Row>
          <Fill>
            <Text variant="label">{t('lesson.fromMemory')}</Text>
          </Fill>
          <Chip
            icon="lightbulb"
            label={t('lesson.hint')}
            onPress={() => void runs.answerExercise(run.id, exercise.id, false)}
          />
        </Row>
      )}
    </SpeakSheet>
  );
  return (
    <ScreenBody panel={panel}>
      <StepTitle title={t('lesson.ownTitle')} />
      <Card>
        <Text variant="sentence">{exercise.step.prompt}</Text>
      </Card>
    </ScreenBody>
  );
}
