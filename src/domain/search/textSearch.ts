import type { Exercise, ExerciseText } from '../exercise';
import type { Language } from '../language';
import { removePendingInput, spellHangulKeys } from './composition';
import { removePluralEnding, splitAtHanCharacters, splitSearchWords } from './searchWords';

interface SearchKey {
  words: readonly string[];
  /** The text from the start of each word to the end, without spaces, so that "sittostand" matches "sit to stand". */
  suffixes: readonly string[];
}

interface IndexEntry {
  exercise: Exercise;
  name: SearchKey;
  aliases: readonly SearchKey[];
}

export interface SearchIndex {
  language: Language;
  entries: readonly IndexEntry[];
  /** `entries` with Hangul spelled as keys. */
  keystrokeEntries: readonly IndexEntry[];
}

type SearchableText = Pick<ExerciseText, 'name' | 'aliases'>;

function createKey(words: readonly string[]): SearchKey {
  return { words, suffixes: words.map((_, index) => words.slice(index).join('')) };
}

function convertToKeystrokeEntry({ exercise, name, aliases }: IndexEntry): IndexEntry {
  const convertKey = ({ words }: SearchKey): SearchKey => createKey(words.map(spellHangulKeys));
  return { exercise, name: convertKey(name), aliases: aliases.map(convertKey) };
}

export function createSearchIndex(
  exercises: readonly Exercise[],
  getText: (exerciseId: string) => SearchableText,
  language: Language,
): SearchIndex {
  const entries = exercises.map((exercise) => {
    const { name, aliases } = getText(exercise.id);
    return {
      exercise,
      name: createKey(splitSearchWords(name)),
      aliases: aliases.map((alias) => createKey(splitSearchWords(alias))),
    };
  });
  return { language, entries, keystrokeEntries: language === 'ko' ? entries.map(convertToKeystrokeEntry) : entries };
}

function startsWord(key: SearchKey, term: string): boolean {
  return key.suffixes.some((suffix) => suffix.startsWith(term));
}

function containsTerm(key: SearchKey, term: string): boolean {
  return startsWord(key, term) || key.words.some((word) => word.includes(term));
}

/** Keeps the entries that contain every one of `words`, best match first, and otherwise in their own order. */
function rankEntries(entries: readonly IndexEntry[], words: readonly string[]): Exercise[] {
  const terms = words.map(removePluralEnding);
  const joinedWords = words.join('');
  const containsAllTerms = (key: SearchKey): boolean => terms.every((term) => containsTerm(key, term));
  const rankConditions: ((entry: IndexEntry) => boolean)[] = [
    ({ name }) => name.suffixes[0] === joinedWords,
    ({ name }) => terms.every((term) => startsWord(name, term)),
    ({ name }) => containsAllTerms(name),
    ({ aliases }) => aliases.some(containsAllTerms),
    ({ name, aliases }) => terms.every((term) => [name, ...aliases].some((key) => containsTerm(key, term))),
  ];
  return entries
    .map((entry) => ({ exercise: entry.exercise, rank: rankConditions.findIndex((isMet) => isMet(entry)) }))
    .filter(({ rank }) => rank >= 0)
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
