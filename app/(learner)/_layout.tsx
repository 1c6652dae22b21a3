export { LearnerNavigator as default } from '@/components/navigation/learner-navigator';

export const unstable_settings = { anchor: '(tabs)' };
