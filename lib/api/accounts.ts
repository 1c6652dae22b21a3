import type { Receipt } from '@/services/purchase-service';

import type { InterfaceLanguage } from '../languages';
import type { ApiClient } from './client';
import type { AppleSignInRequest, Entitlement, GoogleSignInRequest, Session } from './types';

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

export async function verifyIdentityToken(
  client: ApiClient,
  provider: 'apple' | 'google',
  request: AppleSignInRequest | GoogleSignInRequest,
): Promise<Session> {
  return (await client.post<Session>(`/auth/${provider}`, request)).data;
}

export async function deleteAccount(client: ApiClient): Promise<void> {
  await client.delete('/account');
}

export async function verifyReceipt(client: ApiClient, { platform, receipt }: Receipt): Promise<Entitlement> {
  return (await client.post<Entitlement>('/entitlement/verify', { platform, receipt })).data;
}
