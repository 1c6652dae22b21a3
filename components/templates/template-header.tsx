import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Fill, Row } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress';
import { ScreenHeader } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/theme';
import { useLocale } from '@/hooks/use-locale';
import type { DraftControls } from '@/hooks/use-template-draft';
import type { Template } from '@/lib/api/types';

interface TemplateHeaderProps {
  template: Template;
  draft: DraftControls;
  onBack?: () => void;
}

export function TemplateHeader({
  template,
  draft: { builtSentences, saveStatus },
  onBack,
}: TemplateHeaderProps): ReactNode {
  const { t } = useTranslation();
  const total = template.sentences.length;
  return (
    <View>
      <ScreenHeader title={useLocale().getTitle(template.title)} onBack={onBack}>
        {saveStatus !== 'empty' && (
          <Row gap="xs" accessible role="status" aria-label={t(`templates.${saveStatus}`)}>
            <Icon name={saveStatus === 'savedToAccount' ? 'cloud-done' : 'done'} size={18} tint="neutral" />
            <Text variant="detail" tint="neutral" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {t('templates.saved')}
            </Text>
          </Row>
        )}
      </ScreenHeader>
      <Row gap="md">
        <Fill>
          <ProgressBar fraction={builtSentences.length / total} label={t('common.progress')} />
        </Fill>
        <Text variant="detail" tint="neutral">
          {t('common.position', { position: Math.min(total, builtSentences.length + 1), total })}
        </Text>
      </Row>
    </View>
  );
}
