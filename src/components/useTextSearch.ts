import { useEffect, useMemo } from 'react';

import { EXERCISES } from '@/catalogue/exercises';
import { getCatalogueReader } from '@/catalogue/text';
import type { Exercise } from '@/domain/exercise';
import type { Language } from '@/domain/language';
import { createSearchIndex, searchText, type SearchIndex } from '@/domain/search/textSearch';
import { useLanguage } from '@/i18n/useTranslation';

const searchIndexes = new Map<Language, SearchIndex>();

function getSearchIndex(language: Language): SearchIndex {
  const index =
    searchIndexes.get(language) ?? createSearchIndex(EXERCISES, getCatalogueReader(language).getExerciseText, language);
  searchIndexes.set(language, index);
  return index;
}

/** The exercises that match `query` in the app's language, best first. It includes blocked exercises. */
export function useTextSearch(query: string): readonly Exercise[] {
  const language = useLanguage();
  // The index is built when idle, so that neither the screen's opening nor the first keystroke waits for it.
  useEffect(() => {
    const requestId = requestIdleCallback(() => getSearchIndex(language));
    return () => cancelIdleCallback(requestId);
  }, [language]);
  return useMemo(() => (query === '' ? EXERCISES : searchText(getSearchIndex(language), query)), [language, query]);
}
