import { expect, type Locator, type WebSocket } from '@playwright/test';

import { getReferenceSentence, isSpeakingExercise } from '@/lib/lesson/exercises';
import type { LearnerEvent } from '@/lib/sync/events';

import type { Account } from './account';
import { loadLesson, type PlayableContent } from './content';
import { getRunSetting } from './environment';
import { loadFirstRead } from './library';
import type { Phone } from './phone';

/** The server renders each clip on its first request. */
export const DOWNLOAD_TIMEOUT_MS = 100_000;

export async function goOffline({ page }: Phone): Promise<void> {
  await page.context().setOffline(true);
}

export async function goOnline({ page }: Phone): Promise<void> {
  await page.context().setOffline(false);
}

/** Discards the app's memory and its requests in flight, and starts it at `path`. */
export async function restartApp({ page }: Phone, path = '/'): Promise<void> {
  await page.goto(getRunSetting('E2E_APP_URL') + path);
}

/** Lets the app's own code and artwork load while the browser is offline, as a phone's bundle does. */
export async function serveAppFilesOffline({ page }: Phone): Promise<void> {
  // Chromium treats a page that a route fulfills as a public site, which needs this to reach the API later.
  await page.context().grantPermissions(['local-network-access']);
  await page.route(`${getRunSetting('E2E_APP_URL')}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
}

export async function restartAppOffline(phone: Phone, path = '/'): Promise<void> {
  await serveAppFilesOffline(phone);
  await restartApp(phone, path);
}

export function getGradedWords({ page }: Phone): Locator {
  return page.getByLabel(/: (good|almost|needs work)$/);
}

/** Opens lesson 1 at its last step, where one recording and one tap finish it. */
export async function openLastStep(phone: Phone, account: Account): Promise<PlayableContent> {
  const lesson = await loadLesson(account);
  await phone.launchAt(account, lesson, lesson.exercises.length - 1);
  await expect(phone.getButton('Record')).toBeVisible();
  await waitForCachedCourses(phone);
  return lesson;
}

export async function speakLastStep(phone: Phone, { id, exercises }: PlayableContent): Promise<void> {
  const exercise = exercises.at(-1);
  if (!exercise || !isSpeakingExercise(exercise)) throw new Error(`"${id}" ends with no speaking exercise.`);
  await phone.speak(getReferenceSentence(exercise).text);
}

/** Finishes the lesson while its recording cannot be scored. */
export async function finishUnscored(phone: Phone, lesson: PlayableContent): Promise<void> {
  await speakLastStep(phone, lesson);
  await phone.expectText('Scoring when online');
  await phone.tap('Continue');
  await phone.expectText('Lesson complete');
}

/** Leaves the phone offline, with a pending recording and the completion of lesson 1 queued. */
export async function finishLessonOffline(phone: Phone, account: Account): Promise<PlayableContent> {
  const lesson = await openLastStep(phone, account);
  await goOffline(phone);
  await finishUnscored(phone, lesson);
  return lesson;
}

/** The paths of the phone's files that contain `fragment`. */
export function listFiles({ page }: Phone, fragment: string): Promise<string[]> {
  return page.evaluate(async (text) => {
    const requests = await (await caches.open('files')).keys();
    return requests.map(({ url }) => new URL(url).pathname).filter((path) => path.includes(text));
  }, fragment);
}

export async function waitForCachedCourses(phone: Phone): Promise<void> {
  await expect.poll(() => listFiles(phone, 'content_courses')).toHaveLength(1);
}

/** Opens the first mission and starts to download lesson 1. Resolves to the lesson's title. */
export async function startLessonDownload(phone: Phone, account: Account): Promise<string> {
  const { id, lessons } = await account.getMission();
  const title = lessons[0]?.title.en ?? '';
  await phone.launchAs(account, `/mission/${id}`);
  await phone.tap(`Download ${title}`);
  return title;
}

export async function downloadLesson(phone: Phone, account: Account): Promise<void> {
  const title = await startLessonDownload(phone, account);
  await expect(phone.page.getByLabel(`Downloaded ${title}`)).toBeVisible({ timeout: DOWNLOAD_TIMEOUT_MS });
}

/** The event that saves a word of the first read to the Notebook. */
export async function buildWordSavedEvent(
  account: Account,
): Promise<Extract<LearnerEvent, { type: 'wordSaved' }>> {
  const { id: readId, glossary, title } = await loadFirstRead(account);
  const [entry] = glossary;
  if (!entry) throw new Error(`Read "${readId}" has an empty glossary.`);
  const { id: glossaryId, lemma: word, meaning } = entry;
  return { type: 'wordSaved', glossaryId, word, meaning, sentence: title, readId };
}

/** Opens the app, and resolves to its socket after the sync that the server's first message triggers. */
export async function launchWithSocket(phone: Phone, account: Account, path = '/'): Promise<WebSocket> {
  const { page } = phone;
  const connection = page.waitForEvent('websocket').then(async (socket) => {
    await socket.waitForEvent('framereceived');
    await page.waitForResponse('**/sync');
    return socket;
  });
  await phone.launchAs(account, path);
  return connection;
}
