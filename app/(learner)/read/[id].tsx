import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ReaderScreen } from '@/components/reader/reader-screen';

export default function ReadRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReaderScreen key={id} readId={id} />;
}
