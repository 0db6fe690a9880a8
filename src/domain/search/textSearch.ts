import type { Exercise, ExerciseText } from '../exercise';
import type { Language } from '../language';
import { removePendingInput, spellHangulKeys } from './composition';
import { removePluralEnding, splitAtHanCharacters, splitSearchWords } from './searchWords';

/** Two strings, so that matching a term takes two substring searches. A term never contains a space. */
interface SearchKey {
  /** The words, separated by spaces. */
  words: string;
  /** For each word, a space and then the text from there without spaces, so that "sittostand" matches "sit to stand". */
  suffixes: string;
}

interface IndexEntry {
  exercise: Exercise;
  joinedName: string;
  name: SearchKey;
  aliases: readonly SearchKey[];
  nameAndAliases: SearchKey;
}

export interface SearchIndex {
  language: Language;
  entries: readonly IndexEntry[];
  /** `entries` with Hangul spelled as keys. */
  keystrokeEntries: readonly IndexEntry[];
}

type SearchableText = Pick<ExerciseText, 'name' | 'aliases'>;

function createKey(words: readonly string[]): SearchKey {
  return { words: words.join(' '), suffixes: words.map((_, index) => ` ${words.slice(index).join('')}`).join('') };
}

function mergeKeys(keys: readonly SearchKey[]): SearchKey {
  return { words: keys.map((key) => key.words).join(' '), suffixes: keys.map((key) => key.suffixes).join('') };
}

export function createSearchIndex(
  exercises: readonly Exercise[],
  getText: (exerciseId: string) => SearchableText,
  language: Language,
): SearchIndex {
  function createEntries(splitWords: (text: string) => string[]): IndexEntry[] {
    return exercises.map((exercise) => {
      const text = getText(exercise.id);
      const nameWords = splitWords(text.name);
      const name = createKey(nameWords);
      const aliases = text.aliases.map((alias) => createKey(splitWords(alias)));
      return { exercise, joinedName: nameWords.join(''), name, aliases, nameAndAliases: mergeKeys([name, ...aliases]) };
    });
  }

  const entries = createEntries(splitSearchWords);
  const keystrokeEntries =
    language === 'ko' ? createEntries((text) => splitSearchWords(text).map(spellHangulKeys)) : entries;
  return { language, entries, keystrokeEntries };
}

function startsWord(key: SearchKey, term: string): boolean {
  return key.suffixes.includes(` ${term}`);
}

/** Keeps the entries that contain every one of `words`, best match first, and otherwise in their own order. */
function rankEntries(entries: readonly IndexEntry[], words: readonly string[]): Exercise[] {
  const terms = words.map(removePluralEnding);
  const joinedWords = words.join('');
  const containsAllTerms = (key: SearchKey): boolean =>
    terms.every((term) => key.words.includes(term) || startsWord(key, term));

  function getRank({ joinedName, name, aliases }: IndexEntry): number {
    if (joinedName === joinedWords) return 0;
    if (terms.every((term) => startsWord(name, term))) return 1;
    if (containsAllTerms(name)) return 2;
    return aliases.some(containsAllTerms) ? 3 : 4;
  }

  return entries
    .filter((entry) => entry.joinedName === joinedWords || containsAllTerms(entry.nameAndAliases))
    .map((entry) => ({ exercise: entry.exercise, rank: getRank(entry) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ exercise }) => exercise);
}

/**
 * Returns the exercises whose name or aliases match `query`, or all of them for a blank `query`. When nothing matches
 * as typed, `query` is read as text that an input method is still composing.
 */
export function searchText(index: SearchIndex, query: string): Exercise[] {
  const words = splitSearchWords(query);
  const hasOnlySymbols = words.length === 0 && query.trim() !== '';
  if (hasOnlySymbols) return [];

  const matches = rankEntries(index.entries, words);
  if (matches.length > 0) return matches;

  const composedWords = splitSearchWords(removePendingInput(query, index.language));
  return rankEntries(index.keystrokeEntries, composedWords.flatMap(splitAtHanCharacters).map(spellHangulKeys));
}
