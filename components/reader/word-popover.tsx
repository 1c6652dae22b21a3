import { type ReactNode, type RefObject, useEffect, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { PlayButton } from '@/components/audio/audio-controls';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useLearner } from '@/hooks/use-app-context';
import { useHardwareBack } from '@/hooks/use-back';
import { useProgress } from '@/hooks/use-progress';
import { createThemedStyles } from '@/hooks/use-theme';
import type { GlossaryEntry, Read } from '@/lib/api/types';
import { getPopoverPosition, type PopoverPosition } from '@/lib/library/popover-position';
import { joinTokens } from '@/lib/library/reads';
import { playHaptic } from '@/services/haptics';

import type { SelectedWord, WordSelection } from './word-selection';

const ARROW_SIZE = 16;

function usePopoverPosition(
  { view }: SelectedWord,
  container: RefObject<View | null>,
): PopoverPosition | undefined {
  const { height: windowHeight } = useWindowDimensions();
  const [position, setPosition] = useState<PopoverPosition>();
  useLayoutEffect(() => {
    view?.measureInWindow((wordX, wordY, wordWidth, wordHeight) => {
      const wordRectangle = { x: wordX, y: wordY, width: wordWidth, height: wordHeight };
      container.current?.measureInWindow((x, y, width, height) =>
        setPosition(getPopoverPosition(wordRectangle, { x, y, width, height }, windowHeight)),
      );
    });
  }, [view, container, windowHeight]);
  return position;
}

interface SaveButtonProps {
  entry: GlossaryEntry;
  sentence: string;
  readId: string;
}

function SaveButton({
  entry: { id: glossaryId, lemma, meaning },
  sentence,
  readId,
}: SaveButtonProps): ReactNode {
  const { t } = useTranslation();
  const { recordEvents } = useLearner().progress;
  const isSaved = useProgress().notebook.some((entry) => entry.glossaryId === glossaryId);

  function toggleSaved(): void {
    playHaptic(isSaved ? 'selection' : 'success');
    void recordEvents(
      isSaved
        ? { type: 'wordDeleted', glossaryId }
        : { type: 'wordSaved', glossaryId, word: lemma, meaning, sentence, readId },
    );
  }

  return (
    <Button
      label={t(isSaved ? 'reader.saved' : 'common.save')}
      icon={isSaved ? 'bookmark-added' : 'bookmark-add'}
      variant={isSaved ? 'secondary' : 'primary'}
      onPress={toggleSaved}
      style={useStyles().saveButton}
    />
  );
}

interface PopoverCardProps {
  word: SelectedWord;
  entry: GlossaryEntry;
  readId: string;
  container: RefObject<View | null>;
  onClose: () => void;
}

function PopoverCard({ word, entry, readId, container, onClose }: PopoverCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const position = usePopoverPosition(word, container);
  const { lemma, meaning, partOfSpeech, audioUrl } = entry;
  useHardwareBack(onClose);
  useEffect(() => AccessibilityInfo.announceForAccessibility(meaning), [meaning]);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={lemma}
      onAccessibilityEscape={onClose}
      style={[styles.popover, position ? position.frame : styles.unmeasured]}
    >
      {position && (
        <View
          style={[
            styles.arrow,
            position.isAboveWord ? styles.arrowDown : styles.arrowUp,
            { left: position.arrowX },
          ]}
        />
      )}
      <Row style={styles.heading}>
        <Row isWrapping style={styles.lemma}>
          <Text variant="heading">{lemma}</Text>
          <Text variant="detail" tint="neutral">
            {t(`reader.partOfSpeech.${partOfSpeech}`)}
          </Text>
        </Row>
        <PlayButton key={entry.id} url={audioUrl} text={lemma} />
      </Row>
      <Text variant="large">{meaning}</Text>
      <SaveButton entry={entry} sentence={joinTokens(word.sentence)} readId={readId} />
    </View>
  );
}

interface WordPopoverProps {
  read: Read;
  selection: WordSelection;
  /** The scrolling view that holds both the text and the popover. */
  container: RefObject<View | null>;
}

/** The selected word's meaning, from the glossary that came with the read. */
export function WordPopover({ read, selection, container }: WordPopoverProps): ReactNode {
  const { word } = useStore(selection);
  const entry = word && read.glossary[word.token.entryIndex];
  if (!word || !entry) return null;
  return (
    <PopoverCard
      word={word}
      entry={entry}
      readId={read.id}
      container={container}
      onClose={() => selection.setState({ word: null })}
    />
  );
}

const useStyles = createThemedStyles((theme) => ({
  popover: {
    position: 'absolute',
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: theme.isDark ? theme.border : theme.surface,
    backgroundColor: theme.surface,
    boxShadow: '0 8px 32px rgba(0, 0, 0, 0.24)',
  },
  unmeasured: { top: 0, opacity: 0 },
  arrow: {
    position: 'absolute',
    width: ARROW_SIZE,
    height: ARROW_SIZE,
    marginLeft: -ARROW_SIZE / 2,
    borderTopWidth: 1,
    borderLeftWidth: 1,
    borderTopLeftRadius: 3,
    borderColor: theme.isDark ? theme.border : theme.surface,
    backgroundColor: theme.surface,
  },
  arrowUp: { top: -ARROW_SIZE / 2 - 1, transform: [{ rotate: '45deg' }] },
  arrowDown: { bottom: -ARROW_SIZE / 2 - 1, transform: [{ rotate: '225deg' }] },
  heading: { marginRight: -10 },
  lemma: { flex: 1, alignItems: 'baseline', rowGap: 0 },
  saveButton: { minHeight: 44, marginTop: SPACING.md },
}));
