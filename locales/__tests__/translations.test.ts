import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { EXPLANATION_LANGUAGES } from '@/lib/languages';

import { createI18n } from '../i18n';
import { TRANSLATIONS } from '../translations';

const SOURCE_DIRECTORIES = ['app', 'components', 'context', 'dev', 'hooks', 'lib', 'services', 'stores'];
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

const BRAND_KEYS = ['library.proOnly', 'pro.name', 'rewards.xp'];
const LOANWORD_KEYS = {
  vi: ['signIn.emailLabel'],
  ja: [],
  es: ['common.minutes', 'common.normal', 'library.topic.marketing'],
  pt: ['common.minutes', 'common.normal', 'downloads.title', 'library.topic.marketing'],
  th: [],
  id: ['common.normal', 'rewards.level', 'signIn.emailLabel'],
};

function flattenMessages(messages: object, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`),
  );
}

function stripPluralSuffix(key: string) {
  return key.replace(PLURAL_SUFFIX, '');
}

function listPlaceholders(message: string) {
  return (message.match(/{{.*?}}/g) ?? []).sort();
}

function readSource() {
  return SOURCE_DIRECTORIES.map((directory) => path.join(__dirname, '../..', directory))
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true, encoding: 'utf8' })
        .filter((file) => /\.tsx?$/.test(file) && !file.includes('__tests__'))
        .map((file) => readFileSync(path.join(directory, file), 'utf8')),
    )
    .join('\n');
}

/** Matches the key literals in `source` and their descendants. An interpolation matches part of one segment. */
function listKeyPatterns(source: string) {
  const literals = source.match(/(?<=['"`])\w+(\.(\w|\${[^{}]*})+)+(?=['"`])/g) ?? [];
  return literals.map((literal) => {
    const pattern = literal.replace(/\${[^{}]*}/g, '\\w+').replaceAll('.', '\\.');
    return new RegExp(`^${pattern}(\\.|$)`);
  });
}

const englishMessages = new Map(flattenMessages(TRANSLATIONS.en));

function getEnglishMessage(key: string) {
  return englishMessages.get(key) ?? englishMessages.get(key.replace(PLURAL_SUFFIX, '_other')) ?? '';
}

describe.each(EXPLANATION_LANGUAGES)('%s', (language) => {
  const messages = flattenMessages(TRANSLATIONS[language]);
  const keys = messages.map(([key]) => key);
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const requiredKeys = [...englishMessages.keys()].flatMap((key) =>
    PLURAL_SUFFIX.test(key)
      ? pluralCategories.map((category) => `${stripPluralSuffix(key)}_${category}`)
      : key,
  );

  it('has every English key, in each of its plural categories', () => {
    expect(requiredKeys.filter((key) => !keys.includes(key))).toEqual([]);
  });

  it('has no extra key apart from optional _zero forms', () => {
    expect(keys.filter((key) => !requiredKeys.includes(key.replace(/_zero$/, '_other')))).toEqual([]);
  });

  it('has the same placeholders as English', () => {
    expect(Object.fromEntries(messages.map(([key, message]) => [key, listPlaceholders(message)]))).toEqual(
      Object.fromEntries(keys.map((key) => [key, listPlaceholders(getEnglishMessage(key))])),
    );
  });

  it('equals English only for brand names and loanwords', () => {
    const untranslatedKeys = messages
      .filter(([key, message]) => message === getEnglishMessage(key))
      .map(([key]) => stripPluralSuffix(key));

    expect(new Set(untranslatedKeys)).toEqual(new Set([...BRAND_KEYS, ...LOANWORD_KEYS[language]]));
  });
});

it('uses the plural for a count of 0 in Portuguese', () => {
  expect(createI18n('pt').t('pro.lessonsLeft', { count: 0 })).toBe('Restam 0 lições grátis hoje');
});

it.each([
  [0, 'dias seguidos'],
  [1, 'dia seguido'],
  [2, 'dias seguidos'],
])('labels a streak of %d as "%s" in Portuguese', (count, expected) => {
  expect(createI18n('pt').t('rewards.dayStreak', { count })).toBe(expected);
});

it('references every English key in the source', () => {
  const patterns = listKeyPatterns(readSource());

  const unusedKeys = [...englishMessages.keys()]
    .map(stripPluralSuffix)
    .filter((key) => !patterns.some((pattern) => pattern.test(key)));

  expect(unusedKeys).toEqual([]);
});
