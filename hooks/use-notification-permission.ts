import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from './use-app-context';

export function useNotificationPermission(): { isGranted: boolean | undefined; request(): void } {
  const { push } = useServices();
  const [isGranted, setIsGranted] = useState<boolean>();

  useEffect(() => {
    const refreshPermission = (): void => void push.isPermissionGranted().then(setIsGranted);
    refreshPermission();
    const subscription = AppState.addEventListener('change', refreshPermission);
    return () => subscription.remove();
  }, [push]);

  return { isGranted, request: () => void push.requestPermission().then(setIsGranted) };
}
