import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SpeakSheet } from '@/components/speech/speak-sheet';
import { ScreenBody } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { CHARACTERS } from '@/constants/artwork';
import { useMissionOf } from '@/hooks/use-content';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';
import type { ReactExercise } from '@/lib/lesson/exercises';

import type { ExerciseProps } from './exercise-props';
import { QuestionVideo, type QuestionVideoHandle } from './question-video';
import { SentenceRow } from './sentence-row';

export function ReactStep({ run, exercise }: ExerciseProps<ReactExercise>): ReactNode {
  const { t } = useTranslation();
  const { step } = exercise;
  const video = useRef<QuestionVideoHandle>(null);
  const unitId = useMissionOf(run.contentId)?.unitId;
  const [isAsked, setIsAsked] = useState(false);
  const [availableHeight, setAvailableHeight] = useState(Infinity);
  const isShortScreen = useIsShortScreen();
  const { name } = CHARACTERS[step.speaker];

  const panel = isAsked && (
    <SpeakSheet run={run} exercise={exercise} onRecord={() => video.current?.pause()}>
      <Text variant={isShortScreen ? 'chip' : 'label'}>{t('lesson.reactTitle', { name })}</Text>
      {step.answers.map((answer) => (
        <SentenceRow key={answer.text} sentence={answer} />
      ))}
    </SpeakSheet>
  );
  return (
    <ScreenBody panel={panel} onHeightChange={setAvailableHeight}>
      <QuestionVideo
        ref={video}
        step={step}
        unitId={unitId}
        maxHeight={availableHeight}
        onAsked={() => setIsAsked(true)}
      />
      {!panel && (
        <Text tint="neutral" isCentered>
          {t('lesson.listenTo', { name })}
        </Text>
      )}
    </ScreenBody>
  );
}
