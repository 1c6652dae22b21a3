import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReminderOptions } from '@/components/onboarding/onboarding-options';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon';
import { ListGroup, ListRow } from '@/components/ui/list';
import { Sheet, SheetOptions } from '@/components/ui/sheet';
import { useLearner, useServices } from '@/hooks/use-app-context';
import { useLocale } from '@/hooks/use-locale';
import { useNotificationPermission } from '@/hooks/use-notification-permission';
import { useProfile } from '@/hooks/use-progress';

function ReminderSheet({
  onSave,
  onClose,
}: {
  onSave: (time: string | null) => void;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const [time, setTime] = useState(useProfile().reminderTime);
  return (
    <Sheet
      title={t('reminder.name')}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={() => onSave(time)} />}
    >
      <SheetOptions>
        <ReminderOptions value={time} onChange={setTime} />
      </SheetOptions>
    </Sheet>
  );
}

export function ReminderSettings(): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useLocale();
  const { systemSettings } = useServices();
  const { recordEvents } = useLearner().progress;
  const { reminderTime } = useProfile();
  const permission = useNotificationPermission();
  const [isOpen, setIsOpen] = useState(false);

  function saveTime(time: string | null): void {
    setIsOpen(false);
    if (time) permission.request();
    void recordEvents({ type: 'profileUpdated', changes: { reminderTime: time } });
  }

  return (
    <>
      <ListGroup>
        <ListRow
          leading={<IconTile name="notifications" tint="yellow" size={36} />}
          title={t('reminder.name')}
          subtitle={reminderTime ? formatTime(reminderTime) : t('reminder.none')}
          onPress={() => setIsOpen(true)}
        />
        {reminderTime !== null && permission.isGranted === false && (
          <ListRow
            leading={<IconTile name="notifications-off" tint="red" size={36} />}
            title={t('common.openSettings')}
            subtitle={t('reminder.denied')}
            onPress={() => void systemSettings.openAppSettings()}
          />
        )}
      </ListGroup>
      {isOpen && <ReminderSheet onSave={saveTime} onClose={() => setIsOpen(false)} />}
    </>
  );
}
