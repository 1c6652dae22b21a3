import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlaybackResult, PlayOptions, TimeRange } from '@/services/audio-player';
import { showToast } from '@/stores/toast-store';

import { useLearner, useServices } from './use-app-context';

/** Published audio, or one of the learner's own recordings. */
export type Clip = { url: string } | { recordingId: string; range?: TimeRange };

export interface Playback {
  /** The URL or the recording id of the clip that this component is playing. */
  activeKey: string | null;
  /** A failure shows a message, unless `isQuiet` is set. */
  play(
    clip: Clip,
    options?: { isQuiet: boolean } & Pick<PlayOptions, 'onStallChange'>,
  ): Promise<PlaybackResult>;
  stop(): void;
}

/** Plays clips, and stops its own clip when the component unmounts. */
export function usePlayback(): Playback {
  const { t } = useTranslation();
  const { audioPlayer } = useServices();
  const { downloads, recordings } = useLearner();
  const [activeKey, setActiveKey] = useState<string | null>(null);
  const activeRequest = useRef<object | null>(null);

  const stop = useCallback(() => {
    if (activeRequest.current) audioPlayer.stop();
    activeRequest.current = null;
    setActiveKey(null);
  }, [audioPlayer]);

  const play = useCallback<Playback['play']>(
    async (clip, options) => {
      const request = {};
      activeRequest.current = request;
      const isPublished = 'url' in clip;
      setActiveKey(isPublished ? clip.url : clip.recordingId);
      const uri = await (isPublished
        ? downloads.resolveMediaUri(clip.url)
        : recordings.getRecordingUri(clip.recordingId));
      if (activeRequest.current !== request) return 'stopped';

      const playOptions = {
        range: isPublished ? undefined : clip.range,
        onStallChange: options?.onStallChange,
      };
      const result = uri ? await audioPlayer.play(uri, playOptions) : 'failed';
      if (activeRequest.current === request) {
        activeRequest.current = null;
        setActiveKey(null);
      }
      if (result === 'failed' && !options?.isQuiet) showToast({ message: t('common.audioFailed') });
      return result;
    },
    [audioPlayer, downloads, recordings, t],
  );

  useEffect(() => stop, [stop]);
  return { activeKey, play, stop };
}
