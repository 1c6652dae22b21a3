import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactNode, type Ref, useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Scene } from '@/components/ui/artwork';
import { IconButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { CHARACTERS } from '@/constants/artwork';
import { COLORS, GUTTER, RADIUS, SPACING } from '@/constants/theme';
import { useLearner, useServices } from '@/hooks/use-app-context';
import { usePlayback } from '@/hooks/use-playback';
import type { ReactStep } from '@/lib/api/types';

export interface QuestionVideoHandle {
  pause(): void;
}

interface QuestionVideoProps {
  step: ReactStep;
  unitId: string | undefined;
  /** Called when the question has played to its end, or cannot be played. */
  onAsked: () => void;
  ref: Ref<QuestionVideoHandle>;
}

/** Plays the question. A still scene covers the wait, and the audio stands in if the video fails. */
export function QuestionVideo({ step, unitId, onAsked, ref }: QuestionVideoProps): ReactNode {
  const { t } = useTranslation();
  const { downloads } = useLearner();
  const { audioPlayer } = useServices();
  const { play: playAudio } = usePlayback();
  const player = useVideoPlayer(null);
  const [hasSource, setHasSource] = useState(false);
  const [isReady, setIsReady] = useState(false);
  const window = useWindowDimensions();
  const height = Math.min((window.width - 2 * GUTTER) * 0.75, window.height * 0.32);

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

  function replay(): void {
    if (!isReady) return void playAudio({ url: step.audioUrl });
    audioPlayer.stop();
    player.replay();
    player.play();
  }

  function playSlowly(): void {
    player.pause();
    void playAudio({ url: step.slowAudioUrl }).then(onAsked);
  }

  return (
    <View style={styles.frame}>
      <Scene height={height} unitId={unitId} speakers={[step.speaker]} />
      <VideoView
        player={player}
        nativeControls={false}
        contentFit="cover"
        surfaceType="textureView"
        playsInline
        style={[styles.video, { height, opacity: isReady ? 1 : 0 }]}
      />
      <View style={styles.name}>
        <Text variant="chip" style={styles.text}>
          {CHARACTERS[step.speaker].name}
        </Text>
      </View>
      <View style={styles.caption}>
        <Text style={[styles.text, styles.question]}>{step.prompt}</Text>
        <IconButton icon="replay" color={COLORS.onFill} label={t('lesson.replayQuestion')} onPress={replay} />
        <IconButton
          icon="slow-motion-video"
          color={COLORS.onFill}
          label={t('common.slow')}
          onPress={playSlowly}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.card, overflow: 'hidden' },
  video: { position: 'absolute', top: 0, width: '100%' },
  name: {
    position: 'absolute',
    top: 10,
    left: 10,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.caption,
  },
  caption: {
    position: 'absolute',
    left: 10,
    right: 10,
    bottom: 10,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.button,
    backgroundColor: COLORS.caption,
  },
  text: { color: COLORS.onFill },
  question: { flex: 1, paddingVertical: SPACING.sm, fontWeight: '500' },
});
