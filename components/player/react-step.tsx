import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SpeakSheet } from '@/components/speech/speak-sheet';
import { ScreenBody } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { CHARACTERS } from '@/constants/artwork';
import { useMissionOf } from '@/hooks/use-content';
import { useHasElapsed } from '@/hooks/use-has-elapsed';
import type { ReactExercise } from '@/lib/lesson/exercises';

import type { ExerciseProps } from './exercise-props';
import { QuestionVideo, type QuestionVideoHandle } from './question-video';
import { SentenceRow } from './sentence-row';

/** On a stalled connection the caption asks the question, so the replies appear after this long at most. */
const QUESTION_TIMEOUT_MS = 3000;

export function ReactStep({ run, exercise }: ExerciseProps<ReactExercise>): ReactNode {
  const { t } = useTranslation();
  const { step } = exercise;
  const video = useRef<QuestionVideoHandle>(null);
  const unitId = useMissionOf(run.contentId)?.unitId;
  const [isAsked, setIsAsked] = useState(false);
  const hasTimedOut = useHasElapsed(QUESTION_TIMEOUT_MS);
  const { name } = CHARACTERS[step.speaker];

  const panel = (isAsked || hasTimedOut) && (
    <SpeakSheet run={run} exercise={exercise} onRecord={() => video.current?.pause()}>
      <Text variant="label">{t('lesson.reactTitle', { name })}</Text>
      {step.answers.map((answer) => (
        <SentenceRow key={answer.text} sentence={answer} />
      ))}
    </SpeakSheet>
  );
  return (
    <ScreenBody panel={panel} isPinnedToEnd>
      <QuestionVideo ref={video} step={step} unitId={unitId} onAsked={() => setIsAsked(true)} />
      {!panel && (
        <Text tint="neutral" isCentered>
          {t('lesson.listenTo', { name })}
        </Text>
      )}
    </ScreenBody>
  );
}
