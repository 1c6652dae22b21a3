import { DarkTheme, DefaultTheme, type ErrorBoundaryProps, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';

import { Screen } from '@/components/ui/screen';
import { LoadError } from '@/components/ui/states';
import { ToastHost } from '@/components/ui/toast-host';
import { useSession } from '@/hooks/use-app-context';
import { useTheme } from '@/hooks/use-theme';

export function RootNavigator(): ReactNode {
  const { isRestored, session } = useSession();
  const { isDark, background } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  useEffect(() => {
    if (isRestored) hideSplashScreen();
  }, [isRestored]);

  if (!isRestored) return null;
  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
      <StatusBar style="auto" />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={session !== null}>
          <Stack.Screen name="(learner)" />
        </Stack.Protected>
        <Stack.Protected guard={session === null}>
          <Stack.Screen name="welcome" />
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
      <ToastHost />
    </ThemeProvider>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Screen>
      <LoadError onRetry={() => void retry()} />
    </Screen>
  );
}
