import { Redirect } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeInRight } from 'react-native-reanimated';

import { Screen, ScreenFrame, ScreenHeader } from '@/components/ui/screen';
import { ConfirmSheet } from '@/components/ui/sheet';
import { useLearner } from '@/hooks/use-app-context';
import { goBack, useHardwareBack } from '@/hooks/use-back';
import { useMediaPreload } from '@/hooks/use-run';
import type { Exercise } from '@/lib/lesson/exercises';
import { isResumable, type Run } from '@/lib/lesson/run';

import { DrillStep } from './drill-step';
import type { ExerciseProps } from './exercise-props';
import { HearStep } from './hear-step';
import { MeetStep } from './meet-step';
import { OwnStep } from './own-step';
import { PlayerHeader } from './player-header';
import { ReactStep } from './react-step';
import { TurnStep } from './turn-step';
import { UseStep } from './use-step';

export const PLAYER_SKELETON = [28, 320, 84];

function ExerciseView({ exercise, ...props }: ExerciseProps<Exercise>): ReactNode {
  switch (exercise.type) {
    case 'meet':
      return <MeetStep exercise={exercise} {...props} />;
    case 'hear':
      return <HearStep exercise={exercise} {...props} />;
    case 'use':
      return <UseStep exercise={exercise} {...props} />;
    case 'react':
      return <ReactStep exercise={exercise} {...props} />;
    case 'own':
      return <OwnStep exercise={exercise} {...props} />;
    case 'turn':
      return <TurnStep exercise={exercise} {...props} />;
    case 'drill':
      return <DrillStep exercise={exercise} {...props} />;
  }
}

export function RunPlayer({ run }: { run: Run }): ReactNode {
  const { t } = useTranslation();
  const { runs } = useLearner();
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const exercise = run.exercises[run.index];
  const confirmClose = (): void => setIsConfirmingClose(true);
  useHardwareBack(confirmClose);
  useMediaPreload(run);

  function leaveRun(): void {
    setIsConfirmingClose(false);
    void runs.closeRun(run.id);
    goBack();
  }

  if (!exercise) return <Redirect href={`/results/${run.id}`} />;
  return (
    <ScreenFrame header={<PlayerHeader run={run} exercise={exercise} onClose={confirmClose} />}>
      <Animated.View
        key={exercise.id}
        entering={exercise.type === 'turn' ? undefined : FadeInRight.duration(220)}
        style={styles.exercise}
      >
        <ExerciseView
          run={run}
          exercise={exercise}
          onComplete={() => void runs.completeExercise(run.id, exercise.id)}
        />
      </Animated.View>
      {isConfirmingClose && (
        <ConfirmSheet
          title={t('lesson.leaveTitle')}
          message={t(isResumable(run) ? 'lesson.leaveResumable' : 'lesson.leaveAnswersKept')}
          confirmLabel={t('lesson.leave')}
          cancelLabel={t('lesson.keepGoing')}
          onConfirm={leaveRun}
          onClose={() => setIsConfirmingClose(false)}
        />
      )}
    </ScreenFrame>
  );
}

/** Frames what a player shows in place of a run: a skeleton, an error or a reason. */
export function PlayerFallback({ children }: { children: ReactNode }): ReactNode {
  return <Screen header={<ScreenHeader icon="close" />}>{children}</Screen>;
}

const styles = StyleSheet.create({
  exercise: { flex: 1 },
});
