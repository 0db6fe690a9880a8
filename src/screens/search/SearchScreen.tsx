import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { ExerciseGrid, type ExerciseGridHandle } from '@/components/ExerciseGrid';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { FilterGroup } from '@/domain/search/filters';
import { useTranslation } from '@/i18n/useTranslation';
import { useSearchStore } from '@/stores/hooks';

import { FilterChips } from './FilterChips';
import { FilterSheet } from './FilterSheet';
import { NoResults } from './NoResults';
import { ResultSummary } from './ResultSummary';
import { SearchBar } from './SearchBar';
import { useSearchResults } from './useSearchResults';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useSearchStore((state) => state.query);
  const filters = useSearchStore((state) => state.filters);
  const { exercises, hiddenCount } = useSearchResults();

  const gridRef = useRef<ExerciseGridHandle>(null);
  useScrollToTop(gridRef);
  useEffect(() => {
    gridRef.current?.scrollToTop({ animated: false });
  }, [query, filters]);

  const [openGroup, setOpenGroup] = useState<FilterGroup | null>(null);
  const openFilterSheet = useCallback((group: FilterGroup) => {
    Keyboard.dismiss();
    setOpenGroup(group);
  }, []);

  return (
    <Screen>
      <ScreenHeader title={t('common.tabs.search')} />
      <SearchBar onOpenFilters={() => openFilterSheet('goalIds')} />
      <ExerciseGrid
        ref={gridRef}
        exercises={exercises}
        header={
          <>
            <FilterChips onOpenGroup={openFilterSheet} />
            <ResultSummary resultCount={exercises.length} />
          </>
        }
        emptyState={<NoResults hiddenCount={hiddenCount} />}
      />
      {openGroup && (
        <FilterSheet initialGroup={openGroup} resultCount={exercises.length} onClose={() => setOpenGroup(null)} />
      )}
    </Screen>
  );
}
