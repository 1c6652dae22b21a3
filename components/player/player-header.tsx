import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/progress';
import { ScreenHeader } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { MAX_COMPACT_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import { type Exercise, STEP_TYPES } from '@/lib/lesson/exercises';
import { getItemPosition, type Run } from '@/lib/lesson/run';

function StepLabel({ label, state }: { label: string; state: 'done' | 'current' | 'upcoming' }): ReactNode {
  const styles = useStyles();
  const tints = { done: undefined, current: 'accent', upcoming: 'neutral' } as const;
  return (
    <View style={[styles.step, state === 'current' && styles.currentStep]}>
      <Text
        variant="caption"
        tint={tints[state]}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.stepText}
      >
        {label}
      </Text>
    </View>
  );
}

/** Shows where the concept stands. The labels are not controls, since steps cannot be skipped. */
function StepIndicator({ exercise }: { exercise: Exercise }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const currentIndex = STEP_TYPES.findIndex((type) => type === exercise.type);
  const currentType = STEP_TYPES[currentIndex];
  if (!currentType) return null;
  const label = t(exercise.dueAt ? 'lesson.reviewStep' : `lesson.step.${currentType}`);
  return (
    <View accessible role="status" aria-label={label} style={styles.steps}>
      {exercise.dueAt ? (
        <StepLabel label={label} state="current" />
      ) : (
        STEP_TYPES.map((type, index) => {
          const otherState = index < currentIndex ? 'done' : 'upcoming';
          return (
            <StepLabel
              key={type}
              label={t(`lesson.step.${type}`)}
              state={type === currentType ? 'current' : otherState}
            />
          );
        })
      )}
    </View>
  );
}

export function PlayerHeader({
  run,
  exercise,
  onClose,
}: {
  run: Run;
  exercise: Exercise;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View>
      <ScreenHeader
        icon="close"
        onBack={onClose}
        center={<ProgressBar fraction={run.index / run.exercises.length} label={t('common.progress')} />}
      >
        <Text variant="detail" tint="neutral" style={styles.position}>
          {t('common.position', getItemPosition(run))}
        </Text>
      </ScreenHeader>
      <StepIndicator exercise={exercise} />
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  position: { paddingLeft: SPACING.xs },
  steps: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: SPACING.sm },
  step: { flexShrink: 1, paddingHorizontal: SPACING.xs, paddingVertical: 6, borderRadius: RADIUS.pill },
  currentStep: { flexShrink: 0, paddingHorizontal: 10, backgroundColor: theme.tints.accent.container },
  stepText: { fontSize: 13, fontWeight: '600' },
}));
