import type { ApiClient } from './client';
import { getLessonPath } from './content';
import type { SyncEvent, SyncResult } from './types';

export async function sendEvents(client: ApiClient, events: SyncEvent[]): Promise<SyncResult> {
  return (await client.post<SyncResult>('/sync', { events })).data;
}

export async function startLesson(client: ApiClient, lessonId: string): Promise<void> {
  await client.post(`${getLessonPath(lessonId)}/start`);
}
