import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/layout';
import { usePlayback } from '@/hooks/use-playback';

/** Listen and Slow, for one sentence. */
export function ListenChips({
  audioUrl,
  slowAudioUrl,
}: {
  audioUrl: string;
  slowAudioUrl: string;
}): ReactNode {
  const { t } = useTranslation();
  const { activeKey, play } = usePlayback();
  const isSlowPlaying = activeKey === slowAudioUrl;
  return (
    <Row isWrapping>
      <Chip
        icon={activeKey === audioUrl ? 'graphic-eq' : 'volume-up'}
        label={t('common.listen')}
        isSelected={!isSlowPlaying}
        onPress={() => void play({ url: audioUrl })}
      />
      <Chip
        icon={isSlowPlaying ? 'graphic-eq' : 'slow-motion-video'}
        label={t('common.slow')}
        isSelected={isSlowPlaying}
        onPress={() => void play({ url: slowAudioUrl })}
      />
    </Row>
  );
}

interface PlayButtonProps {
  url: string;
  /** What the clip says, for screen readers. */
  text: string;
  isSlow?: boolean;
}

export function PlayButton({ url, text, isSlow }: PlayButtonProps): ReactNode {
  const { t } = useTranslation();
  const { activeKey, play } = usePlayback();
  const idleIcon = isSlow ? 'slow-motion-video' : 'volume-up';
  return (
    <IconButton
      icon={activeKey ? 'graphic-eq' : idleIcon}
      tint={activeKey ? 'accent' : 'neutral'}
      label={t(isSlow ? 'common.listenSlowlyTo' : 'common.listenTo', { text })}
      onPress={() => void play({ url })}
    />
  );
}
