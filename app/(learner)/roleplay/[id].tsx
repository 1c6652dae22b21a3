import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RoleplayScreen } from '@/components/player/roleplay-screen';

export default function RoleplayRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RoleplayScreen key={id} roleplayId={id} />;
}
