import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { LessonScreen } from '@/components/player/lesson-screen';

export default function LessonRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LessonScreen key={id} lessonId={id} />;
}
