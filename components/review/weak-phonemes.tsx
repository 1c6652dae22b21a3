import { router, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { SectionHeader } from '@/components/ui/list';
import { ProgressRing } from '@/components/ui/progress';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { COLORS, GUTTER, RADIUS, SPACING } from '@/constants/theme';
import { usePhonemeTips } from '@/hooks/use-content';
import { useWeakPhonemes } from '@/hooks/use-phoneme-practice';
import { createThemedStyles } from '@/hooks/use-theme';

/** The learner's weakest sounds. The section appears once their recordings show any. */
export function WeakPhonemes(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const tips = usePhonemeTips().data;
  const phonemes = useWeakPhonemes(useIsFocused()).data;
  if (!phonemes?.length) return null;
  return (
    <>
      <SectionHeader title={t('sounds.title')} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroll}
        contentContainerStyle={styles.row}
      >
        {phonemes.map(({ phoneme, ipa, score }) => {
          const exampleWord = tips?.find((tip) => tip.phoneme === phoneme)?.exampleWord;
          return (
            <Touchable
              key={phoneme}
              aria-label={t('sounds.practice', { ipa, score })}
              onPress={() => router.push(`/drill/${phoneme}`)}
              style={styles.card}
            >
              <ProgressRing fraction={score / 100} size={56} color={COLORS.gold}>
                <Text variant="sentence" maxFontSizeMultiplier={1.2}>
                  {ipa}
                </Text>
              </ProgressRing>
              <Text variant="detail" tint="neutral">
                {exampleWord}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </>
  );
}

const useStyles = createThemedStyles((theme) => ({
  scroll: { flexGrow: 0, marginHorizontal: -GUTTER },
  row: { gap: SPACING.sm, paddingHorizontal: GUTTER },
  card: {
    minWidth: 88,
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.list,
    backgroundColor: theme.surface,
  },
}));
