import { Linking } from 'react-native';

export interface SystemSettings {
  openAppSettings(): Promise<void>;
}

export const deviceSystemSettings: SystemSettings = {
  openAppSettings: () => Linking.openSettings(),
};
