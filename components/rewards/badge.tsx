import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { Emblem } from '@/components/ui/emblem';
import { parseIconName } from '@/components/ui/icon';
import { Fill, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { COLORS } from '@/constants/theme';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';
import type { Badge } from '@/lib/api/types';

const FAMILY_COLORS: Record<Badge['family'], string> = {
  speaking: '#0B8A5C',
  missions: COLORS.blue,
  lessons: COLORS.teal,
  streak: COLORS.primary,
  review: COLORS.danger,
  library: COLORS.violet,
  levels: '#B07A00',
};

export function BadgeEmblem({
  badge,
  size,
  isLocked,
}: {
  badge: Badge;
  size: number;
  isLocked?: boolean;
}): ReactNode {
  const lockedColor = useTheme().isDark ? '#48484A' : '#AEAEB2';
  return (
    <Emblem
      icon={parseIconName(badge.icon)}
      color={isLocked ? lockedColor : FAMILY_COLORS[badge.family]}
      size={size}
    />
  );
}

export function BadgeCard({
  badge,
  overline,
  children,
}: {
  badge: Badge;
  overline: string;
  children?: ReactNode;
}): ReactNode {
  const { getTitle } = useLocale();
  return (
    <Card>
      <Row gap="md">
        <BadgeEmblem badge={badge} size={60} />
        <Fill>
          <Text variant="overline" tint="accent">
            {overline}
          </Text>
          <Text variant="label">{getTitle(badge.title)}</Text>
          <Text variant="detail" tint="neutral">
            {getTitle(badge.description)}
          </Text>
          {children}
        </Fill>
      </Row>
    </Card>
  );
}
