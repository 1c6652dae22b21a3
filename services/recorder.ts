import {
  type AudioRecorder,
  AudioQuality,
  getRecordingPermissionsAsync,
  IOSOutputFormat,
  type PermissionResponse,
  type RecordingOptions,
  requestRecordingPermissionsAsync,
} from 'expo-audio';

import { setAudioMode } from './audio-mode';

export type MicrophonePermission = 'granted' | 'undetermined' | 'denied';

export interface RecordedAudio {
  uri: string;
  /** Measured at the call to `stop`, so it excludes the tail. */
  durationMs: number;
}

export interface Recorder {
  /** Resolves once the microphone is capturing. */
  start(): Promise<void>;
  /** Waits for a pending `start`, then captures `tailMs` more. Resolves to null if nothing was recording. */
  stop(tailMs: number): Promise<RecordedAudio | null>;
  /** The input level, from 0 to 1. */
  getLevel(): number;
}

/** Mono AAC. The library's low-quality preset is 8 kHz AMR on Android, which loses fricatives. */
export const RECORDING_OPTIONS: RecordingOptions = {
  directory: 'document',
  isMeteringEnabled: true,
  extension: '.m4a',
  sampleRate: 22_050,
  numberOfChannels: 1,
  bitRate: 48_000,
  android: { outputFormat: 'mpeg4', audioEncoder: 'aac', audioSource: 'voice_recognition' },
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH },
  web: {},
};

const SILENCE_DB = -55;

function parsePermission(response: PermissionResponse): MicrophonePermission {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}

export async function getMicrophonePermission(): Promise<MicrophonePermission> {
  return parsePermission(await getRecordingPermissionsAsync());
}

export async function requestMicrophonePermission(): Promise<MicrophonePermission> {
  const response = await requestRecordingPermissionsAsync();
  return response.granted ? 'granted' : 'denied';
}

export function createRecorder(nativeRecorder: AudioRecorder): Recorder {
  let isRecording = false;
  let lastOperation: Promise<unknown> = Promise.resolve();

  // Stopping during prepareToRecordAsync throws and leaves the microphone on.
  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  async function start(): Promise<void> {
    if (isRecording) return;
    await setAudioMode('recording');
    // Passing the options makes iOS create a new file rather than overwrite the last recording.
    await nativeRecorder.prepareToRecordAsync(RECORDING_OPTIONS);
    nativeRecorder.record();
    isRecording = true;
  }

  async function stop(tailMs: number): Promise<RecordedAudio | null> {
    if (!isRecording) return null;
    isRecording = false;
    try {
      const durationMs = nativeRecorder.getStatus().durationMillis;
      if (tailMs > 0) await new Promise((resolve) => setTimeout(resolve, tailMs));
      await nativeRecorder.stop();
      return nativeRecorder.uri ? { uri: nativeRecorder.uri, durationMs } : null;
    } finally {
      await setAudioMode('playback');
    }
  }

  return {
    start: () => enqueueOperation(start),
    stop: (tailMs) => enqueueOperation(() => stop(tailMs)),
    getLevel() {
      const decibels = nativeRecorder.getStatus().metering ?? SILENCE_DB;
      return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DB));
    },
  };
}
