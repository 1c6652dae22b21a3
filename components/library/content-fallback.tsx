import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenBody } from '@/components/ui/screen';
import { EmptyState, QueryFallback } from '@/components/ui/states';
import { getErrorStatus } from '@/lib/api/errors';

interface ContentFallbackProps {
  query: UseQueryResult;
  skeletonHeights: readonly number[];
}

/** The body of a read or a template that has no data. A retry cannot fix a 404, so that leads to the Library. */
export function ContentFallback({ query, skeletonHeights }: ContentFallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenBody>
      {getErrorStatus(query.error) === 404 ? (
        <EmptyState
          icon="search-off"
          tint="blue"
          title={t('library.missingTitle')}
          message={t('library.missingMessage')}
          action={{ label: t('library.open'), onPress: () => router.dismissTo('/library') }}
        />
      ) : (
        <QueryFallback query={query} skeletonHeights={skeletonHeights} />
      )}
    </ScreenBody>
  );
}
