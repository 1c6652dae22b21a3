import * as Notifications from 'expo-notifications';

import { parseTimeOfDay } from '@/lib/dates';

export interface ReminderText {
  title: string;
  body: string;
  /** The name of the Android notification channel. */
  channelName: string;
}

export interface PushService {
  isPermissionGranted(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Replaces the daily reminder. `time` is local, as HH:MM. */
  scheduleDaily(time: string, text: ReminderText): Promise<void>;
  cancel(): Promise<void>;
}

const REMINDER_ID = 'daily-reminder';

export const devicePushService: PushService = {
  isPermissionGranted: async () => (await Notifications.getPermissionsAsync()).granted,
  requestPermission: async () => (await Notifications.requestPermissionsAsync()).granted,
  async scheduleDaily(time, { title, body, channelName }) {
    await Notifications.setNotificationChannelAsync(REMINDER_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    await Notifications.scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content: { title, body },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        channelId: REMINDER_ID,
        ...parseTimeOfDay(time),
      },
    });
  },
  cancel: () => Notifications.cancelScheduledNotificationAsync(REMINDER_ID),
};
