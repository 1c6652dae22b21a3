import { useCallback, useState } from 'react';

import type { ReadParagraph } from '@/lib/api/types';

import { usePlayback } from './use-playback';

export interface Narration {
  /** The index of the paragraph that is playing. */
  activeIndex: number | null;
  isSlow: boolean;
  /** Plays from the paragraph at `startIndex` to the end. The speed stays as it was unless `isSlow` is given. */
  playFrom(startIndex: number, isSlow?: boolean): void;
  stop(): void;
}

export function useNarration(paragraphs: readonly ReadParagraph[]): Narration {
  const { activeKey, play, stop } = usePlayback();
  const [isSlow, setIsSlow] = useState(false);

  const playFrom = useCallback(
    async (startIndex: number, isSlowRequested = isSlow) => {
      setIsSlow(isSlowRequested);
      for (const { audioUrl, slowAudioUrl } of paragraphs.slice(startIndex)) {
        const result = await play({ url: isSlowRequested ? slowAudioUrl : audioUrl });
        if (result !== 'finished') return;
      }
    },
    [paragraphs, play, isSlow],
  );

  const index = paragraphs.findIndex(
    ({ audioUrl, slowAudioUrl }) => activeKey === audioUrl || activeKey === slowAudioUrl,
  );
  return { activeIndex: index === -1 ? null : index, isSlow, playFrom, stop };
}
