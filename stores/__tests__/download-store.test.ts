import { FakeServer } from '@/test/fake-server';
import { API_URL, createFakeServices, type FakeServices } from '@/test/fake-services';
import { openTestLearner } from '@/test/open-test-learner';

const REQUEST = { contentId: 'lesson-1', path: '/lessons/lesson-1', language: 'es' } as const;
const VIDEO_URL = '/media/question.mp4';
let services: FakeServices;

beforeEach(() => {
  jest.useFakeTimers();
  new FakeServer();
  services = createFakeServices(null);
});

it('plays downloaded media from the phone after a restart', async () => {
  await (await openTestLearner(services)).downloads.downloadContent(REQUEST);

  const { downloads } = await openTestLearner(services);

  expect(await downloads.resolveMediaUri(VIDEO_URL)).toBe(
    'file:///learners/learner-id/downloads/lesson-1/question.mp4',
  );
});

it('leaves nothing behind when one file fails', async () => {
  services.files.failingUrl = VIDEO_URL;
  const { downloads } = await openTestLearner(services);

  const isDownloaded = await downloads.downloadContent(REQUEST);

  expect([isDownloaded, services.files.contents.size, downloads.collection.listItems()]).toEqual([
    false,
    0,
    [],
  ]);
});

it('deletes an interrupted download at the next launch', async () => {
  jest.spyOn(services.files, 'writeText').mockReturnValueOnce(new Promise(() => undefined));
  void (await openTestLearner(services)).downloads.downloadContent(REQUEST);
  await jest.advanceTimersByTimeAsync(0);

  await openTestLearner(services);

  expect(services.files.contents.size).toBe(0);
});

it('streams again after the download is deleted', async () => {
  const { downloads } = await openTestLearner(services);
  await downloads.downloadContent(REQUEST);

  await downloads.deleteDownload('lesson-1');

  expect(await downloads.resolveMediaUri(VIDEO_URL)).toBe(API_URL + VIDEO_URL);
});

it('plays preloaded media from the phone', async () => {
  const { downloads } = await openTestLearner(services);

  await downloads.preloadMedia([VIDEO_URL]);

  expect(await downloads.resolveMediaUri(VIDEO_URL)).toBe('file:///learners/learner-id/preload/question.mp4');
});
