import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlayButton } from '@/components/audio/audio-controls';
import { SentenceRow } from '@/components/player/sentence-row';
import { Fill, Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useLocale } from '@/hooks/use-locale';
import { useNow } from '@/hooks/use-progress';
import { useTheme } from '@/hooks/use-theme';
import type { ConceptSummary, KnowledgeItem } from '@/lib/api/types';
import { countCalendarDays } from '@/lib/dates';
import { getKnowledgeGroup, isItemDue, MAX_STRENGTH } from '@/lib/progress/knowledge';

import { GROUP_COLORS } from './knowledge-summary';

export interface KnowledgeEntry {
  item: KnowledgeItem;
  concept: ConceptSummary;
}

function StrengthMeter({ item }: { item: KnowledgeItem }): ReactNode {
  const { t } = useTranslation();
  const { surfaceVariant } = useTheme();
  const { fill } = GROUP_COLORS[getKnowledgeGroup(item)];
  return (
    <View
      accessible
      role="img"
      aria-label={t('review.strength', { strength: item.strength, max: MAX_STRENGTH })}
      style={styles.meter}
    >
      {Array.from({ length: MAX_STRENGTH }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, { backgroundColor: index < item.strength ? fill : surfaceVariant }]}
        />
      ))}
    </View>
  );
}

function DueLabel({ item, now }: { item: KnowledgeItem; now: number }): ReactNode {
  const { t } = useTranslation();
  const isDue = isItemDue(item, now);
  const dayCount = countCalendarDays(now, Date.parse(item.dueAt));
  const upcomingLabel =
    [t('review.laterToday'), t('review.tomorrow')][dayCount] ?? t('review.inDays', { count: dayCount });
  return (
    <Text variant="caption" tint={isDue ? 'accent' : 'neutral'}>
      {isDue ? t('review.due') : upcomingLabel}
    </Text>
  );
}

export function KnowledgeRow({
  entry: { item, concept },
  now,
  onPress,
}: {
  entry: KnowledgeEntry;
  now: number;
  onPress: () => void;
}): ReactNode {
  const trailing = (
    <View style={styles.trailing}>
      <StrengthMeter item={item} />
      <DueLabel item={item} now={now} />
    </View>
  );
  return <ListRow title={concept.text} subtitle={concept.meaning} trailing={trailing} onPress={onPress} />;
}

export function KnowledgeSheet({
  entry: { item, concept },
  onClose,
}: {
  entry: KnowledgeEntry;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const group = getKnowledgeGroup(item);
  const isDue = isItemDue(item, useNow());
  return (
    <Sheet onClose={onClose}>
      <Row>
        <Fill>
          <Text variant="title">{concept.text}</Text>
          <Text variant="large" tint="neutral">
            {concept.meaning}
          </Text>
        </Fill>
        <PlayButton url={concept.audioUrl} text={concept.text} />
      </Row>
      <SentenceRow sentence={concept.example} />
      <Text variant="detail" tint="neutral">
        {concept.translation}
      </Text>
      <Row isWrapping>
        <StrengthMeter item={item} />
        <Text variant="chip" tint={GROUP_COLORS[group].tint}>
          {t(`review.group.${group}`)}
        </Text>
        <Text variant="detail" tint={isDue ? 'accent' : 'neutral'}>
          {' '}
          {isDue ? t('review.due') : t('review.nextReview', { date: formatDate(item.dueAt) })}
        </Text>
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end', gap: SPACING.sm },
  meter: { flexDirection: 'row', gap: 3 },
  segment: { width: 8, height: 6, borderRadius: RADIUS.pill },
});
