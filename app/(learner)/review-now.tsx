export { ReviewScreen as default } from '@/components/player/review-screen';
