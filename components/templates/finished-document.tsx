import * as Clipboard from 'expo-clipboard';
import { Stack } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon';
import { ListGroup, ListRow } from '@/components/ui/list';
import { PanelHeading } from '@/components/ui/panel-heading';
import { Screen } from '@/components/ui/screen';
import { ConfirmSheet } from '@/components/ui/sheet';
import type { DraftControls } from '@/hooks/use-template-draft';
import type { Template } from '@/lib/api/types';
import { buildDocumentText } from '@/lib/library/template-draft';
import { addPlaceholderValues, fillFields } from '@/lib/library/template-fields';
import { playHaptic } from '@/services/haptics';
import { showToast } from '@/stores/toast-store';

import { DocumentCard } from './document-card';
import { TemplateHeader } from './template-header';

interface FinishedDocumentProps {
  template: Template;
  draft: DraftControls;
  onEditFields: () => void;
}

export function FinishedDocument({ template, draft, onEditFields }: FinishedDocumentProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const { builtSentences, personalValues } = draft;
  const values = addPlaceholderValues(template, personalValues);
  const missingFieldIds = template.fields.map(({ id }) => id).filter((id) => !personalValues.has(id));
  const isReady = missingFieldIds.length === 0;

  async function copyText(text: string, successMessage: string): Promise<void> {
    const isCopied = await Clipboard.setStringAsync(text).catch(() => false);
    playHaptic(isCopied ? 'success' : 'warning');
    showToast({ message: isCopied ? successMessage : t('templates.copyFailed') });
  }

  const copyBody = (): void =>
    void copyText(buildDocumentText(template, builtSentences, values), t('templates.copied'));
  const copySubject = (): void =>
    void copyText(fillFields(template.subject, values), t('templates.subjectCopied'));

  const footer = isReady ? (
    <Button icon="content-copy" label={t('templates.copy')} onPress={copyBody} />
  ) : (
    <Button icon="edit-note" label={t('templates.addDetails')} onPress={onEditFields} />
  );
  return (
    <Screen header={<TemplateHeader template={template} draft={draft} />} footer={footer}>
      {/* SentenceBuilder disables the back swipe while there is typed text, and the option outlives it. */}
      <Stack.Screen options={{ gestureEnabled: true }} />
      <PanelHeading
        leading={<IconTile name={isReady ? 'mark-email-read' : 'check'} tint="green" />}
        title={t(isReady ? 'templates.readyTitle' : 'templates.builtTitle')}
        subtitle={
          isReady
            ? t('templates.readyMessage')
            : t('templates.missingDetails', { count: missingFieldIds.length })
        }
      />
      <DocumentCard
        template={template}
        builtSentences={builtSentences}
        values={values}
        missingFieldIds={missingFieldIds}
        action={
          <IconButton
            icon="content-copy"
            tint="neutral"
            label={t('templates.copySubject')}
            onPress={copySubject}
          />
        }
      />
      <ListGroup>
        {isReady ? (
          <ListRow
            leading={<IconTile name="edit-note" tint="blue" size={32} />}
            title={t('templates.editDetails')}
            onPress={onEditFields}
          />
        ) : (
          <ListRow
            leading={<IconTile name="content-copy" tint="blue" size={32} />}
            title={t('templates.copyWithBlanks')}
            onPress={copyBody}
          />
        )}
        <ListRow
          leading={<IconTile name="restart-alt" tint="violet" size={32} />}
          title={t('templates.reset')}
          onPress={() => setIsConfirmingReset(true)}
        />
      </ListGroup>
      {isConfirmingReset && (
        <ConfirmSheet
          isDestructive
          title={t('templates.resetTitle')}
          message={t('templates.resetMessage')}
          confirmLabel={t('templates.confirmReset')}
          onConfirm={draft.resetDraft}
          onClose={() => setIsConfirmingReset(false)}
        />
      )}
    </Screen>
  );
}
