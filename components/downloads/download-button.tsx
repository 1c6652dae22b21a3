import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { Icon, IconTile } from '@/components/ui/icon';
import { ListGroup, ListRow } from '@/components/ui/list';
import { ProgressRing } from '@/components/ui/progress';
import { TOUCH_TARGET } from '@/constants/theme';
import { type DownloadTarget, listMissionTargets, useDownload } from '@/hooks/use-downloads';
import { useLocale } from '@/hooks/use-locale';
import type { Mission } from '@/lib/api/types';

export function DownloadButton({ targets, name }: { targets: DownloadTarget[]; name: string }): ReactNode {
  const { t } = useTranslation();
  const { status, fraction, download } = useDownload(targets);
  if (status === 'absent') {
    return (
      <IconButton
        icon="file-download"
        tint="neutral"
        label={t('downloads.download', { name })}
        onPress={download}
      />
    );
  }
  return (
    <View accessible role="img" aria-label={t(`downloads.${status}Label`, { name })} style={styles.status}>
      {status === 'active' ? (
        <ProgressRing fraction={Math.max(0.04, fraction)} size={24} />
      ) : (
        <Icon name="offline-pin" tint="green" />
      )}
    </View>
  );
}

export function MissionDownloadRow({ mission }: { mission: Mission }): ReactNode {
  const { t } = useTranslation();
  const { formatFileSize } = useLocale();
  const { status, fraction, byteCount, download } = useDownload(listMissionTargets(mission));
  const subtitle = {
    absent: t('downloads.missionMessage'),
    active: `${Math.round(fraction * 100)}%`,
    complete: formatFileSize(byteCount),
  }[status];
  return (
    <ListGroup>
      <ListRow
        leading={
          <IconTile
            name={status === 'complete' ? 'offline-pin' : 'file-download'}
            tint={status === 'complete' ? 'green' : 'neutral'}
            size={40}
          />
        }
        title={t(`downloads.mission.${status}`)}
        subtitle={subtitle}
        trailing={status === 'active' && <ProgressRing fraction={fraction} size={28} />}
        onPress={status === 'absent' ? download : undefined}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  status: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
