import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import { createThemedStyles } from '@/hooks/use-theme';
import type { TextRange } from '@/lib/api/types';
import { splitHighlights } from '@/lib/text/highlights';

import { Text, type TextProps } from './text';

interface HighlightedTextProps extends TextProps {
  text: string;
  highlights: readonly TextRange[];
}

export function HighlightedText({ text, highlights, ...props }: HighlightedTextProps): ReactNode {
  const styles = useStyles();
  return (
    <Text {...props}>
      {splitHighlights(text, highlights).map((segment, index) => (
        <NativeText key={index} style={segment.isHighlighted && styles.highlight}>
          {segment.text}
        </NativeText>
      ))}
    </Text>
  );
}

const useStyles = createThemedStyles(({ tints }) => ({
  highlight: { fontWeight: '600', color: tints.accent.text, backgroundColor: tints.accent.container },
}));
