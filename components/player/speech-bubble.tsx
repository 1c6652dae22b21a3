import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/artwork';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import type { Speaker } from '@/lib/api/types';

interface SpeechBubbleProps {
  speaker: Speaker;
  isOnRight?: boolean;
  isActive?: boolean;
  children: ReactNode;
}

export function SpeechBubble({ speaker, isOnRight, isActive, children }: SpeechBubbleProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.row, isOnRight && styles.reversed]}>
      <Avatar speaker={speaker} size={40} />
      <View
        style={[styles.bubble, isOnRight ? styles.rightTail : styles.leftTail, isActive && styles.active]}
      >
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  reversed: { flexDirection: 'row-reverse' },
  bubble: {
    flexShrink: 1,
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: theme.surface,
    backgroundColor: theme.surface,
  },
  leftTail: { borderBottomLeftRadius: SPACING.xs },
  rightTail: { borderBottomRightRadius: SPACING.xs },
  active: { borderColor: theme.tints.blue.text },
}));
