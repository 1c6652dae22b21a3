import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Fill, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/theme';
import type { Narration } from '@/hooks/use-narration';
import { createThemedStyles } from '@/hooks/use-theme';

/** Starts the narration at either speed, or changes the speed of the paragraph that is playing. */
export function NarrationChips({
  narration: { activeIndex, isSlow, playFrom },
}: {
  narration: Narration;
}): ReactNode {
  const { t } = useTranslation();
  const startIndex = activeIndex ?? 0;
  return (
    <Row isWrapping>
      <Chip
        icon="volume-up"
        label={t('common.listen')}
        isSelected={!isSlow}
        onPress={() => playFrom(startIndex, false)}
      />
      <Chip
        icon="slow-motion-video"
        label={t('common.slow')}
        isSelected={isSlow}
        onPress={() => playFrom(startIndex, true)}
      />
    </Row>
  );
}

interface NarrationBarProps {
  narration: Narration;
  activeIndex: number;
  paragraphCount: number;
}

export function NarrationBar({ narration, activeIndex, paragraphCount }: NarrationBarProps): ReactNode {
  const { t } = useTranslation();
  const { isSlow, playFrom, stop } = narration;
  return (
    <Row gap="xs" role="toolbar" style={useStyles().bar}>
      <IconButton icon="stop-circle" tint="accent" label={t('reader.stop')} onPress={stop} />
      <Fill>
        <Text variant="chip">
          {t('reader.paragraphPosition', { position: activeIndex + 1, total: paragraphCount })}
        </Text>
      </Fill>
      <Chip
        icon="slow-motion-video"
        label={t('common.slow')}
        isSelected={isSlow}
        onPress={() => playFrom(activeIndex, !isSlow)}
      />
    </Row>
  );
}

const useStyles = createThemedStyles((theme) => ({
  bar: { padding: SPACING.sm, borderRadius: RADIUS.sheet, backgroundColor: theme.surface },
}));
