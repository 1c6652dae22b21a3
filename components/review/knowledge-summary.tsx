import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING, type TintName } from '@/constants/theme';
import { useDueConcepts } from '@/hooks/use-due-concepts';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useTheme } from '@/hooks/use-theme';
import type { KnowledgeItem } from '@/lib/api/types';
import { getKnowledgeGroup, KNOWLEDGE_GROUPS, type KnowledgeGroup } from '@/lib/progress/knowledge';

export const GROUP_COLORS: Record<KnowledgeGroup, { tint: TintName; fill: string }> = {
  new: { tint: 'blue', fill: '#3B82F6' },
  shaky: { tint: 'yellow', fill: '#F2B13C' },
  solid: { tint: 'green', fill: '#3DBB85' },
  mastered: { tint: 'violet', fill: '#8B5CF6' },
};

interface KnowledgeSummaryProps {
  items: readonly KnowledgeItem[];
  selectedGroup: KnowledgeGroup;
  onSelectGroup: (group: KnowledgeGroup) => void;
}

export function KnowledgeSummary({ items, selectedGroup, onSelectGroup }: KnowledgeSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const { count: dueCount, unavailableCount } = useDueConcepts();
  const groupWidth = useIsLargeText() ? '50%' : '25%';
  const groups = KNOWLEDGE_GROUPS.map((group) => ({
    group,
    count: items.filter((item) => getKnowledgeGroup(item) === group).length,
    ...GROUP_COLORS[group],
  }));

  return (
    <Card style={styles.card}>
      <Row isWrapping style={styles.total}>
        <Text variant="display">{items.length}</Text>
        <Text variant="detail" tint="neutral">
          {t('review.wordsAndPatterns', { count: items.length })}
        </Text>
      </Row>
      <Row aria-hidden gap="xs">
        {groups.map(
          ({ group, count, fill }) =>
            count > 0 && (
              <View key={group} style={[styles.segment, { flex: count, backgroundColor: fill }]} />
            ),
        )}
      </Row>
      <View role="tablist" style={styles.groups}>
        {groups.map(({ group, count, tint }) => (
          <Touchable
            key={group}
            role="tab"
            aria-label={`${t(`review.group.${group}`)}, ${count}`}
            aria-selected={group === selectedGroup}
            onPress={() => onSelectGroup(group)}
            style={[
              styles.group,
              { width: groupWidth },
              group === selectedGroup && { backgroundColor: tints[tint].container },
            ]}
          >
            <Text variant="label" tint={tint}>
              {count}
            </Text>
            <Text variant="caption" tint={group === selectedGroup ? tint : 'neutral'} isCentered>
              {t(`review.group.${group}`)}
            </Text>
          </Touchable>
        ))}
      </View>
      <Button
        label={
          dueCount + unavailableCount > 0
            ? t('review.reviewNow', { count: dueCount })
            : t('review.nothingDue')
        }
        isDisabled={dueCount === 0}
        onPress={() => router.push('/review-now')}
      />
      {unavailableCount > 0 && (
        <Text variant="caption" tint="neutral" isCentered>
          {t('review.needConnection', { count: unavailableCount })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  total: { alignItems: 'baseline' },
  segment: { height: 10, minWidth: 10, borderRadius: RADIUS.pill },
  groups: { flexDirection: 'row', flexWrap: 'wrap' },
  group: {
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    paddingHorizontal: 2,
    borderRadius: RADIUS.tile,
  },
});
