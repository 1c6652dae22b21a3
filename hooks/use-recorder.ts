import { useAudioRecorder } from 'expo-audio';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { MAX_RECORDING_MS, MIN_RECORDING_MS, RECORDING_TAIL_MS } from '@/lib/speech/grading';
import { playHaptic } from '@/services/haptics';
import { createRecorder, RECORDING_OPTIONS } from '@/services/recorder';

import { useServices } from './use-app-context';

export type RecorderStatus = 'idle' | 'preparing' | 'recording' | 'finishing';
export type RecorderProblem = 'tooShort' | 'recordingFailed';

export interface RecorderControls {
  status: RecorderStatus;
  problem: RecorderProblem | null;
  getLevel(): number;
  start(): void;
  stop(): void;
}

/** Records from 1 to 30 seconds, and hands the file to `onRecorded`. */
export function useRecorder(onRecorded: (uri: string) => Promise<void>): RecorderControls {
  const { audioPlayer, files } = useServices();
  const nativeRecorder = useAudioRecorder(RECORDING_OPTIONS);
  const recorder = useMemo(() => createRecorder(nativeRecorder), [nativeRecorder]);
  const [status, setStatus] = useState<RecorderStatus>('idle');
  const [problem, setProblem] = useState<RecorderProblem | null>(null);
  // A press and its release can both arrive before the next render.
  const currentStatus = useRef(status);

  function changeStatus(newStatus: RecorderStatus): void {
    currentStatus.current = newStatus;
    setStatus(newStatus);
  }

  function isCapturing(): boolean {
    return currentStatus.current === 'preparing' || currentStatus.current === 'recording';
  }

  async function start(): Promise<void> {
    if (currentStatus.current !== 'idle') return;
    changeStatus('preparing');
    setProblem(null);
    audioPlayer.stop();
    try {
      await recorder.start();
      if (!isCapturing()) return;
      changeStatus('recording');
      playHaptic('impact');
    } catch {
      changeStatus('idle');
      setProblem('recordingFailed');
    }
  }

  async function stop(isInterrupted = false): Promise<void> {
    if (!isCapturing()) return;
    changeStatus('finishing');
    try {
      const audio = await recorder.stop(isInterrupted ? 0 : RECORDING_TAIL_MS);
      if (!audio) return setProblem('recordingFailed');
      if (!isInterrupted && audio.durationMs >= MIN_RECORDING_MS) return await onRecorded(audio.uri);
      if (!isInterrupted) setProblem('tooShort');
      await files.discardFile(audio.uri);
    } catch {
      setProblem('recordingFailed');
    } finally {
      changeStatus('idle');
    }
  }

  const stopFromEffect = useEffectEvent(stop);

  useEffect(() => {
    if (status !== 'recording') return;
    const timer = setTimeout(() => void stopFromEffect(), MAX_RECORDING_MS);
    return () => clearTimeout(timer);
  }, [status]);

  useEffect(() => {
    // A call or a switch to another app cuts the sentence, so the recording is dropped rather than scored.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') void stopFromEffect(true);
    });
    return () => {
      subscription.remove();
      void stopFromEffect(true);
    };
  }, []);

  return { status, problem, getLevel: recorder.getLevel, start: () => void start(), stop: () => void stop() };
}
