import { getLocales } from 'expo-localization';
import { screen } from 'expo-router/testing-library';

import { FakeServer } from '@/test/fake-server';
import { createFakeServices } from '@/test/fake-services';
import { press, renderApp } from '@/test/render-app';
import { createProfile, createState } from '@/test/state-factories';

function setDeviceLanguages(...languageCodes: string[]) {
  (getLocales as jest.Mock).mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));
}

async function selectVietnamese() {
  await press(/App language/);
  await press(/Tiếng Việt/, 'radio');
}

beforeEach(() => {
  setDeviceLanguages('en');
  const server = new FakeServer();
  server.state = createState({
    profile: createProfile({ explanationLang: 'vi', uiLang: 'en', reminderTime: '08:00' }),
  });
});

it('translates Settings when the app language changes', async () => {
  await renderApp('/settings');

  await selectVietnamese();

  expect(screen.getByRole('button', { name: 'Đăng xuất' })).toBeOnTheScreen();
});

it('translates the scheduled reminder when the app language changes', async () => {
  const { push } = await renderApp('/settings');

  await selectVietnamese();

  expect(push.reminder).toMatchObject({ time: '08:00', title: 'Đến giờ học tiếng Anh rồi' });
});

it("shows Welcome in the device's first supported language", async () => {
  setDeviceLanguages('fr', 'ja', 'en');

  await renderApp('/', createFakeServices(null));

  expect(await screen.findByText('今日から、仕事で英語を話そう')).toBeOnTheScreen();
});

it('shows Welcome in English when no device language is supported', async () => {
  setDeviceLanguages('fr');

  await renderApp('/', createFakeServices(null));

  expect(await screen.findByText('Speak English at work, starting today')).toBeOnTheScreen();
});
