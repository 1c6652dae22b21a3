import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { ListGroup, ListRow } from '@/components/ui/list';
import { useProgress } from '@/hooks/use-progress';

export function ProBenefits(): ReactNode {
  const { t } = useTranslation();
  const { rules } = useProgress();
  return (
    <ListGroup>
      <ListRow
        leading={<Icon name="all-inclusive" tint="accent" />}
        title={t('pro.unlimitedLessons')}
        value={t('pro.freeLessons', { limit: rules.freeLessonsPerDay })}
      />
      <ListRow
        leading={<Icon name="menu-book" tint="accent" />}
        title={t('pro.everyRead')}
        value={t('pro.freeReads', { limit: rules.freeReadsPerMonth })}
      />
      <ListRow
        leading={<Icon name="block" tint="accent" />}
        title={t('pro.noAds')}
        value={t('pro.freeAds')}
      />
    </ListGroup>
  );
}
