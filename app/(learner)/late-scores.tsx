export { LateScoresScreen as default } from '@/components/results/late-scores-screen';
