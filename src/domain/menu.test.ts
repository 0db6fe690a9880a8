import { getExercise } from '@/catalogue/exercises';
import {
  cleanMenuName,
  countCharacters,
  createMenuStep,
  getMenuNameKey,
  ITEM_SECONDS_RANGE,
  offsetSeconds,
  parseSeconds,
  REST_SECONDS_RANGE,
  validateMenuName,
  validateMenuSteps,
} from './menu';

const NO_NAMES = new Set<string>();
const STEP = { exerciseId: 'tree-pose', seconds: 30, restSeconds: 10 };

test('a name is trimmed of every kind of space', () => {
  expect(cleanMenuName('\u3000 Lunch break\u00A0\n')).toBe('Lunch break');
});

test('a pasted line break becomes a space', () => {
  expect(cleanMenuName('Lunch\r\nbreak')).toBe('Lunch break');
});

test.each(['', '   ', '\u3000', '\u200B', '\u3164'])('the name %j is empty', (name) => {
  expect(validateMenuName(name, NO_NAMES)).toBe('emptyName');
});

describe.each([
  ['a letter', 'a'],
  ['a decomposed accent', 'e\u0301'],
  ['a kanji outside the BMP', '𠮷'],
  ['a half-width voiced kana', 'ｶﾞ'],
  ['a decomposed Hangul syllable', '한'.normalize('NFD')],
  ['an emoji with a skin tone', '👍🏽'],
  ['a joined emoji', '🧘🏽‍♀️'],
  ['a family emoji', '👨‍👩‍👧‍👦'],
  ['a flag', '🇯🇵'],
  ['a tag flag', '🏴\u{E0067}\u{E0062}\u{E0073}\u{E0063}\u{E0074}\u{E007F}'],
  ['a keycap', '1️⃣'],
])('%s', (_description, character) => {
  test('fits a name 40 times', () => {
    expect(validateMenuName(character.repeat(40), NO_NAMES)).toBeNull();
  });

  test('does not fit a name 41 times', () => {
    expect(validateMenuName(character.repeat(41), NO_NAMES)).toBe('nameTooLong');
  });
});

test('empty text has no characters', () => {
  expect(countCharacters('')).toBe(0);
});

test('surrounding spaces do not count towards the length', () => {
  expect(validateMenuName(` ${'a'.repeat(40)} `, NO_NAMES)).toBeNull();
});

test.each([
  ['Lunch', 'lunch'],
  ['Étirement', 'e\u0301TIREMENT'],
  ['Straße', 'STRASSE'],
  ['STRAẞE', 'strasse'],
  ['ΟΔΟΣ', 'οδοσ'],
  ['Утро', 'УТРО'],
  ['Ｙｏｇａ１', 'yoga1'],
  ['ﾖｶﾞ', 'ヨガ'],
  ['아침', '아침'.normalize('NFD')],
  ['Lunch break', ' Lunch\u3000 break'],
  ['Lunch', 'Lun\u200Bch'],
])('%j and %j are the same name', (storedName, typedName) => {
  expect(validateMenuName(typedName, new Set([getMenuNameKey(storedName)]))).toBe('duplicateName');
});

test.each([
  ['año', 'ano'],
  ['カ', 'ガ'],
  ['Lunch 1', 'Lunch 2'],
])('%j and %j are different names', (storedName, typedName) => {
  expect(validateMenuName(typedName, new Set([getMenuNameKey(storedName)]))).toBeNull();
});

test.each([
  [{ seconds: 10, restSeconds: 0 }, null],
  [{ seconds: 600, restSeconds: 120 }, null],
  [{ seconds: 9 }, 'invalidSeconds'],
  [{ seconds: 601 }, 'invalidSeconds'],
  [{ seconds: 30.5 }, 'invalidSeconds'],
  [{ seconds: NaN }, 'invalidSeconds'],
  [{ restSeconds: -1 }, 'invalidRestSeconds'],
  [{ restSeconds: 121 }, 'invalidRestSeconds'],
])('a step with %j gives %s', (changes, expectedError) => {
  expect(validateMenuSteps([STEP, { ...STEP, ...changes }])).toBe(expectedError);
});

test.each([
  [50, null],
  [51, 'tooManyItems'],
])('%i steps give %s', (stepCount, expectedError) => {
  expect(validateMenuSteps(Array(stepCount).fill(STEP))).toBe(expectedError);
});

test.each(['45', ' 45 ', '４５', '045'])('"%s" is read as 45 seconds', (text) => {
  expect(parseSeconds(text, ITEM_SECONDS_RANGE)).toBe(45);
});

test.each(['', '9', '601', '45.5', '-45', '1e2', '0x20', '4 5'])('"%s" is not a valid exercise time', (text) => {
  expect(parseSeconds(text, ITEM_SECONDS_RANGE)).toBeNull();
});

test('an empty field is not a rest of 0', () => {
  expect(parseSeconds('', REST_SECONDS_RANGE)).toBeNull();
});

test.each([
  ['３０', 5, 35],
  ['598', 5, 600],
  ['12', -5, 10],
  ['700', -5, 600],
  ['', 5, 10],
])('"%s" offset by %d is %d within the range', (text, offset, expectedSeconds) => {
  expect(offsetSeconds(text, offset, ITEM_SECONDS_RANGE)).toBe(expectedSeconds);
});

test('a new item has the default seconds of its exercise and 10 s of rest', () => {
  const exercise = { ...getExercise('tree-pose'), defaultSeconds: 45 };
  expect(createMenuStep(exercise)).toEqual({ exerciseId: 'tree-pose', seconds: 45, restSeconds: 10 });
});
