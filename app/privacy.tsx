export { PrivacyScreen as default } from '@/components/legal/legal-screens';
