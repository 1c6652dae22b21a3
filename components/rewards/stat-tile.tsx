import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { COLORS, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';

export const STAT_ICONS = {
  coins: { icon: 'monetization-on', color: COLORS.gold },
  xp: { icon: 'bolt', color: '#8B5CF6' },
  streak: { icon: 'local-fire-department', color: COLORS.flame },
  done: { icon: 'check-circle', color: COLORS.success },
} satisfies Record<string, { icon: IconName; color: string }>;

interface StatTileProps {
  kind: keyof typeof STAT_ICONS;
  value: string;
  label: string;
}

export function StatTile({ kind, value, label }: StatTileProps): ReactNode {
  const { icon, color } = STAT_ICONS[kind];
  return (
    <Card
      accessible
      role="img"
      aria-label={`${value} ${label}`}
      style={useIsLargeText() ? styles.wideTile : styles.tile}
    >
      <Icon name={icon} color={color} size={26} />
      <Text variant="sentence" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="detail" tint="neutral" isCentered style={styles.label}>
        {label}
      </Text>
    </Card>
  );
}

export function StatRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={[styles.tiles, !useIsLargeText() && styles.row]}>{children}</View>;
}

const styles = StyleSheet.create({
  tiles: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  tile: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 14, paddingHorizontal: SPACING.xs },
  wideTile: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.md },
  label: { flexShrink: 1 },
});
