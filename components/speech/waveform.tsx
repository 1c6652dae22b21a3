import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

const BAR_COUNT = 40;
const SAMPLE_INTERVAL_MS = 80;
const MIN_BAR_HEIGHT = 3;
export const WAVEFORM_HEIGHT = 36;

/** The microphone's level over the last few seconds. */
export function Waveform({ getLevel }: { getLevel: () => number }): ReactNode {
  const styles = useStyles();
  const [levels, setLevels] = useState<number[]>([]);

  useEffect(() => {
    const timer = setInterval(() => {
      const level = getLevel();
      setLevels((previous) => [...previous, level].slice(-BAR_COUNT));
    }, SAMPLE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [getLevel]);

  return (
    <View aria-hidden style={styles.waveform}>
      {Array.from({ length: BAR_COUNT }, (_, index) => {
        const level = levels[index];
        const height = Math.max(MIN_BAR_HEIGHT, (level ?? 0) * WAVEFORM_HEIGHT);
        return <View key={index} style={[styles.bar, level !== undefined && styles.filled, { height }]} />;
      })}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  waveform: {
    width: 256,
    maxWidth: '100%',
    height: WAVEFORM_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bar: { width: 3, borderRadius: RADIUS.pill, backgroundColor: theme.surfaceVariant },
  filled: { backgroundColor: theme.tints.accent.text },
}));
