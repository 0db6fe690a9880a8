import { LANGUAGES } from '@/domain/language';

import { loadMessages } from './messages';
import { createTranslate } from './translate';
import { getTranslator } from './translator';

function flattenMessages(group, prefix = '') {
  return Object.entries(group).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(language) {
  return Object.fromEntries(
    flattenMessages(loadMessages(language))
      // A singular form may spell its count as a word.
      .filter(([key]) => !key.endsWith('.one'))
      .map(([key, message]) => [key, [...new Set(message.match(/%\{\w+\}/g))].sort()]),
  );
}

describe.each(LANGUAGES)('the %s messages', (language) => {
  test('have the keys and placeholders of the English ones', () => {
    expect(listPlaceholders(language)).toEqual(listPlaceholders('en'));
  });

  test('have no empty text', () => {
    expect(flattenMessages(loadMessages(language)).filter(([, message]) => message.trim() === '')).toEqual([]);
  });
});

test('a missing translation falls back to English', () => {
  const t = createTranslate('ja', { en: loadMessages('en'), ja: { common: {} } });
  expect(t('common.cancel')).toBe('Cancel');
});

test.each(['%{title}', '%{count}', '$& $1', '{{title}}', '<b>Lunch</b>'])('the value %s stays as typed', (title) => {
  expect(getTranslator('en').t('common.playTitle', { title, count: 2 })).toBe(`Play ${title}`);
});

test.each([
  ['en', 0, '0 exercises'],
  ['en', 1, '1 exercise'],
  ['fr', 0, '0 exercice'],
  ['fr', 2, '2 exercices'],
  ['es', 0, '0 ejercicios'],
])('the %s plural of %i is "%s"', (language, count, expected) => {
  expect(getTranslator(language).t('common.exerciseCount', { count })).toBe(expected);
});

test.each([
  ['clock', 425, '7:05'],
  ['duration', 45, '45\u00a0s'],
  ['duration', 300, '5\u00a0min'],
  ['duration', 90, '1\u00a0min 30\u00a0s'],
  ['minutes', 0, '0\u00a0min'],
  ['minutes', 12, '1\u00a0min'],
  ['bytes', 0, '0\u00a0MB'],
  ['bytes', 900, '0.1\u00a0MB'],
  ['bytes', 24_460_000, '24.5\u00a0MB'],
])('format.%s(%i) is "%s"', (name, value, expected) => {
  expect(getTranslator('en').format[name](value)).toBe(expected);
});

test('a date follows the language of the app', () => {
  expect(getTranslator('ja').format.date(new Date(2027, 0, 14))).toBe('2027年1月14日');
});
