export { TermsScreen as default } from '@/components/legal/legal-screens';
