import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import {
  getMicrophonePermission,
  type MicrophonePermission,
  requestMicrophonePermission,
} from '@/services/recorder';

/** The permission is read again on each return to the foreground, since the learner may come from Settings. */
export function useMicrophonePermission(): { permission: MicrophonePermission | undefined; request(): void } {
  const [permission, setPermission] = useState<MicrophonePermission>();

  useEffect(() => {
    function refreshPermission(): void {
      void getMicrophonePermission().then((current) =>
        // Android reports a first refusal as "can ask again", and the dialog itself changes the app's state.
        setPermission((previous) => (previous === 'denied' && current !== 'granted' ? previous : current)),
      );
    }
    refreshPermission();
    const subscription = AppState.addEventListener('change', refreshPermission);
    return () => subscription.remove();
  }, []);

  return { permission, request: () => void requestMicrophonePermission().then(setPermission) };
}
