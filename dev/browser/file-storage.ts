import type { FileStorage } from '@/services/file-storage';

// The browser's Cache Storage replaces the document directory: it survives a reload and works offline.
function openCache(): Promise<Cache> {
  return caches.open('files');
}

async function readBlob(path: string): Promise<Blob | null> {
  const response = await (await openCache()).match(`/${path}`);
  return response ? response.blob() : null;
}

async function writeBlob(path: string, blob: Blob): Promise<void> {
  await (await openCache()).put(`/${path}`, new Response(blob));
}

async function fetchBlob(url: string, signal?: AbortSignal): Promise<Blob> {
  const response = await fetch(url, { signal });
  if (!response.ok) throw new Error(`GET ${url} answered ${response.status}.`);
  return response.blob();
}

export const browserFileStorage: FileStorage = {
  readText: async (path) => (await readBlob(path))?.text() ?? null,
  writeText: (path, text) => writeBlob(path, new Blob([text])),
  async downloadFile(url, path, signal) {
    const blob = await fetchBlob(url, signal);
    await writeBlob(path, blob);
    return blob.size;
  },
  moveFile: async (sourceUri, path) => writeBlob(path, await fetchBlob(sourceUri)),
  discardFile: async (uri) => URL.revokeObjectURL(uri),
  async getUri(path) {
    const blob = await readBlob(path);
    return blob && URL.createObjectURL(blob);
  },
  getRecordingUpload: readBlob,
  deleteFile: async (path) => void (await (await openCache()).delete(`/${path}`)),
  async deleteDirectory(path) {
    const cache = await openCache();
    const requests = (await cache.keys()).filter(({ url }) => new URL(url).pathname.startsWith(`/${path}/`));
    await Promise.all(requests.map((request) => cache.delete(request)));
  },
};
