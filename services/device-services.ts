import { createAudioPlayer } from './audio-player';
import { deviceFileStorage } from './file-storage';
import { devicePushService } from './push-service';
import type { Services } from './services';
import { deviceSystemSettings } from './system-settings';
import { DeviceTimePicker } from './time-picker';
import { deviceTokenStorage } from './token-storage';

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    tokenStorage: deviceTokenStorage,
    files: deviceFileStorage,
    audioPlayer: createAudioPlayer(),
    push: devicePushService,
    systemSettings: deviceSystemSettings,
    TimePicker: DeviceTimePicker,
  };
}
