import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RecordingCard } from '@/components/speech/recording-card';
import { Button } from '@/components/ui/button';
import { LIST_CONTENT_STYLE, Screen, ScreenHeader } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { SPACING } from '@/constants/theme';
import { useLearner } from '@/hooks/use-app-context';
import { goBack } from '@/hooks/use-back';
import { useRecordings } from '@/hooks/use-run';

/** The scores that arrived after the learner had moved on. */
export function LateScoresScreen(): ReactNode {
  const { t } = useTranslation();
  const { markLateScoresSeen } = useLearner().recordings;
  const unseen = useRecordings()
    .filter(({ isUnseen }) => isUnseen)
    .sort((first, second) => first.createdAt - second.createdAt);

  useEffect(() => () => void markLateScoresSeen(), [markLateScoresSeen]);

  return (
    <Screen
      isScrollable={unseen.length === 0}
      header={<ScreenHeader title={t('lateScores.title')} />}
      footer={<Button label={t('common.done')} onPress={goBack} />}
    >
      {unseen.length === 0 ? (
        <EmptyState
          icon="task-alt"
          tint="green"
          title={t('lateScores.emptyTitle')}
          message={t('lateScores.emptyMessage')}
        />
      ) : (
        <FlashList
          data={unseen}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <View style={styles.item}>
              <RecordingCard recording={item} />
            </View>
          )}
          contentContainerStyle={LIST_CONTENT_STYLE}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { marginBottom: SPACING.md },
});
