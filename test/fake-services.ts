import { createFakeIdentityProviders } from '@/dev/fakes/fake-identity-providers';
import { FakePurchaseService } from '@/dev/fakes/fake-purchase-service';
import { FakePushService } from '@/dev/fakes/fake-push-service';
import type { Session } from '@/lib/api/types';
import type { AudioPlayer, PlaybackResult, PlayOptions, TimeRange } from '@/services/audio-player';
import type { FileStorage, UploadPart } from '@/services/file-storage';
import type { Services } from '@/services/services';
import type { TokenStorage } from '@/services/token-storage';

export const API_URL = 'https://api.test';

export class FakeFileStorage implements FileStorage {
  readonly contents = new Map<string, string>();
  /** Downloads of URLs that hold this text fail. */
  failingUrl: string | undefined;

  async readText(path: string): Promise<string | null> {
    return this.contents.get(path) ?? null;
  }

  async writeText(path: string, text: string): Promise<void> {
    this.contents.set(path, text);
  }

  async downloadFile(url: string, path: string): Promise<number> {
    if (this.failingUrl && url.includes(this.failingUrl)) throw new Error(`Could not download ${url}.`);
    this.contents.set(path, url);
    return 100_000;
  }

  async moveFile(sourceUri: string, path: string): Promise<void> {
    this.contents.set(path, sourceUri);
  }

  async discardFile(): Promise<void> {}

  async getUri(path: string): Promise<string | null> {
    return this.contents.has(path) ? `file:///${path}` : null;
  }

  async getRecordingUpload(path: string): Promise<UploadPart | null> {
    return this.contents.has(path) ? new Blob([path]) : null;
  }

  async deleteFile(path: string): Promise<void> {
    this.contents.delete(path);
  }

  async deleteDirectory(path: string): Promise<void> {
    [...this.contents.keys()]
      .filter((key) => key.startsWith(`${path}/`))
      .forEach((key) => this.contents.delete(key));
  }
}

export class FakeAudioPlayer implements AudioPlayer {
  readonly clips: { uri: string; range?: TimeRange }[] = [];
  /** A stalled clip never ends. */
  result: PlaybackResult | 'stalled' = 'finished';

  async play(uri: string, { range, onStallChange }: PlayOptions = {}): Promise<PlaybackResult> {
    this.clips.push({ uri, range });
    if (this.result !== 'stalled') return this.result;
    onStallChange?.(true);
    return new Promise(() => undefined);
  }

  stop(): void {}
}

export class FakeTokenStorage implements TokenStorage {
  constructor(public session: Session | null) {}

  async loadSession(): Promise<Session | null> {
    return this.session;
  }

  async saveSession(session: Session): Promise<void> {
    this.session = session;
  }

  async clearSession(): Promise<void> {
    this.session = null;
  }
}

export interface FakeServices extends Services {
  tokenStorage: FakeTokenStorage;
  files: FakeFileStorage;
  audioPlayer: FakeAudioPlayer;
  push: FakePushService;
  purchases: FakePurchaseService;
}

export function createFakeServices(session: Session | null): FakeServices {
  return {
    apiUrl: API_URL,
    tokenStorage: new FakeTokenStorage(session),
    files: new FakeFileStorage(),
    audioPlayer: new FakeAudioPlayer(),
    push: new FakePushService(),
    purchases: new FakePurchaseService(async () => 'purchased'),
    ...createFakeIdentityProviders(API_URL),
    systemSettings: { openAppSettings: jest.fn(async () => undefined) },
    TimePicker: () => null,
  };
}
