import { useNavigation } from '@react-navigation/native';

import { useSearchStore } from '@/stores/hooks';
import type { SearchState } from '@/stores/searchStore';

/** Returns the function that replaces the Search filters and text, then opens Search. */
export function useOpenSearch(): SearchState['replaceFilters'] {
  const navigation = useNavigation();
  const replaceFilters = useSearchStore((state) => state.replaceFilters);
  return (filters) => {
    replaceFilters(filters);
    navigation.navigate('Tabs', { screen: 'Search' });
  };
}
