import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View style={[useStyles().card, style]} {...props} />;
}

const useStyles = createThemedStyles((theme) => ({
  card: { gap: SPACING.sm, padding: SPACING.lg, borderRadius: RADIUS.card, backgroundColor: theme.surface },
}));
