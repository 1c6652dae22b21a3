import { FlashList } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListCell } from '@/components/ui/list';
import { LIST_CONTENT_STYLE, ScreenBody } from '@/components/ui/screen';
import { EmptyState, QueryFallback } from '@/components/ui/states';
import { GUTTER, SPACING } from '@/constants/theme';

const LIBRARY_SKELETON = [164, 68, 68, 68, 68];

export interface SearchProps {
  query: string;
  onClearQuery: () => void;
}

interface LibraryListProps<Item> {
  content: UseQueryResult<readonly unknown[]>;
  /** What is left of `content` after the filters and the search. */
  items: readonly Item[];
  /** Stays above the list. */
  filters: ReactNode;
  /** Changes with the filters and the search, which returns the list to its top. */
  filterKey: string;
  header: ReactNode;
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  onClearFilters: () => void;
}

/** The frame and the loading, error and empty states that the reads and the templates share. */
export function LibraryList<Item>(props: LibraryListProps<Item>): ReactNode {
  const { content, items, filters, filterKey, header, getKey, renderRow, onClearFilters } = props;
  const { t } = useTranslation();

  function renderFallback(): ReactNode {
    if (!content.data) return <QueryFallback query={content} skeletonHeights={LIBRARY_SKELETON} />;
    return content.data.length === 0 ? (
      <EmptyState
        icon="auto-stories"
        title={t('library.emptyTitle')}
        message={t('library.emptyMessage')}
        action={{ label: t('common.tryAgain'), onPress: () => void content.refetch() }}
      />
    ) : (
      <EmptyState
        icon="search-off"
        tint="blue"
        title={t('library.noMatchesTitle')}
        message={t('library.noMatchesMessage')}
        action={{ label: t('library.clearFilters'), onPress: onClearFilters }}
      />
    );
  }

  return (
    <>
      <View style={styles.filters}>{filters}</View>
      {items.length === 0 ? (
        <ScreenBody isTab>{renderFallback()}</ScreenBody>
      ) : (
        <FlashList
          key={filterKey}
          data={items}
          keyExtractor={getKey}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={LIST_CONTENT_STYLE}
          ListHeaderComponent={<View style={styles.header}>{header}</View>}
          renderItem={({ item, index }) => (
            <ListCell index={index} count={items.length}>
              {renderRow(item)}
            </ListCell>
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
  header: { gap: SPACING.xs, paddingBottom: SPACING.sm },
});
