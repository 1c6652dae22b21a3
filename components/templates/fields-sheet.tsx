import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useLocale } from '@/hooks/use-locale';
import type { DraftControls } from '@/hooks/use-template-draft';
import type { Template } from '@/lib/api/types';
import {
  cleanFieldValue,
  countCharacters,
  findFieldError,
  MAX_FIELD_LENGTH,
} from '@/lib/library/template-fields';
import { showToast } from '@/stores/toast-store';

interface FieldsSheetProps {
  template: Template;
  draft: DraftControls;
  onClose: () => void;
}

/** Saves each valid value when its field loses the focus or the sheet closes. An invalid value is never saved. */
export function FieldsSheet({
  template,
  draft: { personalValues, saveField },
  onClose,
}: FieldsSheetProps): ReactNode {
  const { t } = useTranslation();
  const { getTitle } = useLocale();
  const [editedValues, setEditedValues] = useState<Record<string, string>>({});
  const hasError = Object.entries(editedValues).some(([id, text]) => getError(id, text) !== undefined);

  function getError(fieldId: string, text: string): string | undefined {
    const value = cleanFieldValue(text);
    const error = findFieldError(fieldId, value);
    return error && t(`templates.${error}`, { length: countCharacters(value), max: MAX_FIELD_LENGTH });
  }

  function saveValidValues(): void {
    for (const [id, text] of Object.entries(editedValues)) {
      const value = cleanFieldValue(text);
      if (!findFieldError(id, value) && value !== (personalValues.get(id) ?? '')) saveField(id, value);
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
            error={getError(id, text)}
            onChangeText={(newText) => setEditedValues((values) => ({ ...values, [id]: newText }))}
            onBlur={saveValidValues}
          />
        );
      })}
    </Sheet>
  );
}
