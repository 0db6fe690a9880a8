import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/SearchField';
import { IconButton } from '@/components/ui/IconButton';
import { countActiveFilters } from '@/domain/search/filters';
import { useTranslation } from '@/i18n/useTranslation';
import { useSearchStore } from '@/stores/hooks';
import { RADIUS, SPACING } from '@/theme/metrics';

function QueryField(): ReactElement {
  const hasQuery = useSearchStore((state) => state.query !== '');
  const setQuery = useSearchStore((state) => state.setQuery);
  return <SearchField hasQuery={hasQuery} onChangeQuery={setQuery} />;
}

function FilterButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const filterCount = useSearchStore((state) => countActiveFilters(state.filters));
  return (
    <IconButton
      icon="filter"
      variant={filterCount > 0 ? 'primary' : 'secondary'}
      label={filterCount > 0 ? t('search.activeFilters', { count: filterCount }) : t('search.filters')}
      onPress={onPress}
      style={styles.filterButton}
    />
  );
}

export function SearchBar({ onOpenFilters }: { onOpenFilters: () => void }): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <QueryField />
      </View>
      <FilterButton onPress={onOpenFilters} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  field: { flex: 1 },
  filterButton: { borderRadius: RADIUS.tile },
});
