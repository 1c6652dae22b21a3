import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { COLORS, RADIUS, SPACING } from '@/constants/theme';

interface FeaturedCardProps {
  overline: string;
  title: string;
  detail: string;
  icon: IconName;
  color: string;
  onPress: () => void;
}

export function FeaturedCard({
  overline,
  title,
  detail,
  icon,
  color,
  onPress,
}: FeaturedCardProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={[styles.card, { backgroundColor: color }]}>
      <View style={styles.artwork}>
        <Icon name={icon} size={148} color={COLORS.onFill} />
      </View>
      <Text variant="overline" style={styles.text}>
        {overline}
      </Text>
      <Text variant="heading" style={[styles.text, styles.title]}>
        {title}
      </Text>
      <Text variant="detail" style={styles.text}>
        {detail}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 164,
    gap: SPACING.md,
    padding: SPACING.xl,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  artwork: { position: 'absolute', right: -14, bottom: -22, opacity: 0.14 },
  text: { color: COLORS.onFill },
  title: { flexGrow: 1, paddingRight: SPACING.giant },
});
