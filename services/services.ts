import type { AudioPlayer } from './audio-player';
import type { FileStorage } from './file-storage';
import type { PushService } from './push-service';
import type { SystemSettings } from './system-settings';
import type { TimePickerComponent } from './time-picker';
import type { TokenStorage } from './token-storage';

/** Everything that an entry point hands to the app. */
export interface Services {
  apiUrl: string;
  tokenStorage: TokenStorage;
  files: FileStorage;
  audioPlayer: AudioPlayer;
  push: PushService;
  systemSettings: SystemSettings;
  TimePicker: TimePickerComponent;
}
