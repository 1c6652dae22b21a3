import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryFallback } from '@/components/ui/states';
import { goBack } from '@/hooks/use-back';
import { useDrill } from '@/hooks/use-phoneme-practice';
import { useOpenRun } from '@/hooks/use-run';
import { buildDrillExercises } from '@/lib/lesson/exercises';

import { PLAYER_SKELETON, PlayerFallback, RunPlayer } from './run-player';

export function DrillScreen({ phoneme }: { phoneme: string }): ReactNode {
  const { t } = useTranslation();
  const drill = useDrill(phoneme);
  const run = useOpenRun('drill', phoneme, drill.data && buildDrillExercises(drill.data));

  if (run) return <RunPlayer run={run} />;
  return (
    <PlayerFallback>
      {drill.data?.length === 0 ? (
        <EmptyState
          icon="record-voice-over"
          tint="violet"
          title={t('sounds.emptyDrillTitle')}
          message={t('sounds.emptyDrillMessage')}
          action={{ label: t('common.back'), onPress: goBack }}
        />
      ) : (
        <QueryFallback query={drill} skeletonHeights={PLAYER_SKELETON} />
      )}
    </PlayerFallback>
  );
}
