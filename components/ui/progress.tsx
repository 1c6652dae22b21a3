import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { COLORS, RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

function clampFraction(fraction: number): number {
  return Math.min(1, Math.max(0, fraction));
}

export function ProgressBar({ fraction, label }: { fraction: number; label: string }): ReactNode {
  const percent = Math.round(clampFraction(fraction) * 100);
  const fillStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%` as const) }), [percent]);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: useTheme().surfaceVariant }]}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

interface ProgressRingProps {
  fraction: number;
  size: number;
  color?: string;
  children?: ReactNode;
}

export function ProgressRing({
  fraction,
  size,
  color = COLORS.primary,
  children,
}: ProgressRingProps): ReactNode {
  const { surfaceVariant } = useTheme();
  const strokeWidth = Math.max(3, size * 0.09);
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.ringDrawing}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={surfaceVariant} />
          {fraction > 0 && (
            <Circle
              {...circle}
              stroke={color}
              strokeLinecap="round"
              strokeDasharray={[circumference * clampFraction(fraction), circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: RADIUS.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADIUS.pill, backgroundColor: COLORS.primary },
  ring: { alignItems: 'center', justifyContent: 'center' },
  ringDrawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
