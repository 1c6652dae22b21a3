import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { TileAnswer } from '@/components/tiles/tile-board';
import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import {
  COLORS,
  MAX_COMPACT_FONT_SCALE,
  RADIUS,
  SPACING,
  type TintName,
  TYPOGRAPHY,
} from '@/constants/theme';
import type { SentenceInput } from '@/hooks/use-sentence-input';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import type { TileBoard } from '@/hooks/use-tile-board';
import { MAX_SENTENCE_LENGTH } from '@/lib/library/template-draft';
import { countCharacters } from '@/lib/library/template-fields';
import { trimPunctuation } from '@/lib/text/normalize';

/** After a failed check, no tile keeps the accent, which is too close to red. */
function getTileTint(position: number, wrongIndex: number | null): TintName {
  if (wrongIndex === null) return 'accent';
  if (position === wrongIndex) return 'red';
  return position < wrongIndex ? 'green' : 'neutral';
}

/** The area in the document that receives the tiles or the typed text. */
export function AnswerBox({ input, board }: { input: SentenceInput; board: TileBoard }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { secondaryText } = useTheme();
  const hasError = input.isTooLong || (input.wrongIndex !== null && input.wrongIndex < input.parts.length);

  if (input.isTyping) {
    return (
      <TextInput
        aria-label={t('common.yourAnswer')}
        placeholder={t('templates.typePlaceholder')}
        placeholderTextColor={secondaryText}
        autoFocus
        multiline
        autoCorrect={false}
        spellCheck={false}
        submitBehavior="submit"
        returnKeyType="done"
        maxFontSizeMultiplier={2}
        value={input.text}
        onChangeText={input.setText}
        onSubmitEditing={input.checkInput}
        style={[styles.box, styles.textInput, hasError && styles.invalid]}
      />
    );
  }
  return (
    <View>
      {input.selection.length === 0 && (
        <Text tint="neutral" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.placeholder}>
          {t('templates.tilesPlaceholder')}
        </Text>
      )}
      <TileAnswer
        board={board}
        getTint={(position) => getTileTint(position, input.wrongIndex)}
        style={[styles.box, styles.tiles, hasError && styles.invalid]}
      />
    </View>
  );
}

/** The names and dates that the sentence needs. Its cue cannot state them, so a learner who types gets them here. */
export function FieldChips({
  input,
  fieldValues,
}: {
  input: SentenceInput;
  fieldValues: string[];
}): ReactNode {
  return (
    <Row isWrapping>
      {fieldValues.map((value) => (
        <Chip
          key={value}
          icon="add"
          label={value}
          onPress={() => input.setText(`${input.text.trimEnd()} ${value}`.trimStart())}
        />
      ))}
    </Row>
  );
}

export function InputFeedback({
  input: { text, parts, wrongIndex, isTooLong },
}: {
  input: SentenceInput;
}): ReactNode {
  const { t } = useTranslation();
  if (isTooLong) {
    const message = t('templates.tooLong', { length: countCharacters(text), max: MAX_SENTENCE_LENGTH });
    return <Notice icon="error-outline" tint="red" message={message} />;
  }
  if (wrongIndex === null) return null;
  const wrongPart = parts[wrongIndex];
  if (wrongPart === undefined)
    return <Notice icon="more-horiz" tint="yellow" message={t('templates.incomplete')} />;
  const message = t('templates.wrongWord', { position: wrongIndex + 1, word: trimPunctuation(wrongPart) });
  return <Notice icon="error-outline" tint="red" message={message} />;
}

const useStyles = createThemedStyles((theme) => ({
  box: { borderRadius: RADIUS.button, borderWidth: 2, borderColor: COLORS.primary },
  invalid: { borderColor: theme.tints.red.text },
  tiles: { minHeight: 96, padding: SPACING.sm, paddingBottom: 10, columnGap: 6, rowGap: SPACING.sm },
  placeholder: { position: 'absolute', top: 14, left: 14, right: 14 },
  textInput: {
    ...TYPOGRAPHY.large,
    minHeight: 56,
    maxHeight: 160,
    padding: SPACING.md,
    color: theme.text,
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
