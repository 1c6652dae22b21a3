import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list';
import { ConfirmSheet } from '@/components/ui/sheet';
import { useSignOut, useUnsentCount } from '@/hooks/use-sign-out';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const unsentCount = useUnsentCount();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconTile name="logout" tint="neutral" size={36} />}
        title={t('settings.signOut')}
        onPress={() => (unsentCount > 0 ? setIsConfirming(true) : void signOut())}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('settings.signOutTitle')}
          message={t('settings.signOutMessage')}
          confirmLabel={t('settings.signOutAnyway')}
          isDestructive
          onConfirm={() => void signOut()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
