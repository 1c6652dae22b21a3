import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipTabs } from '@/components/ui/chip';
import { Icon, IconTile, parseIconName } from '@/components/ui/icon';
import { ListRow, SectionHeader } from '@/components/ui/list';
import { OptionSheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { COLORS, DECORATIVE_TINTS } from '@/constants/theme';
import { useProgress } from '@/hooks/use-progress';
import { useReadAllowance, useReadDetail, useReadLevel, useReadSummaries } from '@/hooks/use-reads';
import type { ReadTopic } from '@/lib/api/types';
import { canOpenRead } from '@/lib/library/read-limit';
import {
  filterReadItems,
  findFeaturedRead,
  listReadItems,
  READ_LEVELS,
  READ_TOPICS,
  type ReadListItem,
} from '@/lib/library/reads';

import { FeaturedCard } from './featured-card';
import { LibraryList, type SearchProps } from './library-list';

function FeaturedRead({ item }: { item: ReadListItem }): ReactNode {
  const { t } = useTranslation();
  return (
    <FeaturedCard
      overline={t(item.status === 'started' ? 'library.continueReading' : 'library.readNext')}
      title={item.read.title}
      detail={useReadDetail(item.read, item.minutes)}
      icon={parseIconName(item.read.icon)}
      color={COLORS.teal}
      onPress={() => router.push(`/read/${item.read.id}`)}
    />
  );
}

function ReadRow({ item, isLocked }: { item: ReadListItem; isLocked: boolean }): ReactNode {
  const { t } = useTranslation();
  const { read, status } = item;
  const tint = DECORATIVE_TINTS[READ_TOPICS.indexOf(read.topic) % DECORATIVE_TINTS.length] ?? 'blue';
  const details = [
    useReadDetail(item.read, item.minutes),
    status !== 'unread' && t(`library.readStatus.${status}`),
    isLocked && t('library.proOnly'),
  ];
  const finishedIcon = status === 'finished' ? <Icon name="check-circle" tint="green" /> : undefined;
  return (
    <ListRow
      leading={<IconTile name={parseIconName(read.icon)} tint={tint} />}
      title={read.title}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={isLocked ? <Icon name="lock-outline" tint="neutral" size={20} /> : finishedIcon}
      onPress={() => router.push(`/read/${read.id}`)}
    />
  );
}

export function ReadList({ query, onClearQuery }: SearchProps): ReactNode {
  const { t } = useTranslation();
  const reads = useReadSummaries();
  const allowance = useReadAllowance();
  const [level, setLevel] = useReadLevel();
  const [topic, setTopic] = useState<ReadTopic | null>(null);
  const [isTopicSheetOpen, setIsTopicSheetOpen] = useState(false);
  const getTopicName = (value: ReadTopic | null): string =>
    t(value ? `library.topic.${value}` : 'library.allTopics');

  const allItems = listReadItems(reads.data ?? [], useProgress().reads, level);
  const items = filterReadItems(allItems, { topic, query }, getTopicName);
  const isFiltered = topic !== null || query !== '';
  const featuredItem =
    isFiltered || items.length === 1
      ? undefined
      : findFeaturedRead(items.filter(({ read }) => canOpenRead(allowance, read.id)));

  const filters = (
    <ChipTabs
      options={READ_LEVELS.map((value) => ({ value, label: value }))}
      value={level}
      onChange={setLevel}
    >
      <Chip
        label={getTopicName(topic)}
        trailingIcon="expand-more"
        isSelected={topic !== null}
        onPress={() => setIsTopicSheetOpen(true)}
      />
    </ChipTabs>
  );
  const header = (
    <>
      {featuredItem && <FeaturedRead item={featuredItem} />}
      <SectionHeader
        title={isFiltered ? t('library.readCount', { count: items.length }) : t('library.forYou')}
      >
        {allowance && (
          <Text variant="detail" tint={allowance.remainingCount > 0 ? 'neutral' : 'accent'}>
            {t('library.freeReadsLeft', { count: allowance.remainingCount })}
          </Text>
        )}
      </SectionHeader>
    </>
  );
  return (
    <>
      <LibraryList
        content={reads}
        items={items.filter((item) => item !== featuredItem)}
        filters={filters}
        filterKey={`${topic}:${query}`}
        header={header}
        getKey={({ read }) => read.id}
        renderRow={(item) => <ReadRow item={item} isLocked={!canOpenRead(allowance, item.read.id)} />}
        onClearFilters={() => {
          setTopic(null);
          onClearQuery();
        }}
      />
      {isTopicSheetOpen && (
        <OptionSheet
          title={t('library.topicTitle')}
          options={[null, ...READ_TOPICS].map((value) => ({ value, label: getTopicName(value) }))}
          value={topic}
          onChange={setTopic}
          onClose={() => setIsTopicSheetOpen(false)}
        />
      )}
    </>
  );
}
