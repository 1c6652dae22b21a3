import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Emblem } from '@/components/ui/emblem';
import { Text } from '@/components/ui/text';
import { COLORS, SPACING } from '@/constants/theme';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';

export function ProHeading({ title, message }: { title: string; message: string }): ReactNode {
  const isShortScreen = useIsShortScreen();
  return (
    <View style={styles.heading}>
      {!isShortScreen && <Emblem icon="workspace-premium" color={COLORS.primary} size={88} />}
      <Text variant="title" isCentered>
        {title}
      </Text>
      <Text tint="neutral" isCentered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: 6, marginBottom: SPACING.xs },
});
