import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BadgeCard, BadgeEmblem } from '@/components/rewards/badge';
import { Icon } from '@/components/ui/icon';
import { Fill, Row } from '@/components/ui/layout';
import { ListCell, SectionHeader } from '@/components/ui/list';
import { ProgressBar } from '@/components/ui/progress';
import { LIST_CONTENT_STYLE, Screen, ScreenHeader } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { QueryFallback } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING, TOUCH_TARGET } from '@/constants/theme';
import { useBadges } from '@/hooks/use-content';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useLocale } from '@/hooks/use-locale';
import { useProgress } from '@/hooks/use-progress';
import {
  type BadgeFamily,
  type BadgeProgress,
  getBadgeProgress,
  groupBadgeRows,
  listUpcomingBadges,
} from '@/lib/progress/rewards';

const GRID_SKELETON = [96, 250, 250];

function BadgeMeter({ progress: { value, threshold } }: { progress: BadgeProgress }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  return (
    <Row style={styles.meter}>
      <Fill>
        <ProgressBar fraction={value / threshold} label={t('common.progress')} />
      </Fill>
      <Text variant="detail" tint="neutral">{`${formatNumber(value)}/${formatNumber(threshold)}`}</Text>
    </Row>
  );
}

function BadgeCell({ progress, onPress }: { progress: BadgeProgress; onPress: () => void }): ReactNode {
  const { getTitle, formatDate, formatNumber } = useLocale();
  const { badge, earnedAt, value, threshold } = progress;
  return (
    <Touchable onPress={onPress} style={styles.cell}>
      <BadgeEmblem badge={badge} size={60} isLocked={!earnedAt} />
      <Text variant="caption" isCentered style={styles.cellTitle}>
        {getTitle(badge.title)}
      </Text>
      <Text variant="caption" tint="neutral">
        {earnedAt ? formatDate(earnedAt) : `${formatNumber(value)}/${formatNumber(threshold)}`}
      </Text>
    </Touchable>
  );
}

function BadgeSheet({ progress, onClose }: { progress: BadgeProgress; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { getTitle, formatDate } = useLocale();
  const { badge, earnedAt } = progress;
  return (
    <Sheet onClose={onClose}>
      <View style={styles.detail}>
        <BadgeEmblem badge={badge} size={112} isLocked={!earnedAt} />
        <Text variant="heading" isCentered>
          {getTitle(badge.title)}
        </Text>
        <Text tint="neutral" isCentered>
          {getTitle(badge.description)}
        </Text>
      </View>
      {earnedAt ? (
        <Text variant="chip" tint="green" isCentered>
          {t('achievements.earnedOn', { date: formatDate(earnedAt, { dateStyle: 'long' }) })}
        </Text>
      ) : (
        <BadgeMeter progress={progress} />
      )}
    </Sheet>
  );
}

function EarnedCount({ badges }: { badges: BadgeProgress[] }): ReactNode {
  const { t } = useTranslation();
  const earnedCount = badges.filter(({ earnedAt }) => earnedAt).length;
  return (
    <Text variant="detail" tint="neutral">
      {t('common.position', { position: earnedCount, total: badges.length })}
    </Text>
  );
}

interface FamilyHeaderProps {
  family: BadgeFamily;
  badges: BadgeProgress[];
  isExpanded: boolean;
  onPress: () => void;
}

function FamilyHeader({ family, badges, isExpanded, onPress }: FamilyHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable aria-expanded={isExpanded} onPress={onPress} style={styles.heading}>
      <SectionHeader title={t(`achievements.family.${family}`)}>
        <Row gap="xs">
          <EarnedCount badges={badges} />
          <Icon name={isExpanded ? 'expand-less' : 'expand-more'} tint="accent" />
        </Row>
      </SectionHeader>
    </Touchable>
  );
}

function BadgeGrid({ badges }: { badges: BadgeProgress[] }): ReactNode {
  const { t } = useTranslation();
  const [openBadge, setOpenBadge] = useState<BadgeProgress>();
  const columnCount = useIsLargeText() ? 2 : 3;
  const [expandedFamilies, setExpandedFamilies] = useState<BadgeFamily[]>([]);
  const [nextBadge] = listUpcomingBadges(badges);

  function toggleFamily(family: BadgeFamily): void {
    const others = expandedFamilies.filter((other) => other !== family);
    setExpandedFamilies(expandedFamilies.includes(family) ? others : [...others, family]);
  }

  return (
    <>
      <FlashList
        data={groupBadgeRows(badges, columnCount, expandedFamilies)}
        keyExtractor={({ family, index }) => `${family}-${index}`}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={LIST_CONTENT_STYLE}
        ListHeaderComponent={
          nextBadge && (
            <BadgeCard badge={nextBadge.badge} overline={t('achievements.nextUp')}>
              <BadgeMeter progress={nextBadge} />
            </BadgeCard>
          )
        }
        renderItem={({ item: row }) => (
          <>
            {row.index === 0 && (
              <FamilyHeader
                family={row.family}
                badges={badges.filter(({ badge }) => badge.family === row.family)}
                isExpanded={expandedFamilies.includes(row.family)}
                onPress={() => toggleFamily(row.family)}
              />
            )}
            <ListCell index={row.index} count={row.rowCount}>
              <View style={styles.row}>
                {row.badges.map((progress) => (
                  <View key={progress.badge.id} style={{ width: `${100 / columnCount}%` }}>
                    <BadgeCell progress={progress} onPress={() => setOpenBadge(progress)} />
                  </View>
                ))}
              </View>
            </ListCell>
          </>
        )}
      />
      {openBadge && <BadgeSheet progress={openBadge} onClose={() => setOpenBadge(undefined)} />}
    </>
  );
}

export function AchievementsScreen(): ReactNode {
  const { t } = useTranslation();
  const progress = useProgress();
  const query = useBadges();
  const badges = query.data?.map((badge) => getBadgeProgress(progress, badge));
  const header = (
    <ScreenHeader title={t('achievements.title')}>{badges && <EarnedCount badges={badges} />}</ScreenHeader>
  );
  return (
    <Screen header={header} isScrollable={!badges}>
      {badges ? (
        <BadgeGrid badges={badges} />
      ) : (
        <QueryFallback query={query} skeletonHeights={GRID_SKELETON} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: TOUCH_TARGET, paddingVertical: SPACING.sm },
  row: { flexDirection: 'row', paddingHorizontal: SPACING.xs },
  cell: {
    alignItems: 'center',
    paddingVertical: 14,
    paddingHorizontal: SPACING.xs,
  },
  cellTitle: { marginTop: 6, fontSize: 13, fontWeight: '600' },
  meter: { marginTop: SPACING.xs },
  detail: { alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.sm },
});
