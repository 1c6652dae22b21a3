import type { ReactNode } from 'react';

import { Text } from '@/components/ui/text';
import { MAX_HEADING_FONT_SCALE } from '@/constants/theme';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';

export function StepTitle({ title }: { title: string }): ReactNode {
  return (
    <Text
      role="heading"
      variant={useIsShortScreen() ? 'label' : 'heading'}
      maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
    >
      {title}
    </Text>
  );
}
