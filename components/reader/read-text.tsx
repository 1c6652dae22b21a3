import { memo, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Text, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { COLORS, MAX_HEADING_FONT_SCALE, RADIUS, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import type { ReadParagraph, Token } from '@/lib/api/types';
import { joinTokens } from '@/lib/library/reads';

import type { WordSelection } from './word-selection';

const SERIF_FONT = Platform.select({ ios: 'Georgia', default: 'serif' });
/** Half a space. Padding stands for the spaces, so that a tap between two words still hits one. */
const WORD_PADDING = 2.5;
const TITLE_WORD_PADDING = 3.5;
const LINE_HEIGHT = 32;

interface WordProps {
  token: Token;
  sentence: readonly Token[];
  selection: WordSelection;
  variant: 'titleWord' | 'bodyWord';
}

/** A view of its own, since nested text cannot be measured for the popover. */
function Word({ token, sentence, selection, variant }: WordProps): ReactNode {
  const styles = useStyles();
  const view = useRef<Text>(null);
  const isSelected = useStore(selection, ({ word }) => word?.token === token);
  return (
    <Text
      ref={view}
      role="button"
      suppressHighlighting
      maxFontSizeMultiplier={variant === 'titleWord' ? MAX_HEADING_FONT_SCALE : 2}
      onPress={() =>
        selection.setState({ word: isSelected ? null : { token, sentence, view: view.current } })
      }
      style={[styles.word, styles[variant], isSelected && styles.selectedWord]}
    >
      {joinTokens([token])}
    </Text>
  );
}

interface ReadTitleProps {
  tokens: readonly Token[];
  selection: WordSelection;
}

export const ReadTitle = memo(function ReadTitle({ tokens, selection }: ReadTitleProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="heading" aria-label={joinTokens(tokens)} style={[styles.words, styles.title]}>
      {tokens.map((token, index) => (
        <Word key={index} token={token} sentence={tokens} selection={selection} variant="titleWord" />
      ))}
    </View>
  );
});

interface ParagraphProps {
  paragraph: ReadParagraph;
  index: number;
  isPlaying: boolean;
  selection: WordSelection;
  onPlay: (index: number) => void;
}

export const Paragraph = memo(function Paragraph(props: ParagraphProps): ReactNode {
  const { paragraph, index, isPlaying, selection, onPlay } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  // The words' padding does not scale with the font, so a gap supplies the rest of each space.
  const columnGap = 2 * WORD_PADDING * Math.max(0, Math.min(2, useWindowDimensions().fontScale) - 1);
  return (
    <View style={[styles.words, styles.paragraph, { columnGap }]}>
      {isPlaying && <View style={styles.playingMarker} />}
      {paragraph.sentences.map((sentence) =>
        sentence.map((token, tokenIndex) => (
          <Word key={tokenIndex} token={token} sentence={sentence} selection={selection} variant="bodyWord" />
        )),
      )}
      <Touchable
        aria-label={t('reader.listenToParagraph', { position: index + 1 })}
        hitSlop={{ bottom: SPACING.md }}
        onPress={() => onPlay(index)}
        style={styles.playButton}
      >
        <Icon
          name={isPlaying ? 'graphic-eq' : 'volume-up'}
          size={20}
          tint={isPlaying ? 'accent' : 'neutral'}
        />
      </Touchable>
    </View>
  );
});

const useStyles = createThemedStyles((theme) => ({
  words: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  title: { marginHorizontal: -TITLE_WORD_PADDING },
  paragraph: { marginHorizontal: -WORD_PADDING, marginBottom: SPACING.sm },
  word: { maxWidth: '100%', borderRadius: RADIUS.word, color: theme.text },
  titleWord: { ...TYPOGRAPHY.title, lineHeight: 36, paddingHorizontal: TITLE_WORD_PADDING },
  bodyWord: {
    fontFamily: SERIF_FONT,
    fontSize: 19,
    lineHeight: LINE_HEIGHT,
    paddingHorizontal: WORD_PADDING,
  },
  selectedWord: { color: theme.tints.accent.text, backgroundColor: theme.tints.accent.container },
  playingMarker: {
    position: 'absolute',
    top: SPACING.xs,
    bottom: SPACING.xs,
    left: -SPACING.sm,
    width: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.primary,
  },
  playButton: { width: 44, height: LINE_HEIGHT, justifyContent: 'center', paddingLeft: SPACING.sm },
}));
