import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressRing } from '@/components/ui/progress';
import { Text } from '@/components/ui/text';
import { COLORS } from '@/constants/theme';
import { useCountUp } from '@/hooks/use-count-up';
import { isPassingScore } from '@/lib/speech/grading';

export function ScoreRing({ score, size }: { score: number; size: number }): ReactNode {
  const { t } = useTranslation();
  const shownScore = useCountUp(score);
  return (
    <View accessible role="img" aria-label={t('common.score', { score })}>
      <ProgressRing
        fraction={shownScore / 100}
        size={size}
        color={isPassingScore(score) ? COLORS.success : COLORS.gold}
      >
        <Text role="none" variant={size > 100 ? 'display' : 'label'} maxFontSizeMultiplier={1.2}>
          {shownScore}
        </Text>
      </ProgressRing>
    </View>
  );
}
