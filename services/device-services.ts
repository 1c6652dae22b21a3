import { Platform } from 'react-native';

import { appleSignIn } from './apple-sign-in';
import { createAudioPlayer } from './audio-player';
import { deviceFileStorage } from './file-storage';
import { createGoogleSignIn, type GoogleClientIds } from './google-sign-in';
import { devicePushService } from './push-service';
import type { Services } from './services';
import { storePurchaseService } from './store-billing';
import { deviceSystemSettings } from './system-settings';
import { DeviceTimePicker } from './time-picker';
import { deviceTokenStorage } from './token-storage';

export function createDeviceServices(apiUrl: string, googleClientIds: GoogleClientIds): Services {
  return {
    apiUrl,
    tokenStorage: deviceTokenStorage,
    files: deviceFileStorage,
    audioPlayer: createAudioPlayer(),
    push: devicePushService,
    purchases: storePurchaseService,
    appleSignIn: Platform.OS === 'ios' ? appleSignIn : null,
    googleSignIn: createGoogleSignIn(googleClientIds),
    systemSettings: deviceSystemSettings,
    TimePicker: DeviceTimePicker,
  };
}
