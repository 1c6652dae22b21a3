import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Scene } from '@/components/ui/artwork';
import { Icon, IconTile, parseIconName } from '@/components/ui/icon';
import { Fill, Row } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { COLORS, DECORATIVE_TINTS, RADIUS, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useLocale } from '@/hooks/use-locale';
import { useProgress } from '@/hooks/use-progress';
import { createThemedStyles } from '@/hooks/use-theme';
import type { Mission } from '@/lib/api/types';
import { countDoneLessons, type UnlockState } from '@/lib/progress/unlocking';

interface MissionNodeProps {
  mission: Mission;
  state: UnlockState;
  isFirstInUnit: boolean;
  isLastInUnit: boolean;
}

function Timeline({ state, isFirstInUnit, isLastInUnit }: MissionNodeProps): ReactNode {
  const styles = useStyles();
  const icons = { done: 'check', available: 'play-arrow', locked: 'lock' } as const;
  return (
    <View style={styles.timeline}>
      <View style={[styles.line, state !== 'locked' && styles.done, isFirstInUnit && styles.hidden]} />
      <View
        style={[styles.marker, state === 'done' && styles.done, state === 'available' && styles.available]}
      >
        <Icon name={icons[state]} tint="neutral" color={state === 'locked' ? undefined : COLORS.onFill} />
      </View>
      <View style={[styles.line, state === 'done' && styles.done, isLastInUnit && styles.hidden]} />
    </View>
  );
}

export function MissionNode(props: MissionNodeProps): ReactNode {
  const { mission, state } = props;
  const { t } = useTranslation();
  const { getTitle } = useLocale();
  const styles = useStyles();
  const progress = useProgress();
  const score = progress.roleplays.find(({ roleplayId }) => roleplayId === mission.roleplayId)?.score;
  const isLargeText = useIsLargeText();
  const isCurrent = state === 'available';
  const subtitle = {
    done: typeof score === 'number' ? t('course.doneWithScore', { score }) : t('common.done'),
    available: getTitle(mission.goal),
    locked: t('course.missionContents', { count: mission.lessons.length }),
  }[state];

  return (
    <View style={styles.node}>
      <Timeline {...props} />
      <Touchable
        aria-label={`${getTitle(mission.title)}, ${t(`course.state.${state}`)}`}
        onPress={() => router.push(`/mission/${mission.id}`)}
        style={[styles.card, isCurrent && styles.currentCard]}
      >
        {isCurrent && <Scene height={150} unitId={mission.unitId} />}
        <View style={styles.body}>
          <Row gap="md">
            <Fill>
              <Text variant="label" tint={state === 'locked' ? 'neutral' : undefined}>
                {getTitle(mission.title)}
              </Text>
              <Text variant="detail" tint="neutral">
                {subtitle}
              </Text>
            </Fill>
            {!isLargeText && (
              <IconTile
                name={parseIconName(mission.icon)}
                tint={DECORATIVE_TINTS[mission.order % DECORATIVE_TINTS.length] ?? 'blue'}
                size={36}
              />
            )}
          </Row>
          {isCurrent && (
            <ProgressBar
              fraction={countDoneLessons(progress, mission) / (mission.lessons.length + 1)}
              label={t('common.progress')}
            />
          )}
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  node: { flexDirection: 'row', gap: SPACING.md },
  timeline: { alignItems: 'center' },
  line: { flex: 1, width: 4, backgroundColor: theme.surfaceVariant },
  hidden: { opacity: 0 },
  marker: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: theme.surfaceVariant,
  },
  done: { backgroundColor: COLORS.success },
  available: { backgroundColor: COLORS.primary, boxShadow: `0 0 0 5px ${theme.tints.accent.container}` },
  card: {
    flex: 1,
    marginVertical: 5,
    borderRadius: RADIUS.list,
    backgroundColor: theme.surface,
    overflow: 'hidden',
  },
  currentCard: { borderRadius: RADIUS.card, borderWidth: 2, borderColor: COLORS.primary },
  body: { gap: SPACING.sm, paddingHorizontal: 14, paddingVertical: SPACING.md },
}));
