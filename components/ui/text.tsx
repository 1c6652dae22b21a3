import { Children, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { MAX_HEADING_FONT_SCALE, type TintName, TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  /** "neutral" is the secondary text color. */
  tint?: TintName;
  isCentered?: boolean;
}

// Native text clips the stacked marks of Thai and Vietnamese at an ordinary line height.
const STACKED_MARKS = /[\u0E00-\u0E7F\u1EA0-\u1EF9]/;
const HEADER_VARIANTS = ['display', 'title', 'heading'];

function getLineHeightRatio(fontSize: number, children: ReactNode): number {
  const hasStackedMarks = Children.toArray(children).some(
    (child) => typeof child === 'string' && STACKED_MARKS.test(child),
  );
  if (hasStackedMarks) return fontSize > 20 ? 1.45 : 1.6;
  return fontSize > 20 ? 1.22 : 1.38;
}

export function Text({ variant = 'body', tint, isCentered, style, ...props }: TextProps): ReactNode {
  const theme = useTheme();
  const typography = TYPOGRAPHY[variant];
  const isHeader = HEADER_VARIANTS.includes(variant);
  return (
    <NativeText
      role={isHeader ? 'heading' : undefined}
      maxFontSizeMultiplier={isHeader || variant === 'sentence' ? MAX_HEADING_FONT_SCALE : 2}
      style={[
        typography,
        {
          color: tint ? theme.tints[tint].text : theme.text,
          lineHeight: Math.round(
            typography.fontSize * getLineHeightRatio(typography.fontSize, props.children),
          ),
        },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
