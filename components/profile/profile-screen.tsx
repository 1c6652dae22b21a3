import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProRow } from '@/components/pro/pro-row';
import { LevelCard } from '@/components/rewards/level-card';
import { StatRow, StatTile } from '@/components/rewards/stat-tile';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon';
import { Fill, Row } from '@/components/ui/layout';
import { ListGroup, ListRow } from '@/components/ui/list';
import { Screen, TabHeader } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useLearner } from '@/hooks/use-app-context';
import { useCompleteDownloads } from '@/hooks/use-downloads';
import { useLocale } from '@/hooks/use-locale';
import { useNow, useProfile, useProgress } from '@/hooks/use-progress';
import { getCurrentStreak } from '@/lib/progress/rewards';

function AccountCard(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const { email } = useLearner().user;
  const { createdAt } = useProfile();
  return (
    <Card>
      <Row gap="md">
        <IconTile name="person" tint="accent" size={52} isRound />
        <Fill>
          <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
            {email}
          </Text>
          <Text variant="detail" tint="neutral">
            {t('profile.learningSince', { date: formatDate(createdAt, { month: 'long', year: 'numeric' }) })}
          </Text>
        </Fill>
      </Row>
    </Card>
  );
}

function Statistics(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const { gamification, lessons } = useProgress();
  const { coins } = gamification;
  const streak = getCurrentStreak(gamification, useNow());
  const lessonCount = lessons.filter(({ state }) => state === 'done').length;
  return (
    <>
      <StatRow>
        <StatTile
          kind="streak"
          value={formatNumber(streak)}
          label={t('rewards.dayStreak', { count: streak })}
        />
        <StatTile kind="coins" value={formatNumber(coins)} label={t('rewards.coins', { count: coins })} />
        <StatTile
          kind="done"
          value={formatNumber(lessonCount)}
          label={t('profile.lessonsDone', { count: lessonCount })}
        />
      </StatRow>
      <LevelCard />
    </>
  );
}

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatFileSize } = useLocale();
  const { badges, gamification } = useProgress();
  const { byteCount } = useCompleteDownloads();
  return (
    <Screen isTab header={<TabHeader title={t('tabs.profile')} />}>
      <AccountCard />
      <Statistics />
      <ProRow />
      <ListGroup>
        <ListRow
          leading={<IconTile name="emoji-events" tint="yellow" size={36} />}
          title={t('achievements.title')}
          subtitle={t('profile.bestStreak', { count: gamification.bestStreak })}
          value={String(badges.length)}
          onPress={() => router.push('/achievements')}
        />
        <ListRow
          leading={<IconTile name="file-download" tint="blue" size={36} />}
          title={t('downloads.title')}
          value={byteCount > 0 ? formatFileSize(byteCount) : undefined}
          onPress={() => router.push('/downloads')}
        />
        <ListRow
          leading={<IconTile name="settings" tint="neutral" size={36} />}
          title={t('settings.title')}
          onPress={() => router.push('/settings')}
        />
      </ListGroup>
    </Screen>
  );
}
