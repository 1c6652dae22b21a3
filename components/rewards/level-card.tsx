import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress';
import { Text } from '@/components/ui/text';
import { useProgress } from '@/hooks/use-progress';

export function LevelCard({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation();
  const { gamification, rules } = useProgress();
  const levelXp = gamification.xp % rules.xpPerLevel;
  const label = t('rewards.level', { level: gamification.level });
  return (
    <Card style={style}>
      <Row isWrapping gap="xs" style={styles.heading}>
        <Text variant="chip">{label}</Text>
        <Text variant="detail" tint="neutral">{`${levelXp}/${rules.xpPerLevel}`}</Text>
      </Row>
      <ProgressBar fraction={levelXp / rules.xpPerLevel} label={label} />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between' },
});
