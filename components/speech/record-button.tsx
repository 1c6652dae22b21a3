import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { Icon } from '@/components/ui/icon';
import { Fill, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { COLORS, MAX_COMPACT_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';
import type { RecorderControls } from '@/hooks/use-recorder';
import { createThemedStyles } from '@/hooks/use-theme';
import { formatDuration } from '@/lib/dates';

import { Waveform, WAVEFORM_HEIGHT } from './waveform';

/** A shorter press is a tap, which records until the next tap. */
const MIN_HOLD_MS = 250;
/** The finger may wander this far during a hold. */
const MAX_HOLD_DISTANCE = 10_000;

function RecordingCue({ isHeld }: { isHeld: boolean }): ReactNode {
  const { t } = useTranslation();
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setSeconds((count) => count + 1), 1000);
    return () => clearInterval(timer);
  }, []);
  return `${formatDuration(seconds * 1000)} · ${t(isHeld ? 'speak.releaseToFinish' : 'speak.tapToFinish')}`;
}

interface RecordButtonProps {
  recorder: RecorderControls;
  onStart: () => void;
}

export function RecordButton({ recorder, onStart }: RecordButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  const [isHeld, setIsHeld] = useState(false);
  const { status, stop, getLevel } = recorder;
  const isActive = status !== 'idle';
  const toggle = isActive ? stop : onStart;

  const hold = Gesture.LongPress()
    .runOnJS(true)
    .minDuration(MIN_HOLD_MS)
    .maxDistance(MAX_HOLD_DISTANCE)
    .shouldCancelWhenOutside(false)
    .onBegin(() => toggle())
    .onStart(() => setIsHeld(true))
    .onEnd(() => stop())
    .onFinalize(() => setIsHeld(false));
  const haloStyle = useAnimatedStyle(
    () => ({ transform: [{ scale: withSpring(isActive ? 1.16 : 1) }] }),
    [isActive],
  );

  const button = (
    <GestureDetector gesture={hold}>
      <View
        accessible
        collapsable={false}
        role="button"
        aria-label={t(isActive ? 'speak.stopRecording' : 'speak.record')}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={toggle}
        style={isShortScreen ? styles.compactTarget : styles.target}
      >
        <Animated.View style={[styles.halo, haloStyle]} />
        <View style={styles.button}>
          <Icon name={status === 'recording' && !isHeld ? 'stop' : 'mic'} size={34} color={COLORS.onFill} />
        </View>
      </View>
    </GestureDetector>
  );
  const waveform = status === 'recording' && <Waveform getLevel={getLevel} />;
  const cue = (
    <Text variant="detail" tint="neutral" isCentered maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
      {status === 'recording' ? (
        <RecordingCue isHeld={isHeld} />
      ) : (
        t(isActive ? 'speak.oneMoment' : 'speak.holdToSpeak')
      )}
    </Text>
  );

  return isShortScreen ? (
    <Row gap="lg">
      <Fill style={styles.feedback}>
        {waveform}
        {cue}
      </Fill>
      {button}
    </Row>
  ) : (
    <View style={styles.container}>
      <View style={styles.waveform}>{waveform}</View>
      {button}
      {cue}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  container: { alignItems: 'center', gap: SPACING.sm, marginTop: -SPACING.md },
  feedback: { alignItems: 'flex-end' },
  waveform: { height: WAVEFORM_HEIGHT },
  target: { width: 92, height: 92, padding: 9 },
  compactTarget: { width: 72, height: 72, padding: 6 },
  halo: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS.pill,
    backgroundColor: theme.tints.accent.container,
  },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.primary,
  },
}));
