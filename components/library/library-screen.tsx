import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/button';
import { Screen, TabHeader } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SearchField, SearchToggle } from '@/components/ui/text-field';

import { ReadList } from './read-list';
import { TemplateList } from './template-list';

const SECTIONS = ['reads', 'templates'] as const;

export function LibraryScreen(): ReactNode {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('reads');
  const [query, setQuery] = useState<string | null>(null);
  const SectionList = section === 'reads' ? ReadList : TemplateList;

  const header = (
    <>
      <TabHeader title={t('tabs.library')}>
        <IconButton
          icon="bookmark-border"
          label={t('notebook.title')}
          onPress={() => router.push('/notebook')}
        />
        <SearchToggle query={query} onChange={setQuery} />
      </TabHeader>
      <SegmentedControl
        options={SECTIONS.map((value) => ({ value, label: t(`library.section.${value}`) }))}
        value={section}
        onChange={setSection}
      />
      {query !== null && (
        <SearchField autoFocus label={t(`library.search.${section}`)} value={query} onChangeText={setQuery} />
      )}
    </>
  );
  return (
    <Screen isTab isScrollable={false} header={header}>
      <SectionList query={query ?? ''} onClearQuery={() => setQuery(null)} />
    </Screen>
  );
}
