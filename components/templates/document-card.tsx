import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Fill, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import type { Template } from '@/lib/api/types';
import { buildParagraphs } from '@/lib/library/template-draft';
import { type FieldValues, splitSegments } from '@/lib/library/template-fields';

interface DocumentCardProps {
  template: Template;
  builtSentences: readonly string[];
  values: FieldValues;
  /** The fields to highlight as still empty. */
  missingFieldIds?: readonly string[];
  /** A button beside the subject. */
  action: ReactNode;
  /** Follows the last built sentence. */
  children?: ReactNode;
}

export function DocumentCard(props: DocumentCardProps): ReactNode {
  const { template, builtSentences, values, missingFieldIds = [], action, children } = props;
  const { t } = useTranslation();
  const styles = useStyles();

  function renderPattern(pattern: string): ReactNode {
    return splitSegments(pattern, values).map(({ text, fieldId }, index) =>
      fieldId !== undefined && missingFieldIds.includes(fieldId) ? (
        <NativeText key={index} style={styles.missingField}>
          {text}
        </NativeText>
      ) : (
        text
      ),
    );
  }

  return (
    <Card style={styles.card}>
      <Row style={styles.subject}>
        <Fill>
          <Text variant="detail" tint="neutral">
            {t('templates.subject')} <Text variant="chip">{renderPattern(template.subject)}</Text>
          </Text>
        </Fill>
        <View style={styles.action}>{action}</View>
      </Row>
      {buildParagraphs(template, builtSentences).map((paragraph, index) => (
        <Text key={index}>{renderPattern(paragraph)}</Text>
      ))}
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles((theme) => ({
  card: { gap: SPACING.md, paddingTop: SPACING.xs },
  subject: { paddingVertical: SPACING.xs, borderBottomWidth: 1, borderBottomColor: theme.surfaceVariant },
  action: { marginRight: -10 },
  missingField: { color: theme.tints.yellow.text, backgroundColor: theme.tints.yellow.container },
}));
