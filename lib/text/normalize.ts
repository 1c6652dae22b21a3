const APOSTROPHES = /[‘’‛ʼ`´′]/g;
const INVISIBLE_CHARACTERS = /[\u200B-\u200D\u2060\uFEFF]/g;
const LATIN_DIACRITICS = /[\u0300-\u036F]/g;

/** Unifies the forms that keyboards produce: full-width letters, curly apostrophes, case and spacing. */
export function normalizeText(text: string): string {
  return text
    .replace(APOSTROPHES, "'")
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** The words of `text`, without punctuation other than the apostrophes inside a word. */
export function splitWords(text: string): string[] {
  return normalizeText(text).match(/[\p{L}\p{M}\p{N}]+(?:'[\p{L}\p{M}\p{N}]+)*/gu) ?? [];
}

export function normalizeCode(code: string): string {
  return normalizeText(code).replace(/\D/g, '');
}

export function normalizeEmail(email: string): string {
  return normalizeText(email);
}

function foldForSearch(text: string): string {
  return normalizeText(text).normalize('NFD').replace(LATIN_DIACRITICS, '').replace(/đ/g, 'd');
}

/** Whether any of `fields` contains `query`, ignoring case and Latin diacritics. */
export function matchesSearch(query: string, fields: readonly string[]): boolean {
  const foldedQuery = foldForSearch(query);
  return foldedQuery === '' || fields.some((field) => foldForSearch(field).includes(foldedQuery));
}

export function trimPunctuation(word: string): string {
  return word.replace(/^["(]+|[.,!?;:")]+$/g, '');
}
