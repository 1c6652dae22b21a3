import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PlayButton } from '@/components/audio/audio-controls';
import { HighlightedText } from '@/components/ui/highlighted-text';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import type { Sentence } from '@/lib/api/types';

/** A sentence on a surface, with its audio at both speeds. */
export function SentenceRow({
  sentence: { text, highlights, audioUrl, slowAudioUrl },
}: {
  sentence: Sentence;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <HighlightedText variant="large" text={text} highlights={highlights} style={styles.text} />
      <PlayButton url={audioUrl} text={text} />
      <PlayButton url={slowAudioUrl} text={text} isSlow />
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
    backgroundColor: theme.inset,
  },
  text: { flex: 1, paddingVertical: SPACING.xs },
}));
