import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MissionScreen } from '@/components/course/mission-screen';

export default function MissionRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MissionScreen key={id} missionId={id} />;
}
