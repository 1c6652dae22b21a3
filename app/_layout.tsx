export {
  RootNavigator as default,
  CrashScreen as ErrorBoundary,
} from '@/components/navigation/root-navigator';
