import { useState } from 'react';

/** A fake of the expo-video module. Its player reaches the end as soon as it plays. */
class FakeVideoPlayer {
  private readonly listeners = new Map<string, () => void>();

  addListener(name: string, listener: () => void): { remove(): void } {
    this.listeners.set(name, listener);
    return { remove: () => this.listeners.delete(name) };
  }

  play(): void {
    this.listeners.get('playToEnd')?.();
  }

  replaceAsync = jest.fn(async () => undefined);
  pause = jest.fn();
  replay = jest.fn();
}

export function useVideoPlayer(): FakeVideoPlayer {
  return useState(() => new FakeVideoPlayer())[0];
}

export const VideoView = (): null => null;
