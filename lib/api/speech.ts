import type { UploadPart } from '@/services/file-storage';

import type { ApiClient } from './client';
import type { Attempt, AttemptRequest, DrillItem, Recording, WeakPhoneme } from './types';

export async function uploadRecording(client: ApiClient, id: string, audio: UploadPart): Promise<Recording> {
  const form = new FormData();
  form.append('id', id);
  form.append('audio', audio as Blob);
  // Without this header, axios sends React Native's FormData as URL-encoded, which Android refuses.
  const headers = { 'Content-Type': 'multipart/form-data' };
  return (await client.post<Recording>('/recordings', form, { headers })).data;
}

export async function createAttempt(client: ApiClient, request: AttemptRequest): Promise<Attempt> {
  return (await client.post<Attempt>('/attempts', request)).data;
}

export async function fetchWeakPhonemes(client: ApiClient): Promise<WeakPhoneme[]> {
  return (await client.get<WeakPhoneme[]>('/sounds')).data;
}

export async function fetchDrill(client: ApiClient, phoneme: string): Promise<DrillItem[]> {
  return (await client.get<DrillItem[]>(`/sounds/${encodeURIComponent(phoneme)}/drill`)).data;
}
