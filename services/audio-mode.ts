import { setAudioModeAsync } from 'expo-audio';

/** iOS resets every omitted field, and may play through the earpiece while recording is allowed. */
export function setAudioMode(mode: 'playback' | 'recording'): Promise<void> {
  return setAudioModeAsync({
    allowsRecording: mode === 'recording',
    playsInSilentMode: true,
    shouldRouteThroughEarpiece: false,
    interruptionMode: 'duckOthers',
  });
}
