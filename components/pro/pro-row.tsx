import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/icon';
import { ListGroup, ListRow } from '@/components/ui/list';
import { useIsPro } from '@/hooks/use-is-pro';
import { useLocale } from '@/hooks/use-locale';
import { useNow, useProgress } from '@/hooks/use-progress';
import { countFreeLessonsLeft } from '@/lib/progress/limits';

/** The end of the paid period, or the free lessons that are left today. */
export function useProStatus(): string {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const progress = useProgress();
  const count = countFreeLessonsLeft(progress, useNow());
  const { expiresAt } = progress.entitlement;
  if (!useIsPro()) return t('pro.lessonsLeft', { count });
  return expiresAt
    ? t('pro.activeUntil', { date: formatDate(expiresAt, { dateStyle: 'long' }) })
    : t('pro.unlimitedLessons');
}

export function ProRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile name="workspace-premium" tint="accent" size={36} />}
        title={t(useIsPro() ? 'pro.name' : 'pro.freePlan')}
        subtitle={useProStatus()}
        onPress={() => router.push('/paywall')}
      />
    </ListGroup>
  );
}
