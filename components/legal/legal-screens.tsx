import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Screen, ScreenHeader } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

import type { LEGAL_DOCUMENTS } from './legal-links';

function LegalScreen({ name }: { name: (typeof LEGAL_DOCUMENTS)[number] }): ReactNode {
  const { t } = useTranslation();
  const sections = Object.values(t(`legal.${name}.sections`, { returnObjects: true }));
  return (
    <Screen header={<ScreenHeader title={t(`legal.${name}.title`)} />}>
      {sections.map(({ heading, body }) => (
        <Card key={heading}>
          <Text role="heading" variant="label">
            {heading}
          </Text>
          <Text tint="neutral">{body}</Text>
        </Card>
      ))}
    </Screen>
  );
}

export function TermsScreen(): ReactNode {
  return <LegalScreen name="terms" />;
}

export function PrivacyScreen(): ReactNode {
  return <LegalScreen name="privacy" />;
}
