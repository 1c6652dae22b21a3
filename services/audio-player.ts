import * as ExpoAudio from 'expo-audio';

import { STALL_TIMEOUT_MS } from '@/constants/timeouts';

import { setAudioMode } from './audio-mode';

export type PlaybackResult = 'finished' | 'stopped' | 'failed';

export interface TimeRange {
  startMs: number;
  endMs: number;
}

export interface PlayOptions {
  range?: TimeRange;
  /** Receives true after `STALL_TIMEOUT_MS` without progress, and false if the clip then plays on. */
  onStallChange?: (isStalled: boolean) => void;
}

/** Plays one clip at a time: starting a clip stops the previous one. */
export interface AudioPlayer {
  play(uri: string, options?: PlayOptions): Promise<PlaybackResult>;
  stop(): void;
}

/** A stalled clip keeps loading for this long, so that a slow connection can still deliver it. */
const FAILURE_TIMEOUT_MS = 12_000;
const STATUS_INTERVAL_MS = 40;

function playClip(
  uri: string,
  { range, onStallChange }: PlayOptions,
  signal: AbortSignal,
): Promise<PlaybackResult> {
  return new Promise((resolve) => {
    // Without keepAudioSessionActive, a player that stops also ends a recording that has just started.
    const player = ExpoAudio.createAudioPlayer(
      { uri },
      { keepAudioSessionActive: true, updateInterval: STATUS_INTERVAL_MS },
    );
    let hasStarted = false;
    let position = 0;
    let isStalled = false;
    let stallTimer = setTimeout(reportStall, STALL_TIMEOUT_MS);

    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      if (status.error) return finish('failed');
      if (status.didJustFinish) return finish('finished');
      if (range && status.currentTime * 1000 >= range.endMs) return finish('finished');
      if (status.isLoaded && !hasStarted) start().catch(() => finish('failed'));
      if (status.currentTime > position) {
        position = status.currentTime;
        if (isStalled) onStallChange?.(false);
        isStalled = false;
        clearTimeout(stallTimer);
        stallTimer = setTimeout(reportStall, STALL_TIMEOUT_MS);
      }
    });
    signal.addEventListener('abort', stop);

    async function start(): Promise<void> {
      hasStarted = true;
      if (range) await player.seekTo(range.startMs / 1000, 0, 0);
      if (!signal.aborted) player.play();
    }

    function reportStall(): void {
      isStalled = true;
      onStallChange?.(true);
      stallTimer = setTimeout(finish, FAILURE_TIMEOUT_MS - STALL_TIMEOUT_MS, 'failed');
    }

    function stop(): void {
      finish('stopped');
    }

    function finish(result: PlaybackResult): void {
      clearTimeout(stallTimer);
      signal.removeEventListener('abort', stop);
      subscription.remove();
      player.pause();
      // remove() only unregisters the player. Android runs out of decoders unless each is also released.
      player.remove();
      player.release();
      resolve(result);
    }
  });
}

export function createAudioPlayer(): AudioPlayer {
  let controller = new AbortController();
  return {
    async play(uri, options = {}) {
      controller.abort();
      controller = new AbortController();
      const { signal } = controller;
      try {
        await setAudioMode('playback');
        return signal.aborted ? 'stopped' : await playClip(uri, options, signal);
      } catch {
        return 'failed';
      }
    },
    stop: () => controller.abort(),
  };
}
