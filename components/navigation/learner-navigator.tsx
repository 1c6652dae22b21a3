import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { OnboardingScreen } from '@/components/onboarding/onboarding-screen';
import { Screen } from '@/components/ui/screen';
import { LoadError, Skeleton } from '@/components/ui/states';
import { LearnerContext } from '@/context/app-context';
import { useLearner } from '@/hooks/use-app-context';
import { useIsOnline } from '@/hooks/use-is-online';
import { useOpenLearner } from '@/hooks/use-open-learner';
import { useDailyReminder, useInterfaceLanguage, useStorageWarning } from '@/hooks/use-profile-effects';
import { useEntitlementCheck } from '@/hooks/use-purchases';

const LAUNCH_SKELETON = [44, 360, 68, 76];
/** A swipe must not leave these screens without their own close action. */
const MODAL_ROUTES = [
  'lesson/[id]',
  'roleplay/[id]',
  'review-now',
  'drill/[phoneme]',
  'results/[runId]',
  'ad',
  'paywall',
];

function LaunchScreen(): ReactNode {
  return (
    <Screen>
      <Skeleton heights={LAUNCH_SKELETON} />
    </Screen>
  );
}

function LearnerStack(): ReactNode {
  useInterfaceLanguage();
  useDailyReminder();
  useStorageWarning();
  useEntitlementCheck();
  const animation = useReducedMotion() ? 'fade' : 'fade_from_bottom';
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
      {MODAL_ROUTES.map((name) => (
        <Stack.Screen key={name} name={name} options={{ gestureEnabled: false, animation }} />
      ))}
    </Stack>
  );
}

/** Holds the screens back until the learner's state exists and has a profile. */
function LearnerGate(): ReactNode {
  const { store, sync } = useLearner().progress;
  const { progress, hasSyncError } = useStore(store);
  const isOnline = useIsOnline();

  if (progress) return progress.profile ? <LearnerStack /> : <OnboardingScreen />;
  if (isOnline && !hasSyncError) return <LaunchScreen />;
  return (
    <Screen>
      <LoadError onRetry={() => void sync()} />
    </Screen>
  );
}

export function LearnerNavigator(): ReactNode {
  const learner = useOpenLearner();
  if (!learner) return <LaunchScreen />;
  return (
    <LearnerContext value={learner}>
      <QueryClientProvider client={learner.queryClient}>
        <LearnerGate />
      </QueryClientProvider>
    </LearnerContext>
  );
}
