import { type Exercise, getReferenceSentence } from './exercises';

const MEDIA_URL_KEYS = ['audioUrl', 'slowAudioUrl', 'videoUrl'];

/** Every distinct audio and video URL inside a content reply. */
export function listMediaUrls(content: unknown): string[] {
  if (typeof content !== 'object' || content === null) return [];
  const urls = Object.entries(content).flatMap(([key, value]) =>
    MEDIA_URL_KEYS.includes(key) && typeof value === 'string' ? [value] : listMediaUrls(value),
  );
  return [...new Set(urls)];
}

/** The clip that `exercise` plays first. */
export function getMainMediaUrl(exercise: Exercise): string {
  switch (exercise.type) {
    case 'meet':
    case 'hear':
      return exercise.step.audioUrl;
    case 'use':
      return exercise.challenge.sentence.audioUrl;
    case 'react':
      return exercise.step.videoUrl;
    default:
      return getReferenceSentence(exercise).audioUrl;
  }
}

/** Media files are content-addressed, so the file name identifies one. */
export function getMediaFileName(url: string): string {
  return url.replace(/\?.*$/, '').replace(/^.*\//, '');
}
