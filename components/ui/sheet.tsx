import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, GUTTER, RADIUS, SPACING } from '@/constants/theme';
import { useBlockGap } from '@/hooks/use-is-short-screen';
import { createThemedStyles } from '@/hooks/use-theme';

import { Button } from './button';
import { ListGroup, ListRow } from './list';
import { Text } from './text';

/** Leaves room for the header of the screen behind the panel. */
const RESERVED_HEIGHT = 104;

interface BottomPanelProps {
  children?: ReactNode;
  /** Stays visible while `children` scroll. */
  footer?: ReactNode;
}

/** A sheet that is docked to the bottom of a screen. */
export function BottomPanel({ children, footer }: BottomPanelProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const gap = useBlockGap();
  const maxHeight = useWindowDimensions().height - insets.top - RESERVED_HEIGHT;
  return (
    <Animated.View
      entering={FadeInDown.duration(200)}
      style={[styles.panel, { maxHeight, paddingBottom: insets.bottom + SPACING.md }]}
    >
      <View style={styles.grabber} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={[styles.content, { gap }]}
      >
        {children}
      </ScrollView>
      {footer && <View style={[styles.footer, { paddingTop: gap }]}>{footer}</View>}
    </Animated.View>
  );
}

interface SheetProps extends BottomPanelProps {
  title?: string;
  onClose: () => void;
}

/** A modal sheet. Render it only while it is open. */
export function Sheet({ title, onClose, children, footer }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" onAccessibilityEscape={onClose} style={styles.scrim}>
        <Pressable
          role="button"
          aria-label={t('common.dismiss')}
          onPress={onClose}
          style={styles.dismissArea}
        />
        <BottomPanel footer={footer}>
          {title !== undefined && <Text variant="heading">{title}</Text>}
          {children}
        </BottomPanel>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet(props: ConfirmSheetProps): ReactNode {
  const { title, message, confirmLabel, cancelLabel, isDestructive, isBusy, onConfirm, onClose, children } =
    props;
  const { t } = useTranslation();
  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isBusy={isBusy}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Text tint="neutral">{message}</Text>
      {children}
    </Sheet>
  );
}

/** Aligns a list of radio rows with the sheet's title. */
export function SheetOptions({ children }: { children: ReactNode }): ReactNode {
  return (
    <View role="radiogroup" style={useStyles().options}>
      {children}
    </View>
  );
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <SheetOptions>
        <ListGroup>
          {options.map((option) => (
            <ListRow
              key={option.label}
              title={option.label}
              isChecked={option.value === value}
              onPress={() => {
                onClose();
                onChange(option.value);
              }}
            />
          ))}
        </ListGroup>
      </SheetOptions>
    </Sheet>
  );
}

const useStyles = createThemedStyles((theme) => ({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: theme.surface,
    boxShadow: '0 -4px 20px rgba(0, 0, 0, 0.10)',
  },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: theme.border,
  },
  scroll: { flexGrow: 0 },
  content: { paddingHorizontal: GUTTER, paddingVertical: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: GUTTER },
  scrim: { flex: 1, backgroundColor: COLORS.scrim },
  dismissArea: { flex: 1 },
  options: { marginHorizontal: -14 },
}));
