import type { Language } from '../language';

const FIRST_FINAL_CONSONANT = 0x11a8;
/** The keys of each final consonant from U+11A8 to U+11C2. */
const FINAL_CONSONANT_KEYS =
  'ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ'.split(' ');
const COMPOUND_VOWEL_KEYS = { ㅘ: 'ㅗㅏ', ㅙ: 'ㅗㅐ', ㅚ: 'ㅗㅣ', ㅝ: 'ㅜㅓ', ㅞ: 'ㅜㅔ', ㅟ: 'ㅜㅣ', ㅢ: 'ㅡㅣ' };

const KEYS_BY_JAMO = new Map([
  ...FINAL_CONSONANT_KEYS.map((keys, index) => [String.fromCharCode(FIRST_FINAL_CONSONANT + index), keys] as const),
  ...Object.entries(COMPOUND_VOWEL_KEYS).map(([vowel, keys]) => [vowel.normalize('NFKD'), keys] as const),
]);

const HANGUL_SYLLABLES = /[가-힣]/g;

/** Spells Hangul as the keys that type it, so that the half-composed "스틀" is a prefix of "스트레칭". */
export function spellHangulKeys(word: string): string {
  return word.replace(HANGUL_SYLLABLES, (syllable) =>
    [...syllable.normalize('NFD')].map((jamo) => KEYS_BY_JAMO.get(jamo)?.normalize('NFKD') ?? jamo).join(''),
  );
}

/** What an input method shows at the end of the field before it converts the keys. */
const PENDING_INPUT: Partial<Record<Language, RegExp>> = {
  // Romaji consonants that wait for their vowel.
  ja: /[b-df-hj-np-tv-z]{1,3}$/,
  // Pinyin after a character that is already chosen.
  zh: /(?<=[\u3400-\u9fff] ?)[a-z' ]+$/,
  // The vowel dots of the Cheonjiin keypad, as NFKC writes them.
  ko: /[\u119e\u11a2]+$/,
};

export function removePendingInput(query: string, language: Language): string {
  const pendingInput = PENDING_INPUT[language];
  return pendingInput ? query.normalize('NFKC').replace(pendingInput, '') : query;
}
