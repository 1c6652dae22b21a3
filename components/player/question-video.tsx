import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactNode, type Ref, useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Scene } from '@/components/ui/artwork';
import { DARK_THEME, GUTTER, RADIUS, SPACING } from '@/constants/theme';
import { STALL_TIMEOUT_MS } from '@/constants/timeouts';
import { useLearner, useServices } from '@/hooks/use-app-context';
import { usePlayback } from '@/hooks/use-playback';
import type { ReactStep } from '@/lib/api/types';

import { OverlayCaption, SideCaption } from './question-caption';

/** In a lower frame the caption would cover the face, so the video becomes a portrait beside it. */
const MIN_FRAME_HEIGHT = 190;
const PORTRAIT_SIZE = { width: 88, height: 104 };
const PROGRESS_INTERVAL_SECONDS = 1;

export interface QuestionVideoHandle {
  pause(): void;
}

interface QuestionVideoProps {
  step: ReactStep;
  unitId: string | undefined;
  maxHeight: number;
  /** Called when the question has played to its end, has stalled, or cannot be played. */
  onAsked: () => void;
  ref: Ref<QuestionVideoHandle>;
}

/** Plays the question. A still scene covers the wait, and the audio is the fallback if the video fails. */
export function QuestionVideo({ step, unitId, maxHeight, onAsked, ref }: QuestionVideoProps): ReactNode {
  const { downloads } = useLearner();
  const { audioPlayer } = useServices();
  const { play: playAudio } = usePlayback();
  const player = useVideoPlayer(null, (newPlayer) => {
    newPlayer.timeUpdateEventInterval = PROGRESS_INTERVAL_SECONDS;
  });
  const [position, setPosition] = useState(0);
  const [hasSource, setHasSource] = useState(false);
  const [isReady, setIsReady] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const frameHeight = Math.min((width - 2 * GUTTER) * 0.75, maxHeight);
  const isCompact = frameHeight < MIN_FRAME_HEIGHT * fontScale;
  const height = isCompact ? PORTRAIT_SIZE.height : frameHeight;

  useImperativeHandle(ref, () => ({ pause: () => player.pause() }), [player]);
  const finishQuestion = useEffectEvent(onAsked);

  useEffect(() => {
    let isMounted = true;
    function playAudioInstead(): void {
      if (isMounted) void playAudio({ url: step.audioUrl }, { isQuiet: true }).then(() => finishQuestion());
    }
    async function loadVideo(): Promise<void> {
      const uri = await downloads.resolveMediaUri(step.videoUrl);
      if (isMounted) await player.replaceAsync({ uri });
      if (isMounted) setHasSource(true);
    }
    const subscriptions = [
      player.addListener('playToEnd', () => finishQuestion()),
      player.addListener('timeUpdate', ({ currentTime }) => setPosition(currentTime)),
      player.addListener('statusChange', ({ status }) => {
        if (status === 'readyToPlay') setIsReady(true);
        if (status === 'error') playAudioInstead();
      }),
    ];
    loadVideo().catch(playAudioInstead);
    return () => {
      isMounted = false;
      subscriptions.forEach((subscription) => subscription.remove());
    };
  }, [downloads, player, playAudio, step.audioUrl, step.videoUrl]);

  // The view reloads, paused, when it first renders the new source, so playback starts after that render.
  useEffect(() => {
    if (hasSource) player.play();
  }, [hasSource, player]);

  // On a stalled connection, the caption asks the question.
  useEffect(() => {
    const timer = setTimeout(() => finishQuestion(), STALL_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [position]);

  function replayQuestion(): void {
    if (!isReady) return void playAudio({ url: step.audioUrl });
    audioPlayer.stop();
    player.replay();
    player.play();
  }

  function playSlowly(): void {
    player.pause();
    void playAudio({ url: step.slowAudioUrl }).then(onAsked);
  }

  const captionProps = { step, onReplay: replayQuestion, onPlaySlowly: playSlowly };

  return (
    <View style={isCompact ? styles.compactFrame : [styles.frame, { minHeight: height }]}>
      <View style={isCompact ? styles.portrait : styles.picture}>
        <Scene height={height} unitId={unitId} speakers={[step.speaker]} />
        <VideoView
          player={player}
          nativeControls={false}
          contentFit="cover"
          surfaceType="textureView"
          playsInline
          style={[styles.video, { height, opacity: isReady ? 1 : 0 }]}
        />
      </View>
      {isCompact ? <SideCaption {...captionProps} /> : <OverlayCaption {...captionProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.card, backgroundColor: DARK_THEME.surface, overflow: 'hidden' },
  picture: { position: 'absolute', top: 0, width: '100%' },
  compactFrame: { flexDirection: 'row', gap: SPACING.sm },
  portrait: { ...PORTRAIT_SIZE, borderRadius: RADIUS.list, overflow: 'hidden' },
  video: { position: 'absolute', top: 0, width: '100%' },
});
