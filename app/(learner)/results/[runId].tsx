import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ResultsScreen } from '@/components/results/results-screen';

export default function ResultsRoute(): ReactNode {
  const { runId } = useLocalSearchParams<{ runId: string }>();
  return <ResultsScreen key={runId} runId={runId} />;
}
