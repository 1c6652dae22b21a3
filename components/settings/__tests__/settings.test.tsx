import { screen } from 'expo-router/testing-library';

import { FakePushService } from '@/dev/fakes/fake-push-service';
import { FakeServer } from '@/test/fake-server';
import { createFakeServices } from '@/test/fake-services';
import { press, renderApp, setOnline } from '@/test/render-app';
import { createProfile, createSession, createState } from '@/test/state-factories';

let server: FakeServer;

async function changeDailyGoal() {
  await press(/Daily goal/);
  await press('2 lessons a day', 'radio');
}

beforeEach(() => {
  server = new FakeServer();
});

it('schedules the reminder at the chosen time', async () => {
  const { push } = await renderApp('/settings');

  await press(/Daily reminder/);
  await press(/Lunch break/, 'radio');
  await press('Save');

  expect(push.reminder).toMatchObject({ time: '12:30', title: 'Time for your English' });
});

it('says so when notifications are denied', async () => {
  server.state = createState({ profile: createProfile({ reminderTime: '08:00' }) });

  await renderApp('/settings', { ...createFakeServices(createSession()), push: new FakePushService(false) });

  expect(await screen.findByText(/Notifications are off/)).toBeOnTheScreen();
});

it('cancels the reminder on sign-out', async () => {
  server.state = createState({ profile: createProfile({ reminderTime: '08:00' }) });
  const { push } = await renderApp('/settings');

  await press('Sign out');

  expect(push.reminder).toBeNull();
});

it('asks before signing out with unsent work', async () => {
  const { tokenStorage } = await renderApp('/settings');
  await setOnline(server, false);
  await changeDailyGoal();

  await press('Sign out');

  expect(screen.getByText("Some work isn't sent yet")).toBeOnTheScreen();
  expect(tokenStorage.session).not.toBeNull();
});

it('shows a change that the server rejected', async () => {
  server.rejectsEvent = () => true;
  await renderApp('/settings');

  await changeDailyGoal();

  expect(screen.getByText("1 change wasn't saved")).toBeOnTheScreen();
});
