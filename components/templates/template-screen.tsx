import { type ReactNode, useState } from 'react';

import { ContentFallback } from '@/components/library/content-fallback';
import { ScreenFrame, ScreenHeader } from '@/components/ui/screen';
import { useTemplate, useTemplateDraft } from '@/hooks/use-template-draft';
import type { Template } from '@/lib/api/types';

import { FieldsSheet } from './fields-sheet';
import { FinishedDocument } from './finished-document';
import { SentenceBuilder } from './sentence-builder';

const TEMPLATE_SKELETON = [12, 240, 24, 104];

function TemplateBuilder({ template }: { template: Template }): ReactNode {
  const draft = useTemplateDraft(template);
  const [isEditingFields, setIsEditingFields] = useState(false);
  const nextSentence = template.sentences[draft.builtSentences.length];
  const props = { template, draft, onEditFields: () => setIsEditingFields(true) };
  return (
    <>
      {nextSentence ? (
        <SentenceBuilder {...props} sentence={nextSentence} />
      ) : (
        <FinishedDocument {...props} />
      )}
      {isEditingFields && (
        <FieldsSheet template={template} draft={draft} onClose={() => setIsEditingFields(false)} />
      )}
    </>
  );
}

export function TemplateScreen({ templateId }: { templateId: string }): ReactNode {
  const query = useTemplate(templateId);
  if (query.data) return <TemplateBuilder template={query.data} />;
  return (
    <ScreenFrame header={<ScreenHeader />}>
      <ContentFallback query={query} skeletonHeights={TEMPLATE_SKELETON} />
    </ScreenFrame>
  );
}
