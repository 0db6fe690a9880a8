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
  /** The name and aliases in one string. An entry can match only the terms that occur in it. */
  fullText: string;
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

function createEntry(exercise: Exercise, name: SearchKey, aliases: readonly SearchKey[]): IndexEntry {
  return { exercise, name, aliases, fullText: [name, ...aliases].map(({ words }) => words.join('')).join(' ') };
}

function convertToKeystrokeEntry({ exercise, name, aliases }: IndexEntry): IndexEntry {
  const convertKey = ({ words }: SearchKey): SearchKey => createKey(words.map(spellHangulKeys));
  return createEntry(exercise, convertKey(name), aliases.map(convertKey));
}

export function createSearchIndex(
  exercises: readonly Exercise[],
  getText: (exerciseId: string) => SearchableText,
  language: Language,
): SearchIndex {
  const entries = exercises.map((exercise) => {
    const { name, aliases } = getText(exercise.id);
    const aliasKeys = aliases.map((alias) => createKey(splitSearchWords(alias)));
    return createEntry(exercise, createKey(splitSearchWords(name)), aliasKeys);
  });
  return { language, entries, keystrokeEntries: language === 'ko' ? entries.map(convertToKeystrokeEntry) : entries };
}

function startsWord(key: SearchKey, term: string): boolean {
  return key.suffixes.some((suffix) => suffix.startsWith(term));
}

function containsTerm(key: SearchKey, term: string): boolean {
  return key.words.some((word) => word.includes(term)) || startsWord(key, term);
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
    .filter(({ fullText }) => terms.every((term) => fullText.includes(term)))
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
