import type { PushService, ReminderText } from '@/services/push-service';

/** Records the reminder that a phone would show. */
export class FakePushService implements PushService {
  reminder: ({ time: string } & ReminderText) | null = null;

  constructor(private readonly isGranted = true) {}

  async isPermissionGranted(): Promise<boolean> {
    return this.isGranted;
  }

  async requestPermission(): Promise<boolean> {
    return this.isGranted;
  }

  async scheduleDaily(time: string, text: ReminderText): Promise<void> {
    this.reminder = { time, ...text };
  }

  async cancel(): Promise<void> {
    this.reminder = null;
  }
}
