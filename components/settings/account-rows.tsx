import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { LEGAL_DOCUMENTS } from '@/components/legal/legal-links';
import { IconTile } from '@/components/ui/icon';
import { ListGroup, ListRow } from '@/components/ui/list';
import { ConfirmSheet } from '@/components/ui/sheet';
import { Notice } from '@/components/ui/states';
import { COLORS } from '@/constants/theme';
import { useDeleteAccount } from '@/hooks/use-delete-account';
import { useRestore } from '@/hooks/use-purchases';

const LEGAL_ICONS = { terms: 'description', privacy: 'shield' } as const;

export function RestoreRow(): ReactNode {
  const { t } = useTranslation();
  const { data: outcome, isPending, mutate: restore } = useRestore();
  return (
    <ListRow
      leading={<IconTile name="restore" tint="accent" size={36} />}
      title={t('pro.restorePurchases')}
      subtitle={outcome && outcome !== 'cancelled' ? t(`pro.outcome.${outcome}`) : undefined}
      trailing={
        isPending ? <ActivityIndicator aria-label={t('common.loading')} color={COLORS.primary} /> : undefined
      }
      onPress={() => !isPending && restore()}
    />
  );
}

export function LegalRows(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {LEGAL_DOCUMENTS.map((name) => (
        <ListRow
          key={name}
          leading={<IconTile name={LEGAL_ICONS[name]} tint="neutral" size={36} />}
          title={t(`legal.${name}.title`)}
          onPress={() => router.push(`/${name}`)}
        />
      ))}
    </ListGroup>
  );
}

export function DeleteAccountRow(): ReactNode {
  const { t } = useTranslation();
  const deletion = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconTile name="delete-outline" tint="red" size={36} />}
        title={t('deletion.action')}
        titleTint="red"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('deletion.title')}
          message={t('deletion.message')}
          confirmLabel={t('deletion.confirm')}
          isDestructive
          isBusy={deletion.isPending}
          onConfirm={() => deletion.mutate()}
          onClose={() => setIsConfirming(false)}
        >
          <Notice icon="storefront" tint="yellow" message={t('deletion.subscription')} />
          {deletion.isError && <Notice icon="error-outline" tint="red" message={t('deletion.failed')} />}
        </ConfirmSheet>
      )}
    </>
  );
}
