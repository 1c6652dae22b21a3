import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { ListCell, SectionHeader } from '@/components/ui/list';
import { LIST_CONTENT_STYLE, Screen, TabHeader } from '@/components/ui/screen';
import { EmptyState, QueryFallback } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { SearchField, SearchToggle } from '@/components/ui/text-field';
import { SPACING } from '@/constants/theme';
import { useConcepts } from '@/hooks/use-content';
import { useNow, useProgress } from '@/hooks/use-progress';
import type { ConceptSummary } from '@/lib/api/types';
import { getKnowledgeGroup, type KnowledgeGroup, sortByDueDate } from '@/lib/progress/knowledge';
import { matchesSearch } from '@/lib/text/normalize';

import { type KnowledgeEntry, KnowledgeRow, KnowledgeSheet } from './knowledge-item';
import { KnowledgeSummary } from './knowledge-summary';
import { WeakPhonemes } from './weak-phonemes';

const BANK_SKELETON = [220, 68, 68, 68];

function NotebookChip(): ReactNode {
  const { t } = useTranslation();
  return (
    <Chip icon="bookmark" label={t('review.notebook')} isSelected onPress={() => router.push('/notebook')} />
  );
}

/** Lists the selected group, or every match while `query` is set. */
function KnowledgeList({ concepts, query }: { concepts: ConceptSummary[]; query: string | null }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [chosenGroup, setChosenGroup] = useState<KnowledgeGroup>();
  const [openEntry, setOpenEntry] = useState<KnowledgeEntry>();
  const conceptById = new Map(concepts.map((concept) => [concept.id, concept]));
  const entries = sortByDueDate(useProgress().knowledge).flatMap((item) => {
    const concept = conceptById.get(item.conceptId);
    return concept ? [{ item, concept }] : [];
  });
  const group = chosenGroup ?? (entries[0] ? getKnowledgeGroup(entries[0].item) : 'new');
  const shownEntries = entries.filter(({ item, concept }) =>
    query === null
      ? getKnowledgeGroup(item) === group
      : matchesSearch(query, [concept.text, concept.meaning]),
  );

  const summary = (
    <View style={styles.summary}>
      <KnowledgeSummary
        items={entries.map(({ item }) => item)}
        selectedGroup={group}
        onSelectGroup={setChosenGroup}
      />
      <WeakPhonemes />
      <SectionHeader title={t(`review.group.${group}`)}>
        <NotebookChip />
      </SectionHeader>
    </View>
  );
  const emptyMessage = (
    <Card>
      <Text tint="neutral" isCentered>
        {t(query === null ? `review.emptyGroup.${group}` : 'common.noMatches')}
      </Text>
    </Card>
  );
  return (
    <>
      <FlashList
        data={shownEntries}
        keyExtractor={({ concept }) => concept.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={LIST_CONTENT_STYLE}
        ListHeaderComponent={query === null ? summary : null}
        ListEmptyComponent={emptyMessage}
        renderItem={({ item, index }) => (
          <ListCell index={index} count={shownEntries.length}>
            <KnowledgeRow entry={item} now={now} onPress={() => setOpenEntry(item)} />
          </ListCell>
        )}
      />
      {openEntry && <KnowledgeSheet entry={openEntry} onClose={() => setOpenEntry(undefined)} />}
    </>
  );
}

export function KnowledgeBankScreen(): ReactNode {
  const { t } = useTranslation();
  const concepts = useConcepts();
  const isEmpty = useProgress().knowledge.length === 0;
  const [query, setQuery] = useState<string | null>(null);

  if (isEmpty || !concepts.data) {
    return (
      <Screen isTab header={<TabHeader title={t('review.title')} />}>
        {isEmpty ? (
          <EmptyState
            icon="psychology"
            tint="violet"
            title={t('review.emptyTitle')}
            message={t('review.emptyMessage')}
            action={{ label: t('review.goToLesson'), onPress: () => router.navigate('/') }}
          />
        ) : (
          <QueryFallback query={concepts} skeletonHeights={BANK_SKELETON} />
        )}
        <View style={styles.notebook}>
          <NotebookChip />
        </View>
      </Screen>
    );
  }

  const header = (
    <>
      <TabHeader title={t('review.title')}>
        <SearchToggle query={query} onChange={setQuery} />
      </TabHeader>
      {query !== null && (
        <SearchField autoFocus label={t('review.search')} value={query} onChangeText={setQuery} />
      )}
    </>
  );
  return (
    <Screen isTab isScrollable={false} header={header}>
      <KnowledgeList concepts={concepts.data} query={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  notebook: { alignItems: 'center' },
});
