const IRREGULAR_CONTRACTIONS = new Map([
  ["won't", ['will', 'not']],
  ["can't", ['can', 'not']],
  ['cannot', ['can', 'not']],
  ["let's", ['let', 'us']],
]);

const AUXILIARY_BY_SUFFIX = new Map([
  ['m', 'am'],
  ['re', 'are'],
  ['ve', 'have'],
  ['ll', 'will'],
]);

// After any other word, 's may be a possessive.
const CONTRACTING_SUBJECT = /^(he|she|it|that|there|here|what|who|where|when|how|everything|everyone)$/;
const PAST_PARTICIPLE =
  /^(?!need$)(\w+ed|been|done|gone|got|had|seen|sent|made|taken|given|left|told|written|spoken|forgotten|known|paid|lost|met|heard|thought)$/;

function listAuxiliaries(stem: string, suffix: string, nextWord: string): string[] {
  const isPerfect = PAST_PARTICIPLE.test(nextWord);
  if (suffix === 'd') return isPerfect || nextWord === 'better' ? ['had'] : ['would'];
  if (suffix === 's') {
    if (!CONTRACTING_SUBJECT.test(stem)) return [];
    if (nextWord === 'been' || nextWord === 'got') return ['has'];
    return isPerfect ? ['is', 'has'] : ['is'];
  }
  const auxiliary = AUXILIARY_BY_SUFFIX.get(suffix);
  return auxiliary ? [auxiliary] : [];
}

/** The full forms that the normalized `word` can stand for before `nextWord`. */
export function listFullForms(word: string, nextWord: string | undefined): string[][] {
  const irregularForm = IRREGULAR_CONTRACTIONS.get(word);
  if (irregularForm) return [irregularForm];
  if (word.endsWith("n't")) return [[word.slice(0, -3), 'not']];

  const [stem, suffix] = word.split("'");
  // A positive contraction cannot end a sentence: "Yes, I am", never "Yes, I'm".
  if (!stem || !suffix || nextWord === undefined) return [];
  return listAuxiliaries(stem, suffix, nextWord).map((auxiliary) => [stem, auxiliary]);
}
