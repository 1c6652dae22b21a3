import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/icon';
import { ListGroup, ListRow } from '@/components/ui/list';
import { ConfirmSheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useLearner } from '@/hooks/use-app-context';
import { useLocale } from '@/hooks/use-locale';
import { useCollectionItems } from '@/hooks/use-progress';
import { useUnsentCount } from '@/hooks/use-sign-out';
import type { SyncEvent } from '@/lib/api/types';

function getEventCategory({ type }: SyncEvent): 'settings' | 'draft' | 'reading' | 'learning' {
  if (type === 'profileUpdated') return 'settings';
  if (type.startsWith('draft')) return 'draft';
  return type.startsWith('read') || type.startsWith('word') ? 'reading' : 'learning';
}

export function SyncStatus(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const { rejectedEvents, retryRejectedEvents } = useLearner().progress;
  const rejected = useCollectionItems(rejectedEvents);
  const unsentCount = useUnsentCount();
  const [isOpen, setIsOpen] = useState(false);
  const rejectedTitle = t('settings.rejected', { count: rejected.length });

  return (
    <>
      <ListGroup>
        <ListRow
          leading={
            <IconTile
              name={unsentCount > 0 ? 'cloud-queue' : 'cloud-done'}
              tint={unsentCount > 0 ? 'blue' : 'green'}
              size={36}
            />
          }
          title={t('settings.sync')}
          subtitle={unsentCount > 0 ? t('settings.unsent', { count: unsentCount }) : t('settings.synced')}
        />
        {rejected.length > 0 && (
          <ListRow
            leading={<IconTile name="sync-problem" tint="red" size={36} />}
            title={rejectedTitle}
            onPress={() => setIsOpen(true)}
          />
        )}
      </ListGroup>
      {isOpen && (
        <ConfirmSheet
          title={rejectedTitle}
          message={t('settings.rejectedMessage')}
          confirmLabel={t('common.tryAgain')}
          cancelLabel={t('common.close')}
          onConfirm={() => {
            setIsOpen(false);
            void retryRejectedEvents();
          }}
          onClose={() => setIsOpen(false)}
        >
          {rejected.map(({ event }) => (
            <Text key={event.id} variant="detail">
              {`${t(`settings.eventCategory.${getEventCategory(event)}`)} · ${formatDate(event.occurredAt)}`}
            </Text>
          ))}
        </ConfirmSheet>
      )}
    </>
  );
}
