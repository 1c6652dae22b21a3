import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { getLessonPath, getRoleplayPath } from '@/lib/api/content';
import type { Mission } from '@/lib/api/types';
import type { Download } from '@/stores/download-store';
import { showToast } from '@/stores/toast-store';

import { useLearner } from './use-app-context';
import { buildContentQuery } from './use-content';
import { useIsOnline } from './use-is-online';
import { useCollectionItems, useProfile } from './use-progress';

export interface DownloadTarget {
  contentId: string;
  path: string;
}

export interface DownloadControls {
  status: 'absent' | 'active' | 'complete';
  fraction: number;
  byteCount: number;
  download(): void;
}

export function getLessonTarget(lessonId: string): DownloadTarget {
  return { contentId: lessonId, path: getLessonPath(lessonId) };
}

export function getRoleplayTarget(roleplayId: string): DownloadTarget {
  return { contentId: roleplayId, path: getRoleplayPath(roleplayId) };
}

export function listMissionTargets(mission: Mission): DownloadTarget[] {
  return [...mission.lessons.map(({ id }) => getLessonTarget(id)), getRoleplayTarget(mission.roleplayId)];
}

export function useCompleteDownloads(): { downloads: Download[]; byteCount: number } {
  const downloads = useCollectionItems(useLearner().downloads.collection).filter(
    ({ isComplete }) => isComplete,
  );
  return { downloads, byteCount: sumBytes(downloads) };
}

function sumBytes(downloads: readonly Download[]): number {
  return downloads.reduce((sum, { byteCount }) => sum + byteCount, 0);
}

/** The combined download state of `targets`, in the current explanation language. */
export function useDownload(targets: readonly DownloadTarget[]): DownloadControls {
  const { t } = useTranslation();
  const { downloads } = useLearner();
  const { explanationLang: language } = useProfile();
  const activeDownloads = useStore(downloads.activeDownloads);
  const complete = useCompleteDownloads().downloads.filter(
    (item) => item.language === language && targets.some(({ path }) => path === item.path),
  );
  const missing = targets.filter(({ path }) => !complete.some((item) => item.path === path));
  const activeFractions = missing.flatMap(({ contentId }) => activeDownloads[contentId] ?? []);
  const pendingStatus = activeFractions.length === missing.length ? 'active' : 'absent';

  async function downloadMissing(): Promise<void> {
    const idle = missing.filter(({ contentId }) => !(contentId in downloads.activeDownloads.getState()));
    const results = await Promise.all(
      idle.map((target) => downloads.downloadContent({ ...target, language })),
    );
    if (results.includes(false)) showToast({ message: t('downloads.failed') });
  }

  return {
    status: missing.length === 0 ? 'complete' : pendingStatus,
    fraction: activeFractions.reduce((sum, fraction) => sum + fraction, complete.length) / targets.length,
    byteCount: sumBytes(complete),
    download: () => void downloadMissing(),
  };
}

/** Whether the target's media can be played now: from the server, or from a download. */
export function useIsPlayable(target: DownloadTarget): boolean {
  const { status } = useDownload([target]);
  return useIsOnline() || status === 'complete';
}

/** Loads content that the learner is likely to open next, so that the tap does not wait. */
export function usePrefetch(path: string | undefined): void {
  const learner = useLearner();
  const { explanationLang } = useProfile();
  useEffect(() => {
    if (path) void learner.queryClient.prefetchQuery(buildContentQuery(learner, path, explanationLang));
  }, [learner, path, explanationLang]);
}
