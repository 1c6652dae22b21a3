import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProRow } from '@/components/pro/pro-row';
import { STAT_ICONS } from '@/components/rewards/stat-tile';
import { Icon, IconTile } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { ListGroup, ListRow } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { Notice, QueryFallback } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { useCourses, useCurrentCourse } from '@/hooks/use-content';
import { usePrefetch } from '@/hooks/use-downloads';
import { useDueConcepts } from '@/hooks/use-due-concepts';
import { useIsOnline } from '@/hooks/use-is-online';
import { useIsPro } from '@/hooks/use-is-pro';
import { useLocale } from '@/hooks/use-locale';
import { useNow, useProgress } from '@/hooks/use-progress';
import { useRecordings } from '@/hooks/use-run';
import { createThemedStyles } from '@/hooks/use-theme';
import { estimateReviewMinutes } from '@/lib/progress/knowledge';
import { getCurrentStreak } from '@/lib/progress/rewards';

import { GoalAndLevel, WeekCard } from './activity-cards';
import { NextActivityCard } from './next-activity-card';

const HERO_SKELETON = [350];

function getGreetingKey(now: number): 'home.morning' | 'home.afternoon' | 'home.evening' {
  const hour = new Date(now).getHours();
  if (hour < 12) return 'home.morning';
  return hour < 18 ? 'home.afternoon' : 'home.evening';
}

function StatPill({
  kind,
  value,
  label,
}: {
  kind: keyof typeof STAT_ICONS;
  value: number;
  label: string;
}): ReactNode {
  const { formatNumber } = useLocale();
  const { icon, color } = STAT_ICONS[kind];
  return (
    <Row accessible role="img" aria-label={`${value} ${label}`} gap="xs" style={useStyles().pill}>
      <Icon name={icon} color={color} size={20} />
      <Text variant="chip">{formatNumber(value)}</Text>
    </Row>
  );
}

function HomeHeader(): ReactNode {
  const { t } = useTranslation();
  const { gamification } = useProgress();
  const styles = useStyles();
  const { coins } = gamification;
  const now = useNow();
  const streak = getCurrentStreak(gamification, now);
  return (
    <Row isWrapping style={styles.header}>
      <Text variant="heading" style={styles.greeting}>
        {t(getGreetingKey(now))}
      </Text>
      <Row>
        <StatPill kind="streak" value={streak} label={t('rewards.dayStreak', { count: streak })} />
        <StatPill kind="coins" value={coins} label={t('rewards.coins', { count: coins })} />
      </Row>
    </Row>
  );
}

function Tasks(): ReactNode {
  const { t } = useTranslation();
  const { count: reviewCount } = useDueConcepts();
  const recordings = useRecordings();
  const unseenCount = recordings.filter(({ isUnseen }) => isUnseen).length;
  const pendingCount = recordings.filter(({ status }) => status === 'pending').length;
  if (reviewCount + unseenCount + pendingCount === 0) return null;
  return (
    <ListGroup>
      {unseenCount > 0 && (
        <ListRow
          leading={<IconTile name="graphic-eq" tint="green" />}
          title={t('lateScores.title')}
          subtitle={t('lateScores.recordingCount', { count: unseenCount })}
          onPress={() => router.push('/late-scores')}
        />
      )}
      {pendingCount > 0 && (
        <ListRow
          leading={<IconTile name="cloud-queue" tint="blue" />}
          title={t('speak.queued')}
          subtitle={t('lateScores.recordingCount', { count: pendingCount })}
        />
      )}
      {reviewCount > 0 && (
        <ListRow
          leading={<IconTile name="psychology" tint="violet" />}
          title={t('home.reviewItems', { count: reviewCount })}
          subtitle={t('home.aboutMinutes', { count: estimateReviewMinutes(reviewCount) })}
          onPress={() => router.push('/review-now')}
        />
      )}
    </ListGroup>
  );
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const courses = useCourses();
  const course = useCurrentCourse();
  const isOnline = useIsOnline();
  const isPro = useIsPro();
  // Results and the Speak Sheet need these, offline too.
  usePrefetch('/badges');
  usePrefetch('/tips');
  return (
    <Screen isTab header={<HomeHeader />}>
      {!isOnline && course && <Notice icon="cloud-off" tint="blue" message={t('home.offline')} />}
      {course ? (
        <NextActivityCard course={course} />
      ) : (
        <QueryFallback query={courses} skeletonHeights={HERO_SKELETON} />
      )}
      <Tasks />
      <GoalAndLevel />
      <WeekCard />
      {!isPro && <ProRow />}
    </Screen>
  );
}

const useStyles = createThemedStyles((theme) => ({
  header: { minHeight: TOUCH_TARGET, alignContent: 'center' },
  greeting: { flexGrow: 1 },
  pill: {
    minHeight: 36,
    paddingLeft: 10,
    paddingRight: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: theme.surface,
  },
}));
