import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/icon';
import { ListGroup, ListRow } from '@/components/ui/list';
import type { Mission } from '@/lib/api/types';

export function FollowUpTemplateRow({ mission: { templateId } }: { mission: Mission }): ReactNode {
  const { t } = useTranslation();
  if (templateId === null) return null;
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile name="edit-note" tint="blue" />}
        title={t('course.followUp')}
        subtitle={t('course.followUpMessage')}
        onPress={() => router.push(`/template/${templateId}`)}
      />
    </ListGroup>
  );
}
