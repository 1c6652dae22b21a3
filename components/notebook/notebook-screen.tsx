import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LIST_CONTENT_STYLE, Screen, ScreenHeader } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { SearchField } from '@/components/ui/text-field';
import { useLearner } from '@/hooks/use-app-context';
import { useProgress } from '@/hooks/use-progress';
import { useReadSummaries } from '@/hooks/use-reads';
import type { NotebookEntry } from '@/lib/api/types';
import { searchNotebook } from '@/lib/library/notebook';
import { showToast } from '@/stores/toast-store';

import { NotebookCard } from './notebook-card';

/** The entries are part of the learner's saved state, so this screen never waits for a request. */
export function NotebookScreen(): ReactNode {
  const { t } = useTranslation();
  const { recordEvents } = useLearner().progress;
  const { notebook } = useProgress();
  const titleByReadId = new Map(useReadSummaries().data?.map(({ id, title }) => [id, title]));
  const [query, setQuery] = useState('');
  const entries = searchNotebook(notebook, query);

  function deleteEntry({ glossaryId, word, meaning, sentence, sourceReadId: readId }: NotebookEntry): void {
    void recordEvents({ type: 'wordDeleted', glossaryId });
    showToast({
      message: t('notebook.deleted', { word }),
      action: {
        label: t('notebook.undo'),
        onPress: () => void recordEvents({ type: 'wordSaved', glossaryId, word, meaning, sentence, readId }),
      },
    });
  }

  if (notebook.length === 0) {
    return (
      <Screen header={<ScreenHeader title={t('notebook.title')} />}>
        <EmptyState
          icon="bookmark-border"
          title={t('notebook.emptyTitle')}
          message={t('notebook.emptyMessage')}
          action={{ label: t('notebook.findRead'), onPress: () => router.dismissTo('/library') }}
        />
      </Screen>
    );
  }

  const header = (
    <>
      <ScreenHeader title={t('notebook.title')}>
        <Text variant="detail" tint="neutral">
          {t('notebook.wordCount', { count: notebook.length })}
        </Text>
      </ScreenHeader>
      <SearchField label={t('notebook.search')} value={query} onChangeText={setQuery} />
    </>
  );
  return (
    <Screen header={header} isScrollable={entries.length === 0}>
      {entries.length === 0 ? (
        <EmptyState
          icon="search-off"
          tint="blue"
          title={t('library.noMatchesTitle')}
          message={t('common.noMatches')}
          action={{ label: t('notebook.showAll'), onPress: () => setQuery('') }}
        />
      ) : (
        <FlashList
          data={entries}
          keyExtractor={({ glossaryId }) => glossaryId}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={LIST_CONTENT_STYLE}
          renderItem={({ item }) => (
            <NotebookCard
              entry={item}
              readTitle={titleByReadId.get(item.sourceReadId)}
              onDelete={() => deleteEntry(item)}
            />
          )}
        />
      )}
    </Screen>
  );
}
