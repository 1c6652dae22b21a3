import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';

import { COLORS } from '@/constants/theme';

const PIECE_COLORS = [COLORS.flame, COLORS.gold, COLORS.success];
/** Left and top, in percent, and the rotation in degrees. */
const PIECES = [
  [2, 8, 0],
  [19, 34, 35],
  [4, 88, -50],
  [78, 24, 110],
  [10, 46, 10],
  [13, 76, -20],
  [91, 12, -30],
  [93, 56, 120],
  [23, 66, 15],
  [83, 86, 40],
  [81, 60, 85],
  [72, 4, -15],
] as const;

export function Confetti(): ReactNode {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {PIECES.map(([left, top, degrees], index) => (
        <Animated.View
          key={index}
          entering={FadeInUp.delay(index * 50)}
          style={[styles.slot, { left: `${left}%`, top: `${top}%` }]}
        >
          <View
            style={[
              styles.piece,
              {
                backgroundColor: PIECE_COLORS[index % PIECE_COLORS.length],
                transform: [{ rotate: `${degrees}deg` }],
              },
            ]}
          />
        </Animated.View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { position: 'absolute' },
  piece: { width: 7, height: 12, borderRadius: 2 },
});
