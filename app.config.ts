import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#CC4710';
const APPLICATION_ID = 'app.deskspeak';

const config: ExpoConfig = {
  name: 'Deskspeak',
  slug: 'deskspeak',
  scheme: 'deskspeak',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-router',
    'expo-status-bar',
    'expo-font',
    'expo-asset',
    'expo-image',
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales: ['en', 'vi', 'ja', 'es', 'pt', 'th', 'id'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-video', { supportsBackgroundPlayback: false, supportsPictureInPicture: false }],
    [
      'expo-audio',
      {
        microphonePermission: 'Deskspeak records your voice to score your pronunciation.',
        enableBackgroundPlayback: false,
      },
    ],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: BRAND_COLOR }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
  ],
};

export default config;
