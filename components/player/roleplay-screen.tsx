import type { ReactNode } from 'react';

import { useCourses, useMissionOf, useRoleplay } from '@/hooks/use-content';
import { getRoleplayTarget, useIsPlayable } from '@/hooks/use-downloads';
import { useProgress } from '@/hooks/use-progress';
import { useOpenRun } from '@/hooks/use-run';
import { buildRoleplayExercises } from '@/lib/lesson/exercises';
import { getRoleplayState } from '@/lib/progress/unlocking';

import { RunPlayer } from './run-player';
import { UnavailableContent } from './unavailable-content';

export function RoleplayScreen({ roleplayId }: { roleplayId: string }): ReactNode {
  const progress = useProgress();
  const courses = useCourses();
  const roleplay = useRoleplay(roleplayId);
  const mission = useMissionOf(roleplayId);
  const isPlayable = useIsPlayable(getRoleplayTarget(roleplayId));
  const isLocked = !!mission && getRoleplayState(progress, mission) === 'locked';

  const canStart = courses.data && !isLocked && isPlayable;
  const run = useOpenRun(
    'roleplay',
    roleplayId,
    canStart && roleplay.data ? buildRoleplayExercises(roleplay.data) : undefined,
  );

  if (run) return <RunPlayer run={run} />;
  return (
    <UnavailableContent
      query={courses.data ? roleplay : courses}
      isLocked={isLocked}
      isPlayable={isPlayable}
    />
  );
}
