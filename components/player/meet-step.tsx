import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListenChips } from '@/components/audio/audio-controls';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { HighlightedText } from '@/components/ui/highlighted-text';
import { ScreenBody } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { usePlayback } from '@/hooks/use-playback';
import { createThemedStyles } from '@/hooks/use-theme';
import type { MeetExercise } from '@/lib/lesson/exercises';

import type { ExerciseProps } from './exercise-props';
import { SpeechBubble } from './speech-bubble';

const MAX_DISPLAY_LENGTH = 12;

export function MeetStep({ exercise, onComplete }: ExerciseProps<MeetExercise>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { play } = usePlayback();
  const { concept, step, example } = exercise;

  useEffect(() => void play({ url: step.audioUrl }, { isQuiet: true }), [play, step.audioUrl]);

  return (
    <ScreenBody footer={<Button label={t('common.continue')} onPress={onComplete} />}>
      <Card style={styles.card}>
        <Text variant="overline" tint="accent">
          {t(`lesson.newItem.${concept.partOfSpeech ?? 'grammar'}`)}
        </Text>
        <View>
          <Text variant={concept.text.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'}>{concept.text}</Text>
          {concept.ipa !== null && <Text tint="neutral">{`/${concept.ipa}/`}</Text>}
        </View>
        <ListenChips audioUrl={step.audioUrl} slowAudioUrl={step.slowAudioUrl} />
        <View style={styles.divider} />
        <Text variant="sentence">{concept.meaning}</Text>
        <Text tint="neutral">{concept.explanation}</Text>
      </Card>
      <SpeechBubble speaker={example.speaker}>
        <HighlightedText variant="large" text={example.prompt} highlights={example.highlights} />
        <Text variant="detail" tint="neutral">
          {example.translation}
        </Text>
      </SpeechBubble>
    </ScreenBody>
  );
}

const useStyles = createThemedStyles((theme) => ({
  card: { gap: 10, padding: SPACING.xl },
  divider: { height: 1, marginVertical: SPACING.xs, backgroundColor: theme.surfaceVariant },
}));
