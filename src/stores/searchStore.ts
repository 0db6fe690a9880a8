import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  EMPTY_FILTERS,
  toggleFilterValue,
  type FilterGroup,
  type FilterValue,
  type SearchFilters,
} from '@/domain/search/filters';

export interface SearchState {
  query: string;
  filters: SearchFilters;
  isShowingBlocked: boolean;
  setQuery: (query: string) => void;
  toggleFilter: (group: FilterGroup, value: FilterValue) => void;
  toggleLowImpactOnly: () => void;
  setShowingBlocked: (isShowingBlocked: boolean) => void;
  /** Keeps `query`. */
  clearFilters: () => void;
  /** Starts a new search with only `filters`: it also clears `query` and hides blocked exercises. */
  replaceFilters: (filters: Partial<SearchFilters>) => void;
}

export type SearchStore = StoreApi<SearchState>;

const EMPTY_SEARCH = { query: '', filters: EMPTY_FILTERS, isShowingBlocked: false };

export function createSearchStore(): SearchStore {
  return createStore<SearchState>((set) => ({
    ...EMPTY_SEARCH,
    setQuery: (query) => set({ query }),
    toggleFilter: (group, value) => set(({ filters }) => ({ filters: toggleFilterValue(filters, group, value) })),
    toggleLowImpactOnly: () =>
      set(({ filters }) => ({ filters: { ...filters, isLowImpactOnly: !filters.isLowImpactOnly } })),
    setShowingBlocked: (isShowingBlocked) => set({ isShowingBlocked }),
    clearFilters: () => set({ filters: EMPTY_FILTERS }),
    replaceFilters: (filters) => set({ ...EMPTY_SEARCH, filters: { ...EMPTY_FILTERS, ...filters } }),
  }));
}
