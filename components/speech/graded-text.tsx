import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text, type TextProps } from '@/components/ui/text';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { WordColor } from '@/lib/speech/grading';

const UNDERLINE_WIDTH = 400;
const UNDERLINE_HEIGHT = 5;
const UNDERLINES = {
  yellow: { d: `M1 2.5h${UNDERLINE_WIDTH}`, strokeWidth: 2, strokeDasharray: '0.1 4' },
  red: { d: `M0 2.5q2 -3.5 4 0${'t4 0'.repeat(UNDERLINE_WIDTH / 4)}`, strokeWidth: 1.4 },
};

interface GradedTextProps extends Pick<TextProps, 'variant' | 'maxFontSizeMultiplier'> {
  text: string;
  color: WordColor;
  isSelected?: boolean;
}

/** A word or a phoneme in its color. The underline repeats the grade for color-blind learners. */
export function GradedText({ text, color, isSelected, ...textProps }: GradedTextProps): ReactNode {
  const tint = useTheme().tints[color];
  return (
    <View
      style={[
        styles.chip,
        { backgroundColor: tint.container, borderColor: isSelected ? tint.text : tint.container },
      ]}
    >
      <Text tint={color} {...textProps}>
        {text}
      </Text>
      {color !== 'green' && (
        <View style={styles.underline}>
          <Svg width="100%" height={UNDERLINE_HEIGHT}>
            <Path {...UNDERLINES[color]} stroke={tint.text} strokeLinecap="round" fill="none" />
          </Svg>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: RADIUS.word,
    borderWidth: 1.5,
  },
  underline: { position: 'absolute', left: 5, right: 5, bottom: 0, height: UNDERLINE_HEIGHT },
});
