import type { Template } from '@/lib/api/types';
import { loadPublishedContent } from '@/test/published-content';
import { findTileOrder } from '@/test/solve-challenge';

import { buildDocumentText, checkSentence, splitTypedWords } from '../template-draft';
import { addExampleValues, type FieldValues, fillFields } from '../template-fields';

const { templates } = loadPublishedContent();

/** The sentences that the Template Builder saves when the learner picks the right tiles. A failure gives "". */
function buildFromTiles({ sentences }: Template, values: FieldValues): string[] {
  return sentences.map((sentence) => {
    const labels = sentence.tiles.map((tile) => fillFields(tile, values));
    const order = findTileOrder(labels, fillFields(sentence.target, values)) ?? [];
    const check = checkSentence(
      order.map((index) => labels[index] ?? ''),
      sentence,
      values,
    );
    return check.isCorrect ? check.wording : '';
  });
}

describe.each(templates)('$id', (template) => {
  const values = addExampleValues(template, new Map());
  const targets = template.sentences.map(({ target }) => target);

  test('is built from its tiles', () => {
    expect(buildFromTiles(template, values)).toEqual(targets);
  });

  test('accepts each listed rewording when it is typed', () => {
    const refusedWordings = template.sentences.flatMap((sentence) =>
      sentence.accepted.filter(
        (wording) => !checkSentence(splitTypedWords(fillFields(wording, values)), sentence, values).isCorrect,
      ),
    );

    expect(refusedWordings).toEqual([]);
  });

  test('leaves no field marker in its subject or its document', () => {
    expect(fillFields(template.subject, values) + buildDocumentText(template, targets, values)).not.toMatch(
      /[{}]/,
    );
  });
});
