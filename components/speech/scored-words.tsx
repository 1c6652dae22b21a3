import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { TextProps } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING, TOUCH_TARGET } from '@/constants/theme';
import type { AttemptWord } from '@/lib/api/types';
import { getWordColor } from '@/lib/speech/grading';

import { GradedText } from './graded-text';

const WORD_DELAY_MS = 45;

interface ScoredWordsProps {
  words: readonly AttemptWord[];
  variant?: TextProps['variant'];
  selectedIndex?: number;
  /** Makes the words tappable, and colors them in one by one. */
  onSelect?: (index: number) => void;
}

export function ScoredWords({
  words,
  variant = 'label',
  selectedIndex,
  onSelect,
}: ScoredWordsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[styles.words, !onSelect && styles.spaced]}>
      {words.map((word, index) => {
        const text = word.status === 'inserted' ? t('speak.extraWord') : word.word;
        const color = getWordColor(word.confidence);
        const label = `${text}: ${t(word.status === 'omitted' ? 'speak.grade.omitted' : `speak.grade.${color}`)}`;
        const chip = (
          <GradedText text={text} color={color} variant={variant} isSelected={index === selectedIndex} />
        );
        return onSelect ? (
          <Animated.View key={index} entering={FadeIn.delay(index * WORD_DELAY_MS)}>
            <Touchable aria-label={label} hitSlop={2} onPress={() => onSelect(index)} style={styles.target}>
              {chip}
            </Touchable>
          </Animated.View>
        ) : (
          <View key={index} accessible role="img" aria-label={label}>
            {chip}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
  spaced: { rowGap: SPACING.xs },
  target: { minHeight: TOUCH_TARGET - SPACING.xs, justifyContent: 'center' },
});
