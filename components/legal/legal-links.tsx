import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING, TOUCH_TARGET } from '@/constants/theme';

export const LEGAL_DOCUMENTS = ['terms', 'privacy'] as const;

export function LegalLinks(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row isWrapping style={styles.links}>
      {LEGAL_DOCUMENTS.map((name) => (
        <Touchable key={name} role="link" onPress={() => router.push(`/${name}`)} style={styles.link}>
          <Text variant="caption" tint="neutral" style={styles.label}>
            {t(`legal.${name}.title`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center', marginVertical: -SPACING.sm },
  link: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: SPACING.sm },
  label: { textDecorationLine: 'underline' },
});
