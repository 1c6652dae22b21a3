import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DrillScreen } from '@/components/player/drill-screen';

export default function DrillRoute(): ReactNode {
  const { phoneme } = useLocalSearchParams<{ phoneme: string }>();
  return <DrillScreen key={phoneme} phoneme={phoneme} />;
}
