import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import { playHaptic } from '@/services/haptics';

import { Text } from './text';
import { Touchable } from './touchable';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={TRACK_PADDING}
            onPress={() => {
              playHaptic('selection');
              onChange(option.value);
            }}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text variant="chip" tint={isSelected ? undefined : 'neutral'} isCentered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: RADIUS.tile,
    backgroundColor: theme.surfaceVariant,
  },
  segment: { flex: 1, minHeight: 38, justifyContent: 'center', borderRadius: RADIUS.tile - TRACK_PADDING },
  selected: { backgroundColor: theme.isDark ? theme.border : theme.surface },
}));
