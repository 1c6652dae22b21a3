export { AchievementsScreen as default } from '@/components/achievements/achievements-screen';
