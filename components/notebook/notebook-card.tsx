import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PlayButton } from '@/components/audio/audio-controls';
import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { HighlightedText } from '@/components/ui/highlighted-text';
import { Icon } from '@/components/ui/icon';
import { Fill, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import type { NotebookEntry } from '@/lib/api/types';
import { findLemmaRanges } from '@/lib/library/notebook';

interface NotebookCardProps {
  entry: NotebookEntry;
  /** Undefined while the list of reads is not available. */
  readTitle: string | undefined;
  onDelete: () => void;
}

export function NotebookCard({ entry, readTitle, onDelete }: NotebookCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { word, meaning, sentence, audioUrl, sourceReadId } = entry;
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Fill>
          <Text variant="heading">{word}</Text>
          <Text>{meaning}</Text>
        </Fill>
        {audioUrl !== null && <PlayButton key={audioUrl} url={audioUrl} text={word} />}
        <IconButton
          icon="delete-outline"
          tint="neutral"
          label={t('notebook.delete', { word })}
          onPress={onDelete}
        />
      </View>
      <View style={styles.sentence}>
        <HighlightedText variant="detail" text={sentence} highlights={findLemmaRanges(sentence, word)} />
      </View>
      <Touchable onPress={() => router.push(`/read/${sourceReadId}`)}>
        <Row style={styles.source}>
          <Icon name="menu-book" size={18} tint="neutral" />
          <Fill>
            <Text variant="detail" tint="neutral">
              {readTitle ?? t('notebook.openRead')}
            </Text>
          </Fill>
          <Icon name="chevron-right" size={20} tint="neutral" />
        </Row>
      </Touchable>
    </Card>
  );
}

const useStyles = createThemedStyles((theme) => ({
  card: { gap: 0, marginBottom: SPACING.md, paddingBottom: SPACING.xs },
  heading: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -10 },
  sentence: {
    marginTop: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.tile,
    backgroundColor: theme.inset,
  },
  source: { minHeight: TOUCH_TARGET, paddingVertical: SPACING.sm },
}));
