import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { Fill, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { CHARACTERS } from '@/constants/artwork';
import { COLORS, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import type { ReactStep } from '@/lib/api/types';

interface CaptionProps {
  step: ReactStep;
  onReplay: () => void;
  onPlaySlowly: () => void;
}

function ReplayButtons({
  onReplay,
  onPlaySlowly,
  color,
}: Omit<CaptionProps, 'step'> & { color?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={useStyles().buttons}>
      <IconButton
        icon="replay"
        tint="neutral"
        color={color}
        label={t('lesson.replayQuestion')}
        onPress={onReplay}
      />
      <IconButton
        icon="slow-motion-video"
        tint="neutral"
        color={color}
        label={t('common.slow')}
        onPress={onPlaySlowly}
      />
    </View>
  );
}

/** The speaker's name and question, over the video. */
export function OverlayCaption({ step, ...actions }: CaptionProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.overlay}>
      <View style={styles.name}>
        <Text variant="chip" style={styles.overlayText}>
          {CHARACTERS[step.speaker].name}
        </Text>
      </View>
      <View style={styles.caption}>
        <Text style={[styles.overlayText, styles.question]}>{step.prompt}</Text>
        <ReplayButtons {...actions} color={COLORS.onFill} />
      </View>
    </View>
  );
}

/** The speaker's name and question, in a bubble beside the video. */
export function SideCaption({ step, ...actions }: CaptionProps): ReactNode {
  const styles = useStyles();
  return (
    <Fill style={styles.bubble}>
      <Row style={styles.bubbleHeading}>
        <Fill>
          <Text variant="overline" tint="accent">
            {CHARACTERS[step.speaker].name}
          </Text>
        </Fill>
        <ReplayButtons {...actions} />
      </Row>
      <Text>{step.prompt}</Text>
    </Fill>
  );
}

const useStyles = createThemedStyles((theme) => ({
  buttons: { flexDirection: 'row' },
  overlay: { flexGrow: 1, justifyContent: 'space-between', gap: SPACING.sm, padding: 10 },
  overlayText: { color: COLORS.onFill },
  name: {
    alignSelf: 'flex-start',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.caption,
  },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.button,
    backgroundColor: COLORS.caption,
  },
  question: { flex: 1, paddingVertical: SPACING.sm, fontWeight: '500' },
  bubble: {
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm,
    borderRadius: RADIUS.list,
    backgroundColor: theme.surface,
  },
  bubbleHeading: { marginRight: -SPACING.md, marginBottom: -SPACING.xs },
}));
