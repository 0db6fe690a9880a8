import { useMemo } from 'react';

import { useTextSearch } from '@/components/useTextSearch';
import type { SearchFilters } from '@/domain/search/filters';
import { selectResults, type SearchResults } from '@/domain/search/results';
import { useBlockRules, useSearchStore } from '@/stores/hooks';

export function useSearchResults(filters: SearchFilters): SearchResults {
  const textMatches = useTextSearch(useSearchStore((state) => state.query));
  const isShowingBlocked = useSearchStore((state) => state.isShowingBlocked);
  const rules = useBlockRules();
  return useMemo(
    () => selectResults(textMatches, { filters, rules, isShowingBlocked }),
    [textMatches, filters, rules, isShowingBlocked],
  );
}
