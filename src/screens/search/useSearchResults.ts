import { useMemo } from 'react';

import { useTextSearch } from '@/components/useTextSearch';
import { selectResults, type SearchResults } from '@/domain/search/results';
import { useBlockRules, useSearchStore } from '@/stores/hooks';

export function useSearchResults(): SearchResults {
  const textMatches = useTextSearch(useSearchStore((state) => state.query));
  const filters = useSearchStore((state) => state.filters);
  const isShowingBlocked = useSearchStore((state) => state.isShowingBlocked);
  const rules = useBlockRules();
  return useMemo(
    () => selectResults(textMatches, { filters, rules, isShowingBlocked }),
    [textMatches, filters, rules, isShowingBlocked],
  );
}
