import { type ReactNode, type Ref, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  LinearTransition,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, type TintName, TOUCH_TARGET } from '@/constants/theme';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import type { Point } from '@/lib/text/tiles';

const DRAG_DISTANCE = 8;

interface TileProps {
  label: string;
  tint?: TintName;
  isDisabled: boolean;
  onPress: () => void;
  /** Receives the window coordinates at which a drag ended. */
  onDrop: (point: Point) => void;
  /** Refers to the tile's resting position, which a drag does not move. */
  ref?: Ref<View>;
}

function useTileStyle(): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [styles.tile, useIsShortScreen() && styles.narrowTile];
}

export function Tile({ label, tint, isDisabled, onPress, onDrop, ref }: TileProps): ReactNode {
  const styles = useStyles();
  const { tints } = useTheme();
  const tileStyle = useTileStyle();
  const [isDragging, setIsDragging] = useState(false);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const drag = Gesture.Pan()
    .enabled(!isDisabled)
    .minDistance(DRAG_DISTANCE)
    .onStart(() => scheduleOnRN(setIsDragging, true))
    .onUpdate((event) => {
      offsetX.set(event.translationX);
      offsetY.set(event.translationY);
    })
    .onEnd((event, isSuccess) => {
      if (isSuccess) scheduleOnRN(onDrop, { x: event.absoluteX, y: event.absoluteY });
      offsetX.set(withSpring(0));
      offsetY.set(withSpring(0, undefined, () => scheduleOnRN(setIsDragging, false)));
    });
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }],
  }));

  return (
    <Animated.View layout={LinearTransition.springify()} style={[styles.slot, isDragging && styles.dragging]}>
      <View ref={ref} collapsable={false}>
        <GestureDetector gesture={drag}>
          <Animated.View style={dragStyle}>
            <Touchable
              disabled={isDisabled || isDragging}
              onPress={onPress}
              style={[tileStyle, styles.raised, tint && { backgroundColor: tints[tint].container }]}
            >
              <Text variant="large" tint={tint} selectable={false} style={styles.label}>
                {label}
              </Text>
            </Touchable>
          </Animated.View>
        </GestureDetector>
      </View>
    </Animated.View>
  );
}

/** Keeps a used tile's space in the bank, so that the other tiles do not move. */
export function TilePlaceholder({ label }: { label: string }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.slot, useTileStyle(), styles.placeholder]}>
      <Text variant="large" style={[styles.label, styles.hidden]}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  slot: { maxWidth: '100%' },
  dragging: { zIndex: 1 },
  tile: {
    minWidth: TOUCH_TARGET,
    minHeight: 46,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: RADIUS.tile,
  },
  narrowTile: { paddingHorizontal: 10 },
  placeholder: { backgroundColor: theme.isDark ? theme.surface : theme.surfaceVariant },
  raised: {
    backgroundColor: theme.isDark ? theme.surfaceVariant : theme.surface,
    boxShadow: `0 2px 0 ${theme.border}`,
  },
  label: { fontWeight: '500' },
  hidden: { opacity: 0 },
}));
