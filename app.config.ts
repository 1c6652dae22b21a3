import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#CC4710';
const APPLICATION_ID = 'app.deskspeak';
const REQUIRED_VARIABLES = [
  'EXPO_PUBLIC_API_URL',
  'EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID',
  'EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID',
];

const missingVariables = REQUIRED_VARIABLES.filter((name) => !(name in process.env));
if (missingVariables.length > 0) {
  throw new Error(`A store build needs ${missingVariables.join(', ')}. See .env.example.`);
}

// Google's iOS callback scheme is the client id with its parts reversed.
const iosUrlScheme = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID?.split('.').reverse().join('.');

const config: ExpoConfig = {
  name: 'Deskspeak',
  slug: 'deskspeak',
  scheme: 'deskspeak',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
  },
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
    'expo-iap',
    'expo-apple-authentication',
    ['react-native-nitro-google-signin', { iosUrlScheme }],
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
