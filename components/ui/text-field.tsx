import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';

import { COLORS, RADIUS, SPACING, TOUCH_TARGET, TYPOGRAPHY } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

import { IconButton } from './button';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
}

export function TextField({ label, error, style, onBlur, ...props }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text variant="chip" tint="neutral">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        autoCorrect={false}
        maxFontSizeMultiplier={2}
        placeholderTextColor={theme.secondaryText}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.text,
          styles.input,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
          style,
        ]}
        {...props}
      />
      {error !== undefined && (
        <Text role="alert" aria-live="polite" variant="detail" tint="red">
          {error}
        </Text>
      )}
    </View>
  );
}

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChangeText, autoFocus }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const theme = useTheme();
  return (
    <Row style={styles.search}>
      <Icon name="search" tint="neutral" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={theme.secondaryText}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={autoFocus}
        returnKeyType="search"
        maxFontSizeMultiplier={2}
        value={value}
        onChangeText={onChangeText}
        style={[styles.text, styles.searchInput]}
      />
      {value !== '' && (
        <IconButton icon="close" tint="neutral" label={t('common.clear')} onPress={() => onChangeText('')} />
      )}
    </Row>
  );
}

/** Opens and closes a screen's search. `query` is null while the search is closed. */
export function SearchToggle({
  query,
  onChange,
}: {
  query: string | null;
  onChange: (query: string | null) => void;
}): ReactNode {
  const { t } = useTranslation();
  return query === null ? (
    <IconButton icon="search" label={t('common.search')} onPress={() => onChange('')} />
  ) : (
    <IconButton icon="close" label={t('common.close')} onPress={() => onChange(null)} />
  );
}

const useStyles = createThemedStyles((theme) => ({
  field: { gap: 6 },
  text: { ...TYPOGRAPHY.large, color: theme.text, outlineWidth: 0, outlineStyle: 'solid' },
  input: {
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.button,
    borderWidth: 1.5,
    borderColor: theme.border,
    backgroundColor: theme.surface,
  },
  focused: { borderColor: COLORS.primary },
  invalid: { borderColor: theme.tints.red.text },
  search: { paddingLeft: SPACING.md, borderRadius: RADIUS.tile, backgroundColor: theme.surfaceVariant },
  searchInput: { flex: 1, minWidth: 0, minHeight: TOUCH_TARGET },
}));
