import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryFallback } from '@/components/ui/states';
import { goBack } from '@/hooks/use-back';

import { PLAYER_SKELETON, PlayerFallback } from './run-player';

interface UnavailableContentProps {
  query: UseQueryResult;
  isLocked: boolean;
  isPlayable: boolean;
}

/** Says why a lesson or roleplay has not started. */
export function UnavailableContent({ query, isLocked, isPlayable }: UnavailableContentProps): ReactNode {
  const { t } = useTranslation();
  const reason = isLocked ? 'locked' : 'notDownloaded';
  return (
    <PlayerFallback>
      {isLocked || !isPlayable ? (
        <EmptyState
          icon={isLocked ? 'lock' : 'cloud-off'}
          tint={isLocked ? 'neutral' : 'blue'}
          title={t(`lesson.${reason}Title`)}
          message={t(`lesson.${reason}Message`)}
          action={{ label: t('common.back'), onPress: goBack }}
        />
      ) : (
        <QueryFallback query={query} skeletonHeights={PLAYER_SKELETON} />
      )}
    </PlayerFallback>
  );
}
