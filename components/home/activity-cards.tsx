import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LevelCard } from '@/components/rewards/level-card';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Fill, Row } from '@/components/ui/layout';
import { ProgressRing } from '@/components/ui/progress';
import { Text } from '@/components/ui/text';
import { COLORS, RADIUS, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useLocale } from '@/hooks/use-locale';
import { useNow, useProfile, useProgress } from '@/hooks/use-progress';
import { createThemedStyles } from '@/hooks/use-theme';
import { getStartOfDay, listWeekDays } from '@/lib/dates';
import { countActivities } from '@/lib/progress/rewards';

export function GoalAndLevel(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { dailyGoal } = useProfile();
  const doneCount = Math.min(dailyGoal, countActivities(useProgress().gamification, useNow()));
  const cardStyle = [styles.half, useIsLargeText() && styles.fullWidth];
  const isMet = doneCount === dailyGoal;
  return (
    <View style={styles.pair}>
      <Card style={cardStyle}>
        <Row>
          <ProgressRing
            fraction={doneCount / dailyGoal}
            size={46}
            color={isMet ? COLORS.success : COLORS.primary}
          >
            <Text variant="chip" maxFontSizeMultiplier={1.2}>{`${doneCount}/${dailyGoal}`}</Text>
          </ProgressRing>
          <Fill>
            <Text variant="chip">{t('home.dailyGoal')}</Text>
            <Text variant="detail" tint="neutral">
              {isMet ? t('home.goalMet') : t('home.goalRemaining', { count: dailyGoal - doneCount })}
            </Text>
          </Fill>
        </Row>
      </Card>
      <LevelCard style={cardStyle} />
    </View>
  );
}

export function WeekCard(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useLocale();
  const { gamification } = useProgress();
  const now = useNow();
  return (
    <Card style={styles.week}>
      {listWeekDays(now).map((day) => {
        const isActive = countActivities(gamification, day) > 0;
        const label = t(isActive ? 'home.dayActive' : 'home.dayInactive', {
          day: formatDate(day, { weekday: 'long' }),
        });
        return (
          <View key={day} accessible role="img" aria-label={label} style={styles.day}>
            <Text variant="caption" tint="neutral">
              {formatDate(day, { weekday: 'narrow' })}
            </Text>
            <View
              style={[
                styles.dayCircle,
                isActive && styles.activeDay,
                day === getStartOfDay(now) && styles.today,
              ]}
            >
              {isActive && <Icon name="local-fire-department" size={18} color={COLORS.flame} />}
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles((theme) => ({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  half: { flexGrow: 1, flexBasis: 150, justifyContent: 'center', padding: 14 },
  fullWidth: { flexBasis: '100%' },
  week: { flexDirection: 'row', gap: 0, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.md },
  day: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  dayCircle: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: theme.inset,
  },
  activeDay: { backgroundColor: theme.tints.accent.container },
  today: { borderWidth: 2, borderColor: COLORS.primary },
}));
