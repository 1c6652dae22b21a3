import * as Notifications from 'expo-notifications';

import { devicePushService } from '../push-service';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
}));

const TEXT = { title: 'Title', body: 'Body', channelName: 'Daily reminder' };
const schedule = jest.mocked(Notifications.scheduleNotificationAsync);

it('schedules a daily trigger at the local time', async () => {
  await devicePushService.scheduleDaily('07:05', TEXT);

  expect(schedule.mock.calls[0]?.[0]).toMatchObject({
    content: { title: 'Title', body: 'Body' },
    trigger: { type: 'daily', hour: 7, minute: 5 },
  });
});

it('creates the Android channel before scheduling', async () => {
  await devicePushService.scheduleDaily('07:05', TEXT);

  const [channelOrder] = jest.mocked(Notifications.setNotificationChannelAsync).mock.invocationCallOrder;
  expect(channelOrder).toBeLessThan(schedule.mock.invocationCallOrder[0]!);
});

it('replaces the reminder rather than adding a second', async () => {
  await devicePushService.scheduleDaily('07:05', TEXT);
  await devicePushService.scheduleDaily('20:00', TEXT);

  expect(schedule.mock.calls.map(([request]) => request.identifier)).toEqual([
    'daily-reminder',
    'daily-reminder',
  ]);
});

it('cancels the reminder that it scheduled', async () => {
  await devicePushService.cancel();

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('daily-reminder');
});

it('reports a refused permission', async () => {
  expect(await devicePushService.requestPermission()).toBe(false);
});
