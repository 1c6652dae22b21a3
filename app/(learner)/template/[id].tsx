import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { TemplateScreen } from '@/components/templates/template-screen';

export default function TemplateRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TemplateScreen key={id} templateId={id} />;
}
