import { useScrollToTop } from '@react-navigation/native';
import { memo, useEffect, useRef, type ReactElement } from 'react';

import { ExerciseGrid, type ExerciseGridHandle } from '@/components/ExerciseGrid';
import type { FilterGroup } from '@/domain/search/filters';
import { useSearchStore } from '@/stores/hooks';

import { FilterChips } from './FilterChips';
import { NoResults } from './NoResults';
import { ResultSummary } from './ResultSummary';
import { useSearchResults } from './useSearchResults';

interface SearchResultGridProps {
  onOpenGroup: (group: FilterGroup) => void;
}

/** The chips and the count scroll away with the cards, which leaves the screen to the results. */
export const SearchResultGrid = memo(function SearchResultGrid({ onOpenGroup }: SearchResultGridProps): ReactElement {
  const query = useSearchStore((state) => state.query);
  const filters = useSearchStore((state) => state.filters);
  const { exercises, hiddenCount } = useSearchResults();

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
          <FilterChips onOpenGroup={onOpenGroup} />
          <ResultSummary resultCount={exercises.length} />
        </>
      }
      emptyState={<NoResults hiddenCount={hiddenCount} />}
    />
  );
});
