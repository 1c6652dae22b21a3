import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ScreenBody } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useLearner } from '@/hooks/use-app-context';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';
import { canCheckChallenge, checkChallenge } from '@/lib/lesson/challenges';
import type { UseExercise } from '@/lib/lesson/exercises';
import type { AnswerCheck } from '@/lib/text/check-answer';
import { playHaptic } from '@/services/haptics';

import { CorrectPanel, HintPanel } from './challenge-feedback';
import { GapSentence, OptionList, OrderBoard } from './challenge-inputs';
import type { ExerciseProps } from './exercise-props';
import { SpeechBubble } from './speech-bubble';
import { StepTitle } from './step-title';

/** A challenge. It has no way forward other than the right answer. */
export function UseStep({ run, exercise, onComplete }: ExerciseProps<UseExercise>): ReactNode {
  const { t } = useTranslation();
  const { runs } = useLearner();
  const { challenge, concept } = exercise;
  const [selection, setSelection] = useState<number[]>([]);
  const [check, setCheck] = useState<AnswerCheck>();
  const isShortScreen = useIsShortScreen();
  const cue = challenge.translation ?? challenge.prompt;
  const inputProps = { challenge, selection, check, onChange: setSelection };

  function checkSelection(): void {
    const result = checkChallenge(challenge, selection, concept.strictForm);
    setCheck(result);
    playHaptic(result.isCorrect ? 'success' : 'warning');
    void runs.answerExercise(run.id, exercise.id, result.isCorrect);
  }

  function retryChallenge(): void {
    setSelection(check?.isCorrect === false ? selection.slice(0, check.wrongIndex) : []);
    setCheck(undefined);
  }

  const panel = check?.isCorrect ? (
    <CorrectPanel sentence={challenge.sentence} onContinue={onComplete} />
  ) : (
    <HintPanel
      hint={challenge.hint ?? `${concept.text}: ${concept.meaning}\n${concept.explanation}`}
      onRetry={retryChallenge}
    />
  );
  const footer = (
    <Button
      label={t('common.check')}
      isDisabled={!canCheckChallenge(challenge, selection)}
      onPress={checkSelection}
    />
  );
  return (
    <ScreenBody panel={check && panel} footer={!check && footer}>
      <StepTitle title={t(`lesson.challengeTitle.${challenge.type}`)} />
      {cue !== null && (
        <SpeechBubble speaker="maya">
          <Text variant={isShortScreen ? 'body' : 'large'}>{cue}</Text>
        </SpeechBubble>
      )}
      {challenge.type === 'gap' && <GapSentence {...inputProps} />}
      {challenge.type === 'order' ? <OrderBoard {...inputProps} /> : <OptionList {...inputProps} />}
    </ScreenBody>
  );
}
