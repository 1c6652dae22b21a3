import '@expo/metro-runtime';

import { registerApp } from './register-app';
import { createDeviceServices } from './services/device-services';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the address of the API at build time.');

registerApp(createDeviceServices(apiUrl));
