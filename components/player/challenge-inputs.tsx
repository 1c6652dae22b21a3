import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TileAnswer, TileBank } from '@/components/tiles/tile-board';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING, type TintName } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import { useTileBoard } from '@/hooks/use-tile-board';
import type { Challenge } from '@/lib/api/types';
import { getMinimumWordCount } from '@/lib/lesson/challenges';
import type { AnswerCheck } from '@/lib/text/check-answer';
import { playHaptic } from '@/services/haptics';

const BLANK = '______';
const SELECTION_ICONS = { accent: 'radio-button-checked', green: 'check-circle', red: 'cancel' } as const;

interface ChallengeInputProps {
  challenge: Challenge;
  /** Indexes into the challenge's options. */
  selection: number[];
  check: AnswerCheck | undefined;
  onChange: (selection: number[]) => void;
}

function getSelectionTint(check: AnswerCheck | undefined): keyof typeof SELECTION_ICONS {
  if (!check) return 'accent';
  return check.isCorrect ? 'green' : 'red';
}

export function GapSentence({ challenge, selection, check }: ChallengeInputProps): ReactNode {
  const styles = useStyles();
  const option = challenge.options.find((_, index) => selection.includes(index));
  return (
    <Card style={styles.gapCard}>
      <Text variant="sentence">
        {challenge.textBefore}
        <Text variant="sentence" tint={option === undefined ? 'neutral' : getSelectionTint(check)}>
          {option ?? BLANK}
        </Text>
        {challenge.textAfter}
      </Text>
    </Card>
  );
}

export function OptionList({ challenge, selection, check, onChange }: ChallengeInputProps): ReactNode {
  const styles = useStyles();
  const tintName = getSelectionTint(check);
  const tint = useTheme().tints[tintName];
  return (
    <View role="radiogroup" style={styles.options}>
      {challenge.options.map((option, index) => {
        const isSelected = selection.includes(index);
        return (
          <Touchable
            key={option}
            role="radio"
            aria-label={option}
            aria-checked={isSelected}
            disabled={check !== undefined}
            onPress={() => {
              playHaptic('selection');
              onChange([index]);
            }}
            style={[styles.option, isSelected && { borderColor: tint.text, backgroundColor: tint.container }]}
          >
            <Icon
              name={isSelected ? SELECTION_ICONS[tintName] : 'radio-button-unchecked'}
              tint={isSelected ? tintName : 'neutral'}
            />
            <Text variant="large" style={styles.optionText}>
              {option}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function OrderBoard({ challenge, selection, check, onChange }: ChallengeInputProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const board = useTileBoard({
    labels: challenge.options,
    selection,
    isDisabled: check !== undefined,
    onChange,
  });

  function getTint(position: number): TintName | undefined {
    if (!check) return undefined;
    if (check.isCorrect) return 'green';
    return position === check.wrongIndex ? 'red' : undefined;
  }

  return (
    <>
      <View style={styles.answerArea}>
        <View style={styles.firstLine} />
        <TileAnswer board={board} getTint={getTint} style={styles.answer} />
      </View>
      <Text variant="caption" tint="neutral" isCentered>
        {t('lesson.minimumWords', { minimum: getMinimumWordCount(challenge) })}
      </Text>
      <TileBank board={board} />
    </>
  );
}

const useStyles = createThemedStyles((theme) => ({
  gapCard: { padding: SPACING.xl },
  options: { gap: 10, marginTop: SPACING.sm },
  option: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: 14,
    borderRadius: RADIUS.list,
    borderWidth: 2,
    borderColor: theme.surface,
    backgroundColor: theme.surface,
  },
  optionText: { flex: 1 },
  answerArea: { borderBottomWidth: 2, borderBottomColor: theme.border },
  firstLine: { position: 'absolute', top: 52, left: 0, right: 0, height: 2, backgroundColor: theme.border },
  answer: { minHeight: 113, paddingBottom: 7 },
}));
