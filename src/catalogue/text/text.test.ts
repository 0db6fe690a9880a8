import { COURSES } from '@/catalogue/courses';
import { EXERCISES } from '@/catalogue/exercises';
import type { ExerciseText } from '@/domain/exercise';
import { FALLBACK_LANGUAGE, type Language, LANGUAGES } from '@/domain/language';

import { getCatalogueText } from '.';

const MAX_STEP_WORD_COUNT = 18;
const MAX_EXERCISES_PER_SENTENCE = 8;
const KANJI = /\p{Script=Han}/u;
const KANA_READING = /^[\p{Script=Hiragana}\p{Script=Katakana}ー・、\s\w-]+$/u;
const NON_LATIN_SCRIPT = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}]/u;

const SCRIPTS: Record<Language, { required: RegExp; forbidden: RegExp }> = {
  ja: { required: /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/u, forbidden: /\p{Script=Hangul}/u },
  zh: { required: KANJI, forbidden: /[\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}]/u },
  ko: { required: /\p{Script=Hangul}/u, forbidden: /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/u },
  en: { required: /\p{Script=Latin}/u, forbidden: NON_LATIN_SCRIPT },
  es: { required: /\p{Script=Latin}/u, forbidden: NON_LATIN_SCRIPT },
  fr: { required: /\p{Script=Latin}/u, forbidden: NON_LATIN_SCRIPT },
};

/** Lower-case names and labels that Spanish or French spells as English does. */
const LOANWORDS = ['bird dog', 'cardio', 'clamshell', 'core', 'jumping jacks', 'shadow boxing', 'squat'];

/** Returns `[path, text]` for each string in `value`. Aliases are omitted, since their number differs by language. */
function flattenStrings(value: object | string, path: string[] = []): [string, string][] {
  if (typeof value === 'string') return [[path.join('.'), value]];
  return Object.entries(value).flatMap(([key, child]) =>
    key === 'aliases' ? [] : flattenStrings(child, [...path, key]),
  );
}

function getStringsByPath(language: Language) {
  return new Map(flattenStrings(getCatalogueText(language)));
}

function findPaths(language: Language, predicate: (text: string, path: string) => boolean) {
  return [...getStringsByPath(language)].filter(([path, text]) => predicate(text, path)).map(([path]) => path);
}

function findExerciseIds(language: Language, predicate: (text: ExerciseText) => boolean) {
  return Object.entries(getCatalogueText(language).exercises)
    .filter(([, text]) => predicate(text))
    .map(([id]) => id);
}

/** Groups the paths that match `pathPattern` by their text, and returns the groups larger than `maxCount`. */
function findRepeatedStrings(language: Language, pathPattern: RegExp, maxCount: number) {
  const pathsByText = new Map<string, string[]>();
  for (const [path, text] of getStringsByPath(language)) {
    if (pathPattern.test(path)) {
      pathsByText.set(text.toLowerCase(), [...(pathsByText.get(text.toLowerCase()) ?? []), path]);
    }
  }
  return [...pathsByText].filter(([, paths]) => paths.length > maxCount);
}

describe.each(LANGUAGES)('[%s] catalogue text', (language) => {
  test('has exactly the exercises of the catalogue', () => {
    expect(Object.keys(getCatalogueText(language).exercises).sort()).toEqual(EXERCISES.map(({ id }) => id).sort());
  });

  test('has exactly the courses of the catalogue', () => {
    expect(Object.keys(getCatalogueText(language).courses).sort()).toEqual(COURSES.map(({ id }) => id).sort());
  });

  test('has no blank or padded string', () => {
    expect(findPaths(language, (text) => text === '' || text !== text.trim())).toEqual([]);
  });

  test('has no blank or repeated alias', () => {
    expect(
      findExerciseIds(language, ({ aliases }) =>
        aliases.some((alias, index) => alias.trim() === '' || aliases.indexOf(alias) !== index),
      ),
    ).toEqual([]);
  });

  test('uses the script of the language', () => {
    const { required, forbidden } = SCRIPTS[language];
    expect(findPaths(language, (text) => !required.test(text) || forbidden.test(text))).toEqual([]);
  });

  test('has unique exercise names', () => {
    expect(findRepeatedStrings(language, /^exercises\..+\.name$/, 1)).toEqual([]);
  });

  test('has unique course titles and descriptions', () => {
    expect(findRepeatedStrings(language, /^courses\./, 1)).toEqual([]);
  });

  test('has no stock sentence across many exercises', () => {
    expect(findRepeatedStrings(language, /^exercises\./, MAX_EXERCISES_PER_SENTENCE)).toEqual([]);
  });
});

describe.each(LANGUAGES.filter((language) => language !== FALLBACK_LANGUAGE))('[%s] translation', (language) => {
  test('has every English step, tip, caution and label', () => {
    const translations = getStringsByPath(language);
    expect(findPaths('en', (_text, path) => !translations.has(path))).toEqual([]);
  });

  test('has no string that English lacks', () => {
    const englishStrings = getStringsByPath('en');
    expect(findPaths(language, (_text, path) => !englishStrings.has(path))).toEqual([]);
  });

  test('leaves no string in English', () => {
    const englishStrings = getStringsByPath('en');
    expect(
      findPaths(language, (text, path) => text === englishStrings.get(path) && !LOANWORDS.includes(text.toLowerCase())),
    ).toEqual([]);
  });
});

describe('[en] writing rules', () => {
  test.each([
    ['steps', 3, 5],
    ['formTips', 2, 3],
    ['cautions', 1, 3],
  ] as const)('%s has %i-%i entries', (field, minCount, maxCount) => {
    expect(findExerciseIds('en', (text) => text[field].length < minCount || text[field].length > maxCount)).toEqual([]);
  });

  test('a step has at most 18 words', () => {
    expect(
      findPaths('en', (text, path) => path.includes('.steps.') && text.split(' ').length > MAX_STEP_WORD_COUNT),
    ).toEqual([]);
  });

  test('no text gives degrees or centimetres', () => {
    expect(findPaths('en', (text) => /\b(degrees?|cm|centimetres?)\b|°/i.test(text))).toEqual([]);
  });

  test('no text promises a cure or a guaranteed result', () => {
    expect(findPaths('en', (text) => /\b(cures?|detox|guarantees?|burns? fat)\b/i.test(text))).toEqual([]);
  });

  test.each(['child-pose', 'downward-dog', 'inchworm', 'legs-up-the-wall'])(
    '%s has a glaucoma caution',
    (exerciseId) => {
      expect(getCatalogueText('en').exercises[exerciseId]?.cautions.join(' ')).toMatch(/glaucoma/i);
    },
  );

  test.each([
    ...['cat-cow', 'child-pose', 'curl-up', 'inchworm', 'seated-cat-cow'],
    ...['arm-swing-twist', 'lunge-with-turn', 'lying-twist', 'open-book', 'seated-trunk-turn', 'thread-the-needle'],
    ...EXERCISES.filter((exercise) => !exercise.lowImpact).map(({ id }) => id),
  ])('%s has an osteoporosis caution', (exerciseId) => {
    expect(getCatalogueText('en').exercises[exerciseId]?.cautions.join(' ')).toMatch(/osteoporosis/i);
  });
});

describe('[ja] search aliases', () => {
  test('a name with kanji has a kana reading', () => {
    expect(
      findExerciseIds(
        'ja',
        ({ name, aliases }) => KANJI.test(name) && !aliases.some((alias) => KANA_READING.test(alias)),
      ),
    ).toEqual([]);
  });
});
