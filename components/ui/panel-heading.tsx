import type { ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/use-announcement';

import { Fill, Row } from './layout';
import { Text } from './text';

interface PanelHeadingProps {
  leading: ReactNode;
  title: string;
  subtitle?: string;
}

export function PanelHeading({ leading, title, subtitle }: PanelHeadingProps): ReactNode {
  useAnnouncement(title);
  return (
    <Row gap="md" aria-live="polite">
      {leading}
      <Fill>
        <Text variant="heading">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="detail" tint="neutral">
            {subtitle}
          </Text>
        )}
      </Fill>
    </Row>
  );
}
