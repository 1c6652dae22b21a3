import { Redirect } from 'expo-router';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { ContentFallback } from '@/components/library/content-fallback';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Fill, Row } from '@/components/ui/layout';
import { ScreenBody, ScreenFrame, ScreenHeader } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { GUTTER, SPACING } from '@/constants/theme';
import { useLearner } from '@/hooks/use-app-context';
import { goBack } from '@/hooks/use-back';
import { useNarration } from '@/hooks/use-narration';
import { useProgress } from '@/hooks/use-progress';
import { useRead, useReadDetail, useReadLevel } from '@/hooks/use-reads';
import type { Read, ReadVariant } from '@/lib/api/types';
import { playHaptic } from '@/services/haptics';
import { showToast } from '@/stores/toast-store';

import { LevelChips } from './level-chips';
import { NarrationBar, NarrationChips } from './narration-controls';
import { Paragraph, ReadTitle } from './read-text';
import { WordPopover } from './word-popover';
import { createWordSelection } from './word-selection';

const READER_SKELETON = [20, 72, 40, 128, 128, 128];

function TapHint(): ReactNode {
  const { t } = useTranslation();
  // Decided once, since removing the hint would move the text under an open popover.
  const [isShown] = useState(useProgress().notebook.length === 0);
  if (!isShown) return null;
  return (
    <Row>
      <Icon name="touch-app" size={18} tint="neutral" />
      <Fill>
        <Text variant="detail" tint="neutral">
          {t('reader.tapHint')}
        </Text>
      </Fill>
    </Row>
  );
}

function ReadBody({ read, variant }: { read: Read; variant: ReadVariant }): ReactNode {
  const { t } = useTranslation();
  const { recordEvents } = useLearner().progress;
  const { level, minutes, paragraphs } = variant;
  const readId = read.id;
  const narration = useNarration(paragraphs);
  const { activeIndex } = narration;
  const [selection] = useState(createWordSelection);
  const container = useRef<View>(null);
  const detail = useReadDetail(read, minutes);

  useEffect(() => void recordEvents({ type: 'readOpened', readId, level }), [recordEvents, readId, level]);
  // A refetch can replace the tokens and renumber the glossary.
  useEffect(() => selection.setState({ word: null }), [selection, read]);

  function finishRead(): void {
    playHaptic('success');
    void recordEvents({ type: 'readFinished', readId, level });
    showToast({ message: t('reader.finished') });
    goBack();
  }

  const footer = activeIndex !== null && (
    <NarrationBar narration={narration} activeIndex={activeIndex} paragraphCount={paragraphs.length} />
  );
  return (
    <ScreenBody isScrollable={false} footer={footer}>
      <ScrollView contentContainerStyle={styles.grow}>
        <View ref={container} collapsable={false} style={styles.grow}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={() => selection.setState({ word: null })}
            style={styles.content}
          >
            <Text variant="overline" tint="accent">
              {detail}
            </Text>
            <ReadTitle tokens={read.titleTokens} selection={selection} />
            <NarrationChips narration={narration} />
            <TapHint />
            {paragraphs.map((paragraph, index) => (
              <Paragraph
                key={index}
                paragraph={paragraph}
                index={index}
                isPlaying={index === activeIndex}
                selection={selection}
                onPlay={narration.playFrom}
              />
            ))}
            <Button label={t('reader.finish')} icon="check" onPress={finishRead} />
          </Pressable>
          <WordPopover read={read} selection={selection} container={container} />
        </View>
      </ScrollView>
    </ScreenBody>
  );
}

export function ReaderScreen({ readId }: { readId: string }): ReactNode {
  const { query, isOverLimit } = useRead(readId);
  const [level] = useReadLevel();
  if (isOverLimit) return <Redirect href="/paywall?reason=reads" />;

  const read = query.data;
  const variant = read?.variants.find((candidate) => candidate.level === level);
  return (
    <ScreenFrame header={<ScreenHeader>{read && <LevelChips />}</ScreenHeader>}>
      {read && variant ? (
        <ReadBody key={level} read={read} variant={variant} />
      ) : (
        <ContentFallback query={query} skeletonHeights={READER_SKELETON} />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xxl,
  },
});
