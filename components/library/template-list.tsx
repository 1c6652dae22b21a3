import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipTabs } from '@/components/ui/chip';
import { Icon, type IconName, IconTile } from '@/components/ui/icon';
import { ListRow, SectionHeader } from '@/components/ui/list';
import { ProgressRing } from '@/components/ui/progress';
import { COLORS, type TintName } from '@/constants/theme';
import { useLocale } from '@/hooks/use-locale';
import { useProgress } from '@/hooks/use-progress';
import { useTemplateSummaries } from '@/hooks/use-template-draft';
import type { TemplateCategory } from '@/lib/api/types';
import { listTemplateItems, TEMPLATE_CATEGORIES, type TemplateListItem } from '@/lib/library/template-draft';
import { matchesSearch } from '@/lib/text/normalize';

import { FeaturedCard } from './featured-card';
import { LibraryList, type SearchProps } from './library-list';

const CATEGORY_FILTERS = ['all', ...TEMPLATE_CATEGORIES] as const;
const CATEGORY_ICONS: Record<TemplateCategory, { name: IconName; tint: TintName }> = {
  leave: { name: 'event', tint: 'yellow' },
  client: { name: 'mail', tint: 'blue' },
  recap: { name: 'groups', tint: 'violet' },
  report: { name: 'assessment', tint: 'green' },
};

function useTemplateDetail({ template, status, builtCount }: TemplateListItem): string {
  const { t } = useTranslation();
  const statusLabels = {
    new: t('templates.sentenceCount', { count: template.sentenceCount }),
    draft: t('templates.draftProgress', { built: builtCount, total: template.sentenceCount }),
    done: t('templates.done'),
  };
  return `${t(`templates.category.${template.category}`)} · ${statusLabels[status]}`;
}

function FeaturedDraft({ item }: { item: TemplateListItem }): ReactNode {
  const { t } = useTranslation();
  const { id, title, category } = item.template;
  return (
    <FeaturedCard
      overline={t('templates.continueWriting')}
      title={useLocale().getTitle(title)}
      detail={useTemplateDetail(item)}
      icon={CATEGORY_ICONS[category].name}
      color={COLORS.teal}
      onPress={() => router.push(`/template/${id}`)}
    />
  );
}

function TemplateRow({ item }: { item: TemplateListItem }): ReactNode {
  const { id, title, category, sentenceCount } = item.template;
  const statusIcons = {
    new: undefined,
    draft: <ProgressRing fraction={item.builtCount / sentenceCount} size={22} />,
    done: <Icon name="check-circle" tint="green" />,
  };
  return (
    <ListRow
      leading={<IconTile {...CATEGORY_ICONS[category]} />}
      title={useLocale().getTitle(title)}
      subtitle={useTemplateDetail(item)}
      trailing={statusIcons[item.status]}
      onPress={() => router.push(`/template/${id}`)}
    />
  );
}

export function TemplateList({ query, onClearQuery }: SearchProps): ReactNode {
  const { t } = useTranslation();
  const templates = useTemplateSummaries();
  const [category, setCategory] = useState<(typeof CATEGORY_FILTERS)[number]>('all');

  const items = listTemplateItems(templates.data ?? [], useProgress().drafts).filter(
    ({ template }) =>
      (category === 'all' || template.category === category) &&
      matchesSearch(query, [template.title.en, template.title.local]),
  );
  const isFiltered = category !== 'all' || query !== '';
  const featuredItem =
    isFiltered || items.length === 1 ? undefined : items.find(({ status }) => status === 'draft');

  const filters = (
    <ChipTabs
      options={CATEGORY_FILTERS.map((value) => ({ value, label: t(`templates.filter.${value}`) }))}
      value={category}
      onChange={setCategory}
    />
  );
  const header = (
    <>
      {featuredItem && <FeaturedDraft item={featuredItem} />}
      <SectionHeader title={t('templates.templateCount', { count: items.length })} />
    </>
  );
  return (
    <LibraryList
      content={templates}
      items={items.filter((item) => item !== featuredItem)}
      filters={filters}
      filterKey={`${category}:${query}`}
      header={header}
      getKey={({ template }) => template.id}
      renderRow={(item) => <TemplateRow item={item} />}
      onClearFilters={() => {
        setCategory('all');
        onClearQuery();
      }}
    />
  );
}
