import { EXERCISES, getExercise } from '@/catalogue/exercises';
import { getCatalogueReader } from '@/catalogue/text';

import { LANGUAGES, type Language } from '../language';
import { createSearchIndex, searchText } from './textSearch';

/** Searches `aliasesByName` and returns the names that match. */
function findNames(query: string, aliasesByName: Record<string, string[]>, language: Language = 'en') {
  const exercises = Object.keys(aliasesByName).map((name) => ({ ...getExercise('squat'), id: name }));
  const index = createSearchIndex(exercises, (name) => ({ name, aliases: aliasesByName[name]! }), language);
  return searchText(index, query).map(({ id }) => id);
}

describe('a name matches', () => {
  test.each<[string, string, string, Language]>([
    ['in any case', 'wALL pLANK', 'Wall Plank', 'en'],
    ['without accents', 'etirement', 'Étirement du cou', 'fr'],
    ['with decomposed accents', 'e\u0301tirement', 'Étirement du cou', 'fr'],
    ['with oe for œ', 'coeur', 'Ouverture du cœur', 'fr'],
    ['with Œ for oe', 'CŒUR', 'Ouverture du coeur', 'fr'],
    ['with ss for ß', 'fuss', 'Fuß', 'en'],
    ['with n for ñ', 'muneca', 'Giros de muñeca', 'es'],
    ['in full-width letters', 'ＳＱＵＡＴ', 'Squat', 'en'],
    ['in half-width katakana', 'ﾌﾞﾘｯｼﾞ', 'ブリッジ', 'ja'],
    ['with hiragana for katakana', 'すくわっと', 'スクワット', 'ja'],
    ['with a dash for the long vowel mark', 'ポ-ズ', '猫のポーズ', 'ja'],
    ['without its apostrophe', 'childs pose', 'Child’s Pose', 'en'],
    ['with another apostrophe', "child's", 'Child’s Pose', 'en'],
    ['without its hyphen', 'pushup', 'Wall Push-Up', 'en'],
    ['with extra spaces', '  sit \u3000 to   stand ', 'Sit to Stand', 'en'],
    ['without its spaces', '목돌리기', '목 돌리기', 'ko'],
    ['with its words in another order', 'stretch neck', 'Side Neck Stretch', 'en'],
    ['with unspaced Chinese words in another order', '拉伸肩部', '肩部拉伸', 'zh'],
    ['in the plural', 'stretches', 'Calf Stretch', 'en'],
    ['in a French plural', 'genoux', 'Genou à la poitrine', 'fr'],
    ['by the middle of a word', 'shell', 'Clamshell', 'en'],
  ])('%s', (_, query, name, language) => {
    expect(findNames(query, { [name]: [], Other: [] }, language)).toEqual([name]);
  });
});

describe('during composition, a name still matches', () => {
  test.each<[string, string, string, Language]>([
    ['a lone Hangul consonant', 'ㅅ', '스트레칭', 'ko'],
    ['a trailing Hangul consonant', '목 ㄷ', '목 돌리기', 'ko'],
    ['a final consonant that will start the next syllable', '스틀', '스트레칭', 'ko'],
    ['a compound final consonant that will split', '팗', '팔흔들기', 'ko'],
    ['half of a compound vowel', '스쿠', '스쿼트', 'ko'],
    ['a Cheonjiin vowel dot', '스트ㄹㆍ', '스트레칭', 'ko'],
    ['a trailing romaji consonant', 'すくｗ', 'スクワット', 'ja'],
    ['the first romaji consonant', 's', 'スクワット', 'ja'],
    ['trailing pinyin', '肩部la sh', '肩部拉伸', 'zh'],
  ])('%s', (_, query, name, language) => {
    expect(findNames(query, { [name]: [] }, language)).toEqual([name]);
  });
});

test('a complete Hangul syllable that has matches is not read as half-composed', () => {
  expect(findNames('발', { '바로 서기': [], '발목 돌리기': [] }, 'ko')).toEqual(['발목 돌리기']);
});

test('a kana reading finds a name in kanji', () => {
  expect(findNames('かたまわし', { 肩回し: ['かたまわし'], 首回し: ['くびまわし'] }, 'ja')).toEqual(['肩回し']);
});

test('a mix of kanji and reading finds the name', () => {
  expect(findNames('肩まわし', { 肩回し: ['かたまわし'], 首回し: ['くびまわし'] }, 'ja')).toEqual(['肩回し']);
});

test.each(['ハランス', 'パランス'])('voiced kana stay distinct: %s does not find バランス', (query) => {
  expect(findNames(query, { バランス: [] }, 'ja')).toEqual([]);
});

test('every word of the query must match', () => {
  expect(findNames('neck squat', { Squat: [], 'Neck Turn': [] })).toEqual([]);
});

test('the end of one word and the start of the next do not form a match', () => {
  expect(findNames('ear', { 'Side Arm Raise': [] })).toEqual([]);
});

test.each(['.*', 'sq.at', '[', '\\', '(?<', '💪'])('%s is plain text that matches nothing', (query) => {
  expect(findNames(query, { Squat: [] })).toEqual([]);
});

test('a blank query returns every exercise in its own order', () => {
  expect(findNames(' \u3000', { Squat: [], Bridge: [] })).toEqual(['Squat', 'Bridge']);
});

test('name matches rank before alias matches', () => {
  expect(findNames('squat', { 'Sit to Stand': ['squat'], 'Mini Squat': [] })).toEqual(['Mini Squat', 'Sit to Stand']);
});

test('the start of a word ranks before the middle of one', () => {
  expect(findNames('arm', { 'Forearm Plank': [], 'Arm Circles': [] })).toEqual(['Arm Circles', 'Forearm Plank']);
});

test.each(LANGUAGES)('in the %s catalogue, each exercise is the first result for its own name', (language) => {
  const { getExerciseText } = getCatalogueReader(language);
  const index = createSearchIndex(EXERCISES, getExerciseText, language);
  const firstResultIds = EXERCISES.map(({ id }) => searchText(index, getExerciseText(id).name)[0]?.id);
  expect(firstResultIds).toEqual(EXERCISES.map(({ id }) => id));
});
