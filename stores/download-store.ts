import { createStore, type StoreApi } from 'zustand';

import { type ApiClient, resolveUrl } from '@/lib/api/client';
import { fetchContent } from '@/lib/api/content';
import type { ExplanationLanguage } from '@/lib/api/types';
import { getMediaFileName, listMediaUrls } from '@/lib/lesson/media';
import type { FileStorage } from '@/services/file-storage';

import type { Collection, Items } from './collection';

const CONCURRENT_FILE_COUNT = 4;
const FILE_TIMEOUT_MS = 60_000;

export interface DownloadRequest {
  /** The lesson's or roleplay's id. */
  contentId: string;
  /** The API path of the content. */
  path: string;
  language: ExplanationLanguage;
}

export interface Download extends DownloadRequest {
  /** False while files are being written. A launch deletes any download that is still incomplete. */
  isComplete: boolean;
  byteCount: number;
  fileNames: string[];
}

export interface DownloadStore {
  collection: Collection<Download>;
  /** The finished fraction of each queued or running download, by content id. */
  activeDownloads: StoreApi<Items<number>>;
  /** Resolves to false if the download failed. The content then streams. */
  downloadContent(request: DownloadRequest): Promise<boolean>;
  deleteDownload(contentId: string): Promise<void>;
  findDownload(path: string, language: ExplanationLanguage): Download | undefined;
  readContent<Content>(download: Download): Promise<Content>;
  /** A local file if the clip is downloaded or preloaded, or else its address on the server. */
  resolveMediaUri(url: string): Promise<string>;
  preloadMedia(urls: readonly string[]): Promise<void>;
  deleteTemporaryFiles(): Promise<void>;
}

interface DownloadStoreOptions {
  downloads: Collection<Download>;
  client: ApiClient;
  apiUrl: string;
  files: FileStorage;
  directory: string;
}

export function createDownloadStore(options: DownloadStoreOptions): DownloadStore {
  const { downloads, client, apiUrl, files, directory } = options;
  const activeDownloads = createStore<Items<number>>(() => ({}));
  const preloadDirectory = `${directory}/preload`;
  const preloadedUrls = new Set<string>();
  let lastDownload: Promise<unknown> = Promise.resolve();

  function getDirectory(contentId: string): string {
    return `${directory}/downloads/${contentId}`;
  }

  function getMediaPath(url: string): string {
    const fileName = getMediaFileName(url);
    const download = downloads.listItems().find(({ fileNames }) => fileNames.includes(fileName));
    return `${download ? getDirectory(download.contentId) : preloadDirectory}/${fileName}`;
  }

  async function downloadMedia(url: string, targetDirectory: string): Promise<number> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), FILE_TIMEOUT_MS);
    const path = `${targetDirectory}/${getMediaFileName(url)}`;
    return files
      .downloadFile(resolveUrl(apiUrl, url), path, controller.signal)
      .finally(() => clearTimeout(timer));
  }

  async function downloadAllMedia(contentId: string, urls: string[]): Promise<number> {
    let byteCount = 0;
    for (let start = 0; start < urls.length; start += CONCURRENT_FILE_COUNT) {
      const batch = urls.slice(start, start + CONCURRENT_FILE_COUNT);
      // Every write ends before a failure is reported, so none lands after the directory is deleted.
      const results = await Promise.allSettled(
        batch.map((url) => downloadMedia(url, getDirectory(contentId))),
      );
      for (const result of results) {
        if (result.status === 'rejected') throw result.reason;
        byteCount += result.value;
      }
      activeDownloads.setState({ [contentId]: (start + batch.length) / urls.length });
    }
    return byteCount;
  }

  async function deleteDownload(contentId: string): Promise<void> {
    await files.deleteDirectory(getDirectory(contentId));
    await downloads.deleteItems([contentId]);
  }

  async function saveDownload(request: DownloadRequest, content: unknown): Promise<void> {
    const { contentId } = request;
    const urls = listMediaUrls(content);
    try {
      await downloads.saveItem(contentId, { ...request, isComplete: false, byteCount: 0, fileNames: [] });
      const byteCount = await downloadAllMedia(contentId, urls);
      await files.writeText(`${getDirectory(contentId)}/content.json`, JSON.stringify(content));
      const download = { ...request, isComplete: true, byteCount, fileNames: urls.map(getMediaFileName) };
      if (!(await downloads.saveItem(contentId, download))) throw new Error(`Could not save "${contentId}".`);
    } catch (error) {
      await deleteDownload(contentId);
      throw error;
    }
  }

  async function runDownload(request: DownloadRequest): Promise<boolean> {
    try {
      await saveDownload(request, await fetchContent(client, request.path, request.language));
      return true;
    } catch {
      return false;
    } finally {
      const { [request.contentId]: _finished, ...remaining } = activeDownloads.getState();
      activeDownloads.setState(remaining, true);
    }
  }

  return {
    collection: downloads,
    activeDownloads,
    downloadContent(request) {
      activeDownloads.setState({ [request.contentId]: 0 });
      const result = lastDownload.then(() => runDownload(request));
      lastDownload = result;
      return result;
    },
    deleteDownload,
    findDownload: (path, language) =>
      downloads
        .listItems()
        .find((item) => item.isComplete && item.path === path && item.language === language),
    async readContent<Content>({ contentId, path, language }: Download) {
      const json = await files.readText(`${getDirectory(contentId)}/content.json`);
      return json === null ? fetchContent<Content>(client, path, language) : (JSON.parse(json) as Content);
    },
    resolveMediaUri: async (url) => (await files.getUri(getMediaPath(url))) ?? resolveUrl(apiUrl, url),
    async preloadMedia(urls) {
      for (const url of urls) {
        if (preloadedUrls.has(url)) continue;
        preloadedUrls.add(url);
        if (await files.getUri(getMediaPath(url))) continue;
        await downloadMedia(url, preloadDirectory).catch(() => preloadedUrls.delete(url));
      }
    },
    async deleteTemporaryFiles() {
      const interrupted = downloads.listItems().filter(({ isComplete }) => !isComplete);
      await Promise.all(interrupted.map(({ contentId }) => deleteDownload(contentId)));
      await files.deleteDirectory(preloadDirectory);
    },
  };
}
