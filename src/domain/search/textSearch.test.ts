import { EXERCISES, getExercise } from '@/catalogue/exercises';
import { getCatalogueReader } from '@/catalogue/text';

import { LANGUAGES, type Language } from '../language';
import { createSearchIndex, searchText } from './textSearch';

interface MatchCase {
  title: string;
  query: string;
  name: string;
  language: Language;
}

/** Searches `aliasesByName` and returns the names that match. */
function findNames(query: string, aliasesByName: Record<string, string[]>, language: Language = 'en') {
  const exercises = Object.keys(aliasesByName).map((name) => ({ ...getExercise('squat'), id: name }));
  const index = createSearchIndex(exercises, (name) => ({ name, aliases: aliasesByName[name]! }), language);
  return searchText(index, query).map(({ id }) => id);
}

describe('a name matches', () => {
  test.each<MatchCase>([
    { title: 'in any case', query: 'wALL pLANK', name: 'Wall Plank', language: 'en' },
    { title: 'without accents', query: 'etirement', name: 'Étirement du cou', language: 'fr' },
    { title: 'with decomposed accents', query: 'e\u0301tirement', name: 'Étirement du cou', language: 'fr' },
    { title: 'with oe for œ', query: 'coeur', name: 'Ouverture du cœur', language: 'fr' },
    { title: 'with Œ for oe', query: 'CŒUR', name: 'Ouverture du coeur', language: 'fr' },
    { title: 'with ss for ß', query: 'fuss', name: 'Fuß', language: 'en' },
    { title: 'with n for ñ', query: 'muneca', name: 'Giros de muñeca', language: 'es' },
    { title: 'in full-width letters', query: 'ＳＱＵＡＴ', name: 'Squat', language: 'en' },
    { title: 'in half-width katakana', query: 'ﾌﾞﾘｯｼﾞ', name: 'ブリッジ', language: 'ja' },
    { title: 'with hiragana for katakana', query: 'すくわっと', name: 'スクワット', language: 'ja' },
    { title: 'with a dash for the long vowel mark', query: 'ポ-ズ', name: '猫のポーズ', language: 'ja' },
    { title: 'without its apostrophe', query: 'childs pose', name: 'Child’s Pose', language: 'en' },
    { title: 'with another apostrophe', query: "child's", name: 'Child’s Pose', language: 'en' },
    { title: 'without its hyphen', query: 'pushup', name: 'Wall Push-Up', language: 'en' },
    { title: 'with extra spaces', query: '  sit \u3000 to   stand ', name: 'Sit to Stand', language: 'en' },
    { title: 'without its spaces', query: '목돌리기', name: '목 돌리기', language: 'ko' },
    { title: 'with its words in another order', query: 'stretch neck', name: 'Side Neck Stretch', language: 'en' },
    { title: 'with unspaced Chinese words in another order', query: '拉伸肩部', name: '肩部拉伸', language: 'zh' },
    { title: 'in the plural', query: 'stretches', name: 'Calf Stretch', language: 'en' },
    { title: 'in a French plural', query: 'genoux', name: 'Genou à la poitrine', language: 'fr' },
    { title: 'by the middle of a word', query: 'shell', name: 'Clamshell', language: 'en' },
  ])('$title', ({ query, name, language }) => {
    expect(findNames(query, { [name]: [], Other: [] }, language)).toEqual([name]);
  });
});

describe('during composition, a name still matches', () => {
  test.each<MatchCase>([
    { title: 'a lone Hangul consonant', query: 'ㅅ', name: '스트레칭', language: 'ko' },
    { title: 'a trailing Hangul consonant', query: '목 ㄷ', name: '목 돌리기', language: 'ko' },
    { title: 'a final consonant that will start the next syllable', query: '스틀', name: '스트레칭', language: 'ko' },
    { title: 'a compound final consonant that will split', query: '팛', name: '팔흔들기', language: 'ko' },
    { title: 'half of a compound vowel', query: '스쿠', name: '스쿼트', language: 'ko' },
    { title: 'a Cheonjiin vowel dot', query: '스트ㄹㆍ', name: '스트레칭', language: 'ko' },
    { title: 'a trailing romaji consonant', query: 'すくｗ', name: 'スクワット', language: 'ja' },
    { title: 'the first romaji consonant', query: 's', name: 'スクワット', language: 'ja' },
    { title: 'trailing pinyin', query: '肩部la sh', name: '肩部拉伸', language: 'zh' },
  ])('$title', ({ query, name, language }) => {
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

test.each(['.*', 'squat|plank', '[', '\\', '(?<', '💪'])('%s is plain text that matches nothing', (query) => {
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
