import type { Run } from '@/lib/lesson/run';

export interface ExerciseProps<Exercise> {
  run: Run;
  exercise: Exercise;
  onComplete: () => void;
}
