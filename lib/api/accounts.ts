import type { InterfaceLanguage } from '../languages';
import type { ApiClient } from './client';
import type { Session } from './types';

export async function requestEmailCode(
  client: ApiClient,
  email: string,
  language: InterfaceLanguage,
): Promise<void> {
  await client.post('/auth/email/request', { email, language });
}

export async function verifyEmailCode(client: ApiClient, email: string, code: string): Promise<Session> {
  return (await client.post<Session>('/auth/email/verify', { email, code })).data;
}

export async function revokeToken(client: ApiClient): Promise<void> {
  await client.post('/auth/signout');
}
