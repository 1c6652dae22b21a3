import * as ExpoAudio from 'expo-audio';

import { createAudioPlayer } from '../audio-player';

function createNativePlayer() {
  const player = {
    emit: (_status: object) => {},
    addListener(_name: string, listener: (status: object) => void) {
      player.emit = (status) => listener({ currentTime: 0, ...status });
      return { remove: jest.fn() };
    },
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
    seekTo: jest.fn(async () => undefined),
  };
  jest.mocked(ExpoAudio.createAudioPlayer).mockReturnValueOnce(player as unknown as ExpoAudio.AudioPlayer);
  return player;
}

beforeEach(() => {
  jest.useFakeTimers();
});

it('plays the same clip from its start on the loudspeaker each time', async () => {
  const audioPlayer = createAudioPlayer();

  for (const native of [createNativePlayer(), createNativePlayer()]) {
    const result = audioPlayer.play('file:///reference.m4a');
    await jest.advanceTimersByTimeAsync(0);
    native.emit({ isLoaded: true });
    native.emit({ didJustFinish: true });

    expect(await result).toBe('finished');
    expect(native.play).toHaveBeenCalledTimes(1);
    expect(ExpoAudio.setAudioModeAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ allowsRecording: false, shouldRouteThroughEarpiece: false }),
    );
  }
});

it('plays only the given range', async () => {
  const native = createNativePlayer();

  const result = createAudioPlayer().play('file:///recording.m4a', { range: { startMs: 500, endMs: 900 } });
  await jest.advanceTimersByTimeAsync(0);
  native.emit({ isLoaded: true });
  native.emit({ isLoaded: true, currentTime: 0.92 });

  expect(await result).toBe('finished');
  expect(native.seekTo).toHaveBeenCalledWith(0.5, 0, 0);
});

it('stops a clip when the next one starts', async () => {
  const audioPlayer = createAudioPlayer();
  const first = createNativePlayer();
  createNativePlayer();
  const result = audioPlayer.play('file:///first.m4a');
  await jest.advanceTimersByTimeAsync(0);

  void audioPlayer.play('file:///second.m4a');
  await jest.advanceTimersByTimeAsync(0);

  expect(await result).toBe('stopped');
  expect(first.release).toHaveBeenCalled();
});

it('fails a clip that never loads', async () => {
  createNativePlayer();

  const result = createAudioPlayer().play('https://api.test/stalled.m4a');
  await jest.advanceTimersByTimeAsync(12_000);

  expect(await result).toBe('failed');
});

it('reports a stall after 3 s without progress', async () => {
  createNativePlayer();
  const onStallChange = jest.fn();

  void createAudioPlayer().play('https://api.test/stalled.m4a', { onStallChange });
  await jest.advanceTimersByTimeAsync(3000);

  expect(onStallChange.mock.calls).toEqual([[true]]);
});

it('plays a stalled clip that arrives late', async () => {
  const native = createNativePlayer();
  const onStallChange = jest.fn();
  const result = createAudioPlayer().play('https://api.test/slow.m4a', { onStallChange });
  await jest.advanceTimersByTimeAsync(8000);

  native.emit({ isLoaded: true, currentTime: 0.1 });
  native.emit({ didJustFinish: true });

  expect(await result).toBe('finished');
  expect(onStallChange).toHaveBeenLastCalledWith(false);
});
