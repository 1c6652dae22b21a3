import { Stack } from 'expo-router';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, type DimensionValue, useWindowDimensions, View } from 'react-native';

import { TileBank } from '@/components/tiles/tile-board';
import { Button, IconButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Fill, Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { ConfirmSheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/theme';
import { goBack, useHardwareBack } from '@/hooks/use-back';
import { useSentenceInput } from '@/hooks/use-sentence-input';
import type { DraftControls } from '@/hooks/use-template-draft';
import { createThemedStyles } from '@/hooks/use-theme';
import { useTileBoard } from '@/hooks/use-tile-board';
import type { Template, TemplateSentence } from '@/lib/api/types';
import { addExampleValues, fillFields, splitSegments } from '@/lib/library/template-fields';

import { AnchoredScrollView } from './anchored-scroll-view';
import { DocumentCard } from './document-card';
import { AnswerBox, FieldChips, InputFeedback } from './sentence-input';
import { TemplateHeader } from './template-header';

const MISSES_BEFORE_SOLUTION = 2;
const REMAINING_LINE_WIDTHS: DimensionValue[] = ['90%', '64%', '36%'];
/** In a shorter window, the tiles need the room that the remaining lines would take. */
const MIN_HEIGHT_FOR_REMAINING_LINES = 760;

/** Stands for the sentences that follow the current one. */
function RemainingLines({ count }: { count: number }): ReactNode {
  const styles = useStyles();
  if (useWindowDimensions().height < MIN_HEIGHT_FOR_REMAINING_LINES || count === 0) return null;
  return (
    <View style={styles.lines}>
      {REMAINING_LINE_WIDTHS.slice(-count).map((width, index) => (
        <View key={index} style={[styles.line, { width }]} />
      ))}
    </View>
  );
}

interface SentenceBuilderProps {
  template: Template;
  /** The first sentence that the draft lacks. */
  sentence: TemplateSentence;
  draft: DraftControls;
  onEditFields: () => void;
}

export function SentenceBuilder({
  template,
  sentence,
  draft,
  onEditFields,
}: SentenceBuilderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { builtSentences } = draft;
  const sentenceIndex = builtSentences.length;
  const values = addExampleValues(template, draft.personalValues);
  const input = useSentenceInput({ sentence, sentenceIndex, values, onAccept: acceptSentence });
  const board = useTileBoard({
    labels: input.tileLabels,
    selection: input.selection,
    isDisabled: false,
    onChange: input.setSelection,
  });
  const [isConfirmingExit, setIsConfirmingExit] = useState(false);
  const answerView = useRef<View>(null);
  const hasTypedText = input.text.trim() !== '';
  const fieldValues = splitSegments(sentence.target, values).flatMap(({ text, fieldId }) =>
    fieldId ? [text] : [],
  );
  useHardwareBack(requestExit);

  function acceptSentence(wording: string): void {
    AccessibilityInfo.announceForAccessibility(t('templates.sentenceAdded'));
    draft.appendSentence(wording);
  }

  function requestExit(): void {
    if (hasTypedText) setIsConfirmingExit(true);
    else goBack();
  }

  const footer = (
    <>
      <InputFeedback input={input} />
      <Row>
        <Button
          variant="secondary"
          icon={input.isTyping ? 'apps' : 'keyboard'}
          label={t(input.isTyping ? 'templates.useTiles' : 'templates.useKeyboard')}
          onPress={input.toggleTyping}
          style={styles.modeButton}
        />
        <Fill>
          <Button
            label={t('common.check')}
            isDisabled={input.parts.length === 0 || input.isTooLong}
            onPress={input.checkInput}
          />
        </Fill>
      </Row>
    </>
  );
  return (
    <Screen
      isScrollable={false}
      header={<TemplateHeader template={template} draft={draft} onBack={requestExit} />}
      footer={footer}
    >
      <Stack.Screen options={{ gestureEnabled: !hasTypedText }} />
      <AnchoredScrollView anchor={answerView}>
        <DocumentCard
          template={template}
          builtSentences={builtSentences}
          values={values}
          action={
            <IconButton
              icon="edit-note"
              tint="accent"
              label={t('templates.editDetails')}
              onPress={onEditFields}
            />
          }
        >
          <View ref={answerView} collapsable={false}>
            <AnswerBox input={input} board={board} />
          </View>
          {!input.isTyping && <RemainingLines count={template.sentences.length - sentenceIndex - 1} />}
        </DocumentCard>
        <Row>
          <Icon name="lightbulb" tint="yellow" />
          <Fill>
            <Text>{sentence.cue}</Text>
            {input.missCount >= MISSES_BEFORE_SOLUTION && (
              <Text variant="chip" tint="blue">
                {t('templates.solution', { sentence: fillFields(sentence.target, values) })}
              </Text>
            )}
          </Fill>
        </Row>
        {input.isTyping ? (
          <FieldChips input={input} fieldValues={[...new Set(fieldValues)]} />
        ) : (
          <TileBank key={sentenceIndex} board={board} />
        )}
      </AnchoredScrollView>
      {isConfirmingExit && (
        <ConfirmSheet
          title={t('templates.exitTitle')}
          message={t('templates.exitMessage')}
          confirmLabel={t('templates.exit')}
          cancelLabel={t('templates.keepWriting')}
          onConfirm={() => {
            setIsConfirmingExit(false);
            goBack();
          }}
          onClose={() => setIsConfirmingExit(false)}
        />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles((theme) => ({
  lines: { gap: SPACING.sm },
  line: { height: 10, borderRadius: RADIUS.pill, backgroundColor: theme.inset },
  modeButton: { maxWidth: '50%' },
}));
