import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AdScreen } from '@/components/pro/ad-screen';

export default function AdRoute(): ReactNode {
  const { next } = useLocalSearchParams<{ next?: string }>();
  return <AdScreen next={next} />;
}
