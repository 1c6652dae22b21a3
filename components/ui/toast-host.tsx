import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DARK_THEME, GUTTER, RADIUS, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { hideToast, useToastStore } from '@/stores/toast-store';

import { Text } from './text';
import { Touchable } from './touchable';

const DURATION_MS = 5000;
/** Clears the tab bar and a screen's primary action. */
const BOTTOM_OFFSET = 80;

export function ToastHost(): ReactNode {
  const { toast } = useToastStore();
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <Animated.View
      entering={FadeInDown}
      style={[styles.toast, { bottom, pointerEvents: action ? 'auto' : 'none' }]}
    >
      <Text role="alert" variant="detail" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <Text variant="chip" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.button,
    backgroundColor: DARK_THEME.surfaceVariant,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)',
  },
  message: { flex: 1, padding: 14, color: DARK_THEME.text },
  action: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: SPACING.lg },
  actionLabel: { color: DARK_THEME.tints.accent.text },
});
