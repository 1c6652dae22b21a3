import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MAX_COMPACT_FONT_SCALE, RADIUS, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { usePlayback } from '@/hooks/use-playback';
import { createThemedStyles } from '@/hooks/use-theme';
import type { Sentence } from '@/lib/api/types';

interface RoundActionProps {
  icon: IconName;
  label: string;
  isAccented: boolean;
  onPress: () => void;
}

function RoundAction({ icon, label, isAccented, onPress }: RoundActionProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.action}>
      <View style={[styles.circle, isAccented && styles.accented]}>
        <Icon name={icon} tint={isAccented ? 'accent' : undefined} />
      </View>
      <Text variant="caption" tint="neutral" isCentered maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

interface PlaybackActionsProps {
  reference: Sentence;
  recordingId: string;
  onRetry?: () => void;
}

export function PlaybackActions({ reference, recordingId, onRetry }: PlaybackActionsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { activeKey, play } = usePlayback();
  const { audioUrl, slowAudioUrl } = reference;
  return (
    <View style={styles.actions}>
      <RoundAction
        icon="volume-up"
        label={t('common.listen')}
        isAccented={activeKey === audioUrl}
        onPress={() => void play({ url: audioUrl })}
      />
      <RoundAction
        icon="slow-motion-video"
        label={t('common.slow')}
        isAccented={activeKey === slowAudioUrl}
        onPress={() => void play({ url: slowAudioUrl })}
      />
      <RoundAction
        icon="graphic-eq"
        label={t('speak.myVoice')}
        isAccented={activeKey === recordingId}
        onPress={() => void play({ recordingId })}
      />
      {onRetry && <RoundAction icon="mic" label={t('common.tryAgain')} isAccented onPress={onRetry} />}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  actions: { flexDirection: 'row', gap: SPACING.xs },
  action: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  circle: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: theme.inset,
  },
  accented: { backgroundColor: theme.tints.accent.container },
}));
