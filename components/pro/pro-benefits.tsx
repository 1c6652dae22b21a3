import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { ListGroup, ListRow } from '@/components/ui/list';
import { useIsPro } from '@/hooks/use-is-pro';
import { useProgress } from '@/hooks/use-progress';

/** What Pro gives. A free learner sees each benefit beside the free plan's limit. */
export function ProBenefits(): ReactNode {
  const { t } = useTranslation();
  const { rules } = useProgress();
  const isPro = useIsPro();
  const benefits = [
    {
      icon: 'all-inclusive',
      title: t('pro.unlimitedLessons'),
      freeLimit: t('pro.freeLessons', { limit: rules.freeLessonsPerDay }),
    },
    {
      icon: 'menu-book',
      title: t('pro.everyRead'),
      freeLimit: t('pro.freeReads', { limit: rules.freeReadsPerMonth }),
    },
    { icon: 'block', title: t('pro.noAds'), freeLimit: t('pro.freeAds') },
  ] as const;
  return (
    <ListGroup>
      {benefits.map(({ icon, title, freeLimit }) => (
        <ListRow
          key={icon}
          leading={<Icon name={icon} tint="accent" />}
          title={title}
          value={isPro ? undefined : freeLimit}
          trailing={isPro && <Icon name="check" tint="green" />}
        />
      ))}
    </ListGroup>
  );
}
