import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PlayButton } from '@/components/audio/audio-controls';
import { SpeakSheet } from '@/components/speech/speak-sheet';
import { Card } from '@/components/ui/card';
import { Fill, Row } from '@/components/ui/layout';
import { ScreenBody } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/theme';
import { usePhonemeTips } from '@/hooks/use-content';
import type { DrillExercise } from '@/lib/lesson/exercises';

import type { ExerciseProps } from './exercise-props';
import { SentenceRow } from './sentence-row';

export function DrillStep({ run, exercise }: ExerciseProps<DrillExercise>): ReactNode {
  const { t } = useTranslation();
  const tip = usePhonemeTips().data?.find(({ phoneme }) => phoneme === run.contentId);
  const panel = (
    <SpeakSheet run={run} exercise={exercise}>
      <Text variant="label">{t('sounds.saySentence')}</Text>
      <SentenceRow sentence={exercise.sentence} />
    </SpeakSheet>
  );
  return (
    <ScreenBody panel={panel}>
      {tip && (
        <Card>
          <Row gap="md">
            <Text variant="display" tint="violet">{`/${tip.ipa}/`}</Text>
            <Fill>
              <Text variant="label" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
                {t('sounds.asIn', { word: tip.exampleWord })}
              </Text>
            </Fill>
            <PlayButton url={tip.exampleAudioUrl} text={tip.exampleWord} />
          </Row>
          <Text tint="neutral">{tip.tip}</Text>
        </Card>
      )}
    </ScreenBody>
  );
}
