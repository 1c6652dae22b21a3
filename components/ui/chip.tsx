import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { GUTTER, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import { playHaptic } from '@/services/haptics';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
  role?: 'button' | 'tab';
}

export function Chip({ label, onPress, icon, trailingIcon, isSelected = false, role }: ChipProps): ReactNode {
  const styles = useStyles();
  const tint = isSelected ? 'accent' : 'neutral';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-selected={isSelected}
      hitSlop={2}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={18} tint={tint} />}
      <Text variant="chip" tint={tint} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} tint={tint} />}
    </Touchable>
  );
}

interface ChipTabsProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Further chips, after the tabs. */
  children?: ReactNode;
}

/** A row of chips that scrolls sideways into the screen's gutters. */
export function ChipTabs<Value extends string>({
  options,
  value,
  onChange,
  children,
}: ChipTabsProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.tabs}
      contentContainerStyle={styles.tabsContent}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          role="tab"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => {
            playHaptic('selection');
            onChange(option.value);
          }}
        />
      ))}
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((theme) => ({
  chip: {
    minHeight: 40,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: theme.border,
  },
  selected: { backgroundColor: theme.tints.accent.container, borderColor: theme.tints.accent.container },
  label: { flexShrink: 1 },
  tabs: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  tabsContent: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingVertical: 2 },
}));
