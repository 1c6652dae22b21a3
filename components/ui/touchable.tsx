import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { PRESSED_OPACITY } from '@/constants/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button by default, which dims while it is pressed. */
export function Touchable({ style, role = 'button', ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && { opacity: PRESSED_OPACITY }]}
      {...props}
    />
  );
}
