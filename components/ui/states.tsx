import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { RADIUS, SPACING, type TintName } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useIsOnline } from '@/hooks/use-is-online';
import { useTheme } from '@/hooks/use-theme';

import { Button } from './button';
import { Icon, type IconName, IconTile } from './icon';
import { Fill, Row } from './layout';
import { Text } from './text';

const LIST_SKELETON = [68, 68, 68, 68, 68, 68];

/** Pulsing blocks of the given heights, which stand for the content that is loading. */
export function Skeleton({ heights = LIST_SKELETON }: { heights?: readonly number[] }): ReactNode {
  const { t } = useTranslation();
  const backgroundColor = useTheme().border;
  const opacity = useSharedValue(0.7);
  useEffect(() => opacity.set(withRepeat(withTiming(0.4, { duration: 800 }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, pulseStyle]}
    >
      {heights.map((height, index) => (
        <View key={index} style={{ height, borderRadius: RADIUS.list, backgroundColor }} />
      ))}
    </Animated.View>
  );
}

interface EmptyStateProps {
  icon: IconName;
  tint?: TintName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, tint = 'accent', title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.empty}>
      <IconTile name={icon} tint={tint} size={88} isRound />
      <Text variant="heading" isCentered style={styles.emptyTitle}>
        {title}
      </Text>
      <Text tint="neutral" isCentered>
        {message}
      </Text>
      {action && <Button label={action.label} onPress={action.onPress} style={styles.emptyAction} />}
    </View>
  );
}

/** Says that something could not be loaded, and whether the cause is that the phone is offline. */
export function LoadError({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const cause = useIsOnline() ? 'error' : 'offline';
  return (
    <EmptyState
      icon={cause === 'error' ? 'error-outline' : 'cloud-off'}
      tint={cause === 'error' ? 'red' : 'blue'}
      title={t(`common.${cause}Title`)}
      message={t(`common.${cause}Message`)}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
}

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'isError' | 'isFetching' | 'refetch'>;
  skeletonHeights?: readonly number[];
}

/** What a screen shows while `query` has no data: a skeleton, or the error or offline state. */
export function QueryFallback({ query, skeletonHeights }: QueryFallbackProps): ReactNode {
  if (query.isError && !query.isFetching) return <LoadError onRetry={() => void query.refetch()} />;
  return <Skeleton heights={skeletonHeights} />;
}

export function Notice({
  icon,
  tint,
  message,
}: {
  icon: IconName;
  tint: TintName;
  message: string;
}): ReactNode {
  const backgroundColor = useTheme().tints[tint].container;
  useAnnouncement(message);
  return (
    <Row accessible role="alert" aria-live="polite" style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon} tint={tint} size={20} />
      <Fill>
        <Text variant="detail" tint={tint}>
          {message}
        </Text>
      </Fill>
    </Row>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.md },
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xxl,
  },
  emptyTitle: { marginTop: SPACING.sm },
  emptyAction: { marginTop: SPACING.md, minWidth: 200 },
  notice: { padding: SPACING.md, borderRadius: RADIUS.tile },
});
