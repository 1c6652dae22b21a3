import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

/** Goes back, or to Home if a link opened this screen directly. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Replaces the current screen with `route`, or returns to Home without one. */
export function leaveResults(route?: string): void {
  if (route) router.replace(route);
  else router.dismissTo('/');
}

/** Runs `onBack`, if it is defined, in place of the default action of Android's back button. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (!onBack) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );
}
