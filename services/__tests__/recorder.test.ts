import { type AudioRecorder, setAudioModeAsync } from 'expo-audio';

import { fakeMicrophone } from '@/test/fake-expo-audio';

import { createRecorder, getMicrophonePermission, type Recorder } from '../recorder';

let recorder: Recorder;

async function recordFor(durationMs: number) {
  await recorder.start();
  await jest.advanceTimersByTimeAsync(durationMs);
  const audio = recorder.stop(300);
  await jest.advanceTimersByTimeAsync(300);
  return audio;
}

beforeEach(() => {
  jest.useFakeTimers();
  recorder = createRecorder(fakeMicrophone as unknown as AudioRecorder);
});

it('captures the tail but leaves it out of the duration', async () => {
  const audio = await recordFor(1200);

  expect(audio?.durationMs).toBe(1200);
  expect(fakeMicrophone.durations).toEqual([1500]);
});

it('gives each recording its own file', async () => {
  const first = await recordFor(1200);
  const second = await recordFor(1200);

  expect(first?.uri).not.toBe(second?.uri);
});

it('turns the microphone off when released before it has started', async () => {
  fakeMicrophone.prepareDelayMs = 400;

  const operations = Promise.all([recorder.start(), recorder.stop(0)]);
  await jest.advanceTimersByTimeAsync(400);
  await operations;

  expect(fakeMicrophone.isPrepared).toBe(false);
});

it('returns to the loudspeaker after recording', async () => {
  await recordFor(1200);

  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsRecording: false, playsInSilentMode: true }),
  );
});

it('resolves to null when nothing is recording', async () => {
  expect(await recorder.stop(0)).toBeNull();
});

it('scales the input level from decibels', () => {
  expect(recorder.getLevel()).toBeCloseTo(0.8);
});

it('reports a permission that cannot be asked for again as denied', async () => {
  fakeMicrophone.isPermitted = false;

  expect(await getMicrophonePermission()).toBe('denied');
});
