import { File, Paths } from 'expo-file-system';

import { deviceFileStorage as files } from '../file-storage';

function mockDownload(text: string, error?: Error) {
  jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (_url, destination) => {
    const file = destination as File;
    file.write(text);
    if (error) throw error;
    return file;
  });
}

afterEach(() => files.deleteDirectory('learner'));

it('reads back text from a directory that it creates', async () => {
  await files.writeText('learner/cache/lesson.json', 'เลื่อนนัด');

  expect(await files.readText('learner/cache/lesson.json')).toBe('เลื่อนนัด');
});

it('replaces an existing file', async () => {
  await files.writeText('learner/state.json', 'old');

  await files.writeText('learner/state.json', 'new');

  expect(await files.readText('learner/state.json')).toBe('new');
});

it('resolves to null for a missing file', async () => {
  expect(await files.getUri('learner/missing.m4a')).toBeNull();
});

it('reports the size of a download', async () => {
  mockDownload('12345');

  expect(await files.downloadFile('https://api.test/a.m4a', 'learner/a.m4a')).toBe(5);
});

it('leaves no file after a failed download', async () => {
  mockDownload('123', new Error('Connection lost.'));

  await expect(files.downloadFile('https://api.test/a.m4a', 'learner/a.m4a')).rejects.toThrow(
    'Connection lost.',
  );

  expect(new File(Paths.document, 'learner/a.m4a').parentDirectory.list()).toEqual([]);
});

it('moves a recording and describes it for upload', async () => {
  const source = new File(Paths.document, 'recording.m4a');
  source.write('audio');

  await files.moveFile(source.uri, 'learner/recordings/id.m4a');

  expect(await files.getRecordingUpload('learner/recordings/id.m4a')).toEqual({
    uri: new File(Paths.document, 'learner/recordings/id.m4a').uri,
    name: 'id.m4a',
    type: 'audio/mp4',
  });
});
