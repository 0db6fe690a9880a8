import { useScrollToTop } from '@react-navigation/native';
import { memo, useEffect, useRef, useState, type ReactElement } from 'react';

import { ExerciseGrid, type ExerciseGridHandle } from '@/components/ExerciseGrid';
import type { FilterGroup, SearchFilters } from '@/domain/search/filters';
import { useSearchStore } from '@/stores/hooks';

import { FilterChips } from './FilterChips';
import { NoResults } from './NoResults';
import { ResultSummary } from './ResultSummary';
import { useSearchResults } from './useSearchResults';

interface FilteredGridProps {
  filters: SearchFilters;
  onOpenGroup: (group: FilterGroup) => void;
}

/** The chips and the count scroll away with the cards, which leaves the screen to the results. */
const FilteredGrid = memo(function FilteredGrid({ filters, onOpenGroup }: FilteredGridProps): ReactElement {
  const query = useSearchStore((state) => state.query);
  const { exercises, hiddenCount } = useSearchResults(filters);

  const gridRef = useRef<ExerciseGridHandle>(null);
  useScrollToTop(gridRef);
  useEffect(() => {
    gridRef.current?.scrollToTop({ animated: false });
  }, [query, filters]);

  return (
    <ExerciseGrid
      ref={gridRef}
      exercises={exercises}
      header={
        <>
          <FilterChips filters={filters} onOpenGroup={onOpenGroup} />
          <ResultSummary resultCount={exercises.length} />
        </>
      }
      emptyState={<NoResults hiddenCount={hiddenCount} />}
    />
  );
});

/** Not `useDeferredValue`: FlashList changes its layouts while rendering, so an interrupted render corrupts it. */
function useIdleFilters(filters: SearchFilters): SearchFilters {
  const [idleFilters, setIdleFilters] = useState(filters);
  useEffect(() => {
    const requestId = requestIdleCallback(() => setIdleFilters(filters));
    return () => cancelIdleCallback(requestId);
  }, [filters]);
  return idleFilters;
}

interface SearchResultGridProps {
  /** While the filter sheet covers the grid, a tap updates the sheet first and the grid when idle. */
  isCovered: boolean;
  onOpenGroup: (group: FilterGroup) => void;
}

export function SearchResultGrid({ isCovered, onOpenGroup }: SearchResultGridProps): ReactElement {
  const filters = useSearchStore((state) => state.filters);
  const idleFilters = useIdleFilters(filters);
  return <FilteredGrid filters={isCovered ? idleFilters : filters} onOpenGroup={onOpenGroup} />;
}
