import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/button';
import { IconTile, parseIconName } from '@/components/ui/icon';
import { ListCell, ListRow } from '@/components/ui/list';
import { LIST_CONTENT_STYLE, Screen, ScreenHeader } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useLearner } from '@/hooks/use-app-context';
import { useCourses, useMissionOf } from '@/hooks/use-content';
import { useCompleteDownloads } from '@/hooks/use-downloads';
import { useLocale } from '@/hooks/use-locale';
import { useProfile } from '@/hooks/use-progress';
import { LANGUAGES } from '@/lib/languages';
import { sortByCourseOrder } from '@/lib/progress/unlocking';
import type { Download } from '@/stores/download-store';

function DownloadRow({ download: { contentId, byteCount, language } }: { download: Download }): ReactNode {
  const { t } = useTranslation();
  const { getTitle, formatFileSize } = useLocale();
  const { deleteDownload } = useLearner().downloads;
  const { explanationLang } = useProfile();
  const mission = useMissionOf(contentId);
  const lesson = mission?.lessons.find(({ id }) => id === contentId);
  const title = lesson ? getTitle(lesson.title) : t(mission ? 'roleplay.name' : 'downloads.unknownLesson');
  const details = [
    mission && getTitle(mission.title),
    language !== explanationLang && LANGUAGES[language].nativeName,
    formatFileSize(byteCount),
  ];
  return (
    <ListRow
      leading={<IconTile name={parseIconName(mission?.icon ?? '')} tint="blue" size={40} />}
      title={title}
      subtitle={details.filter(Boolean).join(' · ')}
      action={
        <IconButton
          icon="delete-outline"
          tint="neutral"
          label={t('downloads.delete', { name: title })}
          onPress={() => void deleteDownload(contentId)}
        />
      }
    />
  );
}

export function DownloadsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatFileSize } = useLocale();
  const { downloads, byteCount } = useCompleteDownloads();
  const courses = useCourses().data ?? [];
  const isEmpty = downloads.length === 0;
  const header = (
    <ScreenHeader title={t('downloads.title')}>
      {!isEmpty && (
        <Text variant="detail" tint="neutral">
          {formatFileSize(byteCount)}
        </Text>
      )}
    </ScreenHeader>
  );
  return (
    <Screen header={header} isScrollable={isEmpty}>
      {isEmpty ? (
        <EmptyState
          icon="file-download"
          tint="blue"
          title={t('downloads.emptyTitle')}
          message={t('downloads.emptyMessage')}
          action={{ label: t('home.openCourses'), onPress: () => router.dismissTo('/course') }}
        />
      ) : (
        <FlashList
          data={sortByCourseOrder(downloads, courses)}
          keyExtractor={({ contentId }) => contentId}
          contentContainerStyle={LIST_CONTENT_STYLE}
          renderItem={({ item, index }) => (
            <ListCell index={index} count={downloads.length}>
              <DownloadRow download={item} />
            </ListCell>
          )}
        />
      )}
    </Screen>
  );
}
