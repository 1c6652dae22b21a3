import '@expo/metro-runtime';

import { registerApp } from './register-app';
import { createDeviceServices } from './services/device-services';

// app.config.ts refuses to build without these variables.
registerApp(
  createDeviceServices(process.env.EXPO_PUBLIC_API_URL!, {
    webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID!,
    iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID!,
  }),
);
