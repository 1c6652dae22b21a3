import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useLocale } from '@/hooks/use-locale';
import type { DraftControls } from '@/hooks/use-template-draft';
import type { Template } from '@/lib/api/types';
import { cleanFieldValue, countCharacters, MAX_FIELD_LENGTH } from '@/lib/library/template-fields';
import { showToast } from '@/stores/toast-store';

interface FieldsSheetProps {
  template: Template;
  draft: DraftControls;
  onClose: () => void;
}

/** Saves each valid value when its field loses the focus or the sheet closes. An overlong value is never saved. */
export function FieldsSheet({
  template,
  draft: { personalValues, saveField },
  onClose,
}: FieldsSheetProps): ReactNode {
  const { t } = useTranslation();
  const { getTitle } = useLocale();
  const [editedValues, setEditedValues] = useState<Record<string, string>>({});
  const hasError = Object.values(editedValues).some((text) => getError(text) !== undefined);

  function getError(text: string): string | undefined {
    const length = countCharacters(cleanFieldValue(text));
    return length > MAX_FIELD_LENGTH ? t('templates.tooLong', { length, max: MAX_FIELD_LENGTH }) : undefined;
  }

  function saveValidValues(): void {
    for (const [id, text] of Object.entries(editedValues)) {
      const value = cleanFieldValue(text);
      if (getError(text) === undefined && value !== (personalValues.get(id) ?? '')) saveField(id, value);
    }
  }

  function closeSheet(): void {
    saveValidValues();
    if (hasError) showToast({ message: t('templates.detailNotSaved') });
    onClose();
  }

  return (
    <Sheet
      title={t('templates.detailsTitle')}
      onClose={closeSheet}
      footer={<Button label={t('common.done')} isDisabled={hasError} onPress={closeSheet} />}
    >
      <Text tint="neutral">{t('templates.detailsMessage')}</Text>
      {template.fields.map(({ id, label, example }) => {
        const text = editedValues[id] ?? personalValues.get(id) ?? '';
        return (
          <TextField
            key={id}
            label={getTitle(label)}
            placeholder={t('templates.example', { example })}
            autoCapitalize="none"
            value={text}
            error={getError(text)}
            onChangeText={(newText) => setEditedValues((values) => ({ ...values, [id]: newText }))}
            onBlur={saveValidValues}
          />
        );
      })}
    </Sheet>
  );
}
