import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { hideToast } from '@/stores/toast-store';

import { fakeMicrophone } from './fake-expo-audio';
import { FakeWebSocket } from './fake-web-socket';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-audio', () => jest.requireActual('./fake-expo-audio'));
jest.mock('expo-video', () => jest.requireActual('./fake-expo-video'));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  digestStringAsync: async (_algorithm: string, text: string) => `sha256(${text})`,
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
}));
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageCode: 'en' }]),
  getCalendars: () => [{ timeZone: 'Asia/Bangkok' }],
}));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: () => new Promise(() => undefined),
  addNetworkStateListener: () => ({ remove: () => undefined }),
}));
// The router's test helpers install Reanimated's mock, which lacks this hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
// FlashList renders nothing without a layout.
jest.mock('@shopify/flash-list', () => ({ FlashList: jest.requireActual('react-native').FlatList }));

Object.assign(globalThis, { WebSocket: FakeWebSocket });

beforeEach(async () => {
  await AsyncStorage.clear();
  onlineManager.setOnline(true);
  fakeMicrophone.reset();
  FakeWebSocket.instances = [];
  hideToast();
});
