import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import {
  BUTTON_HEIGHT,
  COLORS,
  RADIUS,
  SPACING,
  type Theme,
  type TintName,
  TOUCH_TARGET,
} from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type Variant = 'primary' | 'secondary' | 'surface' | 'danger' | 'plain';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getColors(theme: Theme, variant: Variant | 'disabled'): [background: string, label: string] {
  const colors: Record<typeof variant, [string, string]> = {
    primary: [COLORS.primary, COLORS.onFill],
    secondary: [theme.surfaceVariant, theme.text],
    surface: [theme.surface, theme.text],
    danger: [COLORS.danger, COLORS.onFill],
    plain: ['transparent', theme.secondaryText],
    disabled: [theme.surfaceVariant, theme.secondaryText],
  };
  return colors[variant];
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy,
  style,
}: ButtonProps): ReactNode {
  const [backgroundColor, color] = getColors(
    useTheme(),
    isDisabled && variant !== 'plain' ? 'disabled' : variant,
  );
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, variant === 'plain' && styles.plain, { backgroundColor }, style]}
    >
      {isBusy ? <ActivityIndicator color={color} /> : icon && <Icon name={icon} color={color} />}
      <Text variant="label" isCentered style={[styles.label, { color }]}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tint?: TintName;
  color?: string;
  /** Draws a round surface behind the icon, for use over artwork. */
  isRaised?: boolean;
}

export function IconButton({ icon, label, onPress, tint, color, isRaised }: IconButtonProps): ReactNode {
  const { surface } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.iconButton, isRaised && { backgroundColor: surface }]}
    >
      <Icon name={icon} size={24} tint={tint} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  plain: { minHeight: TOUCH_TARGET },
  label: { flexShrink: 1 },
  iconButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
