import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/theme';

interface RowProps extends ViewProps {
  gap?: keyof typeof SPACING;
  isWrapping?: boolean;
}

export function Row({ gap = 'sm', isWrapping, style, ...props }: RowProps): ReactNode {
  return (
    <View style={[styles.row, { gap: SPACING[gap] }, isWrapping && styles.wrapping, style]} {...props} />
  );
}

/** Takes the remaining width of a `Row`. */
export function Fill({ style, ...props }: ViewProps): ReactNode {
  return <View style={[styles.fill, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});
