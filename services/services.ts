import type { AudioPlayer } from './audio-player';
import type { FileStorage } from './file-storage';
import type { AppleCredential, GoogleCredential, IdentityProvider } from './identity-provider';
import type { PurchaseService } from './purchase-service';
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
  purchases: PurchaseService;
  /** Null on Android, which has no native Sign in with Apple. */
  appleSignIn: IdentityProvider<AppleCredential> | null;
  googleSignIn: IdentityProvider<GoogleCredential>;
  systemSettings: SystemSettings;
  TimePicker: TimePickerComponent;
}
