import type { ApiClient } from './client';
import type { ExplanationLanguage } from './types';

export async function fetchContent<Content>(
  client: ApiClient,
  path: string,
  language: ExplanationLanguage,
): Promise<Content> {
  return (await client.get<Content>(path, { params: { lang: language } })).data;
}

export function getLessonPath(lessonId: string): string {
  return `/lessons/${encodeURIComponent(lessonId)}`;
}

export function getRoleplayPath(roleplayId: string): string {
  return `/roleplays/${encodeURIComponent(roleplayId)}`;
}
