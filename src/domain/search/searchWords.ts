const LATIN_DIACRITICS = /[\u0300-\u036f]/g;
const LIGATURE_EXPANSIONS: Record<string, string> = { œ: 'oe', æ: 'ae', ß: 'ss' };
const LIGATURES = /[œæß]/g;
const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;
/** People omit the long vowel mark or type a dash for it. */
const LONG_VOWEL_MARKS = /ー/g;
const WORDS = /[\p{L}\p{N}]+/gu;

function convertToHiragana(katakana: string): string {
  return String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET);
}

/** Splits `text` at spaces and punctuation, and folds case, width, accents, ligatures and katakana. */
export function splitSearchWords(text: string): string[] {
  const foldedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(LATIN_DIACRITICS, '')
    // Recomposes voiced kana and Hangul syllables, which stay distinct.
    .normalize('NFC')
    .replace(LIGATURES, (ligature) => LIGATURE_EXPANSIONS[ligature] ?? ligature)
    .replace(KATAKANA, convertToHiragana)
    .replace(LONG_VOWEL_MARKS, '');
  return foldedText.match(WORDS) ?? [];
}

const LATIN_PLURAL = /^([a-z]{3,}?)(?:e?s|x)$/;

/** "squats" becomes "squat" and "genoux" "genou". A term matches as a substring, so a stem that is too short is safe. */
export function removePluralEnding(word: string): string {
  return word.replace(LATIN_PLURAL, '$1');
}

const HAN_CHARACTER_OR_OTHER_RUN = /[\u3400-\u9fff]|[^\u3400-\u9fff]+/g;

/** Japanese and Chinese have no spaces: "肩まわし" becomes "肩" and "まわし", which a name and its reading each match. */
export function splitAtHanCharacters(word: string): string[] {
  return word.match(HAN_CHARACTER_OR_OTHER_RUN) ?? [];
}
