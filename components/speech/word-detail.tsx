import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/theme';
import { usePhonemeTips } from '@/hooks/use-content';
import { usePlayback } from '@/hooks/use-playback';
import { createThemedStyles } from '@/hooks/use-theme';
import type { AttemptWord } from '@/lib/api/types';
import { getWordColor } from '@/lib/speech/grading';
import { trimPunctuation } from '@/lib/text/normalize';

import { GradedText } from './graded-text';

/** Keeps the edges of the first and last phoneme audible. */
const RANGE_PADDING_MS = 60;

export function WordDetail({ word, recordingId }: { word: AttemptWord; recordingId: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { activeKey, play } = usePlayback();
  const tip = usePhonemeTips().data?.find(({ phoneme }) => phoneme === word.tipPhoneme);
  const { audioUrl, startMs, endMs } = word;
  const range =
    startMs === null || endMs === null
      ? undefined
      : { startMs: Math.max(0, startMs - RANGE_PADDING_MS), endMs: endMs + RANGE_PADDING_MS };

  return (
    <View style={styles.detail}>
      {word.status === 'matched' ? (
        <Row gap="xs" isWrapping>
          {word.phonemes.map(({ ipa, confidence }, index) => {
            const color = getWordColor(confidence);
            return (
              <View key={index} accessible role="img" aria-label={`/${ipa}/: ${t(`speak.grade.${color}`)}`}>
                <GradedText text={ipa} color={color} variant="sentence" />
              </View>
            );
          })}
        </Row>
      ) : (
        <Text variant="detail">{t(`speak.${word.status}Message`)}</Text>
      )}
      {tip && <Text variant="detail">{`/${tip.ipa}/  ${tip.tip}`}</Text>}
      <Row isWrapping>
        {audioUrl !== null && (
          <Chip
            icon="volume-up"
            label={trimPunctuation(word.word)}
            isSelected={activeKey === audioUrl}
            onPress={() => void play({ url: audioUrl })}
          />
        )}
        {range && (
          <Chip
            icon="person"
            label={t('speak.you')}
            isSelected={activeKey === recordingId}
            onPress={() => void play({ recordingId, range })}
          />
        )}
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  detail: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.list, backgroundColor: theme.inset },
}));
