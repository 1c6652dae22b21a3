import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createAudioPlayer } from '@/services/audio-player';
import { deviceFileStorage } from '@/services/file-storage';
import { devicePushService } from '@/services/push-service';
import type { Services } from '@/services/services';
import { deviceSystemSettings } from '@/services/system-settings';
import { DeviceTimePicker } from '@/services/time-picker';
import { deviceTokenStorage } from '@/services/token-storage';

import { browserFileStorage } from './browser/file-storage';
import { browserSystemSettings } from './browser/system-settings';
import { BrowserTimePicker } from './browser/time-picker';
import { browserTokenStorage } from './browser/token-storage';
import { chooseOutcomeInBrowser, chooseOutcomeOnPhone } from './fakes/choose-purchase-outcome';
import { createFakeIdentityProviders } from './fakes/fake-identity-providers';
import { FakePurchaseService } from './fakes/fake-purchase-service';
import { FakePushService } from './fakes/fake-push-service';

const isBrowser = Platform.OS === 'web';
/** Long enough to see the Paywall's loading state. */
const STORE_LATENCY_MS = 300;

/** The API runs on the computer that serves the bundle, unless a browser test names its own. */
function getApiUrl(): string {
  const testApiUrl = isBrowser && localStorage.getItem('apiUrl');
  if (testApiUrl) return testApiUrl;
  const host = isBrowser ? window.location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return `http://${host ?? 'localhost'}:${process.env.EXPO_PUBLIC_API_PORT ?? '8000'}`;
}

export function createDevServices(): Services {
  const apiUrl = getApiUrl();
  return {
    apiUrl,
    ...createFakeIdentityProviders(apiUrl),
    purchases: new FakePurchaseService(
      isBrowser ? chooseOutcomeInBrowser : chooseOutcomeOnPhone,
      STORE_LATENCY_MS,
    ),
    audioPlayer: createAudioPlayer(),
    tokenStorage: isBrowser ? browserTokenStorage : deviceTokenStorage,
    files: isBrowser ? browserFileStorage : deviceFileStorage,
    push: isBrowser ? new FakePushService() : devicePushService,
    systemSettings: isBrowser ? browserSystemSettings : deviceSystemSettings,
    TimePicker: isBrowser ? BrowserTimePicker : DeviceTimePicker,
  };
}
