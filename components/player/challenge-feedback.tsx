import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { PlayButton } from '@/components/audio/audio-controls';
import { Button } from '@/components/ui/button';
import { HighlightedText } from '@/components/ui/highlighted-text';
import { IconTile } from '@/components/ui/icon';
import { Fill, Row } from '@/components/ui/layout';
import { PanelHeading } from '@/components/ui/panel-heading';
import { BottomPanel } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { usePlayback } from '@/hooks/use-playback';
import type { Sentence } from '@/lib/api/types';

export function CorrectPanel({
  sentence,
  onContinue,
}: {
  sentence: Sentence;
  onContinue: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { play } = usePlayback();
  const { text, highlights, audioUrl, slowAudioUrl } = sentence;

  useEffect(() => void play({ url: audioUrl }, { isQuiet: true }), [play, audioUrl]);

  return (
    <BottomPanel footer={<Button label={t('common.continue')} onPress={onContinue} />}>
      <PanelHeading leading={<IconTile name="check" tint="green" />} title={t('lesson.correct')} />
      <Row gap="xs">
        <Fill>
          <HighlightedText variant="large" text={text} highlights={highlights} />
        </Fill>
        <PlayButton url={audioUrl} text={text} />
        <PlayButton url={slowAudioUrl} text={text} isSlow />
      </Row>
    </BottomPanel>
  );
}

export function HintPanel({ hint, onRetry }: { hint: string; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomPanel footer={<Button label={t('common.tryAgain')} onPress={onRetry} />}>
      <PanelHeading leading={<IconTile name="lightbulb" tint="yellow" />} title={t('lesson.almost')} />
      <Text tint="neutral">{hint}</Text>
    </BottomPanel>
  );
}
