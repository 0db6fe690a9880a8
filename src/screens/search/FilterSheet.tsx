import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { WrapRow } from '@/components/ui/WrapRow';
import { countActiveFilters, FILTER_GROUPS, type FilterGroup } from '@/domain/search/filters';
import { useTranslation } from '@/i18n/useTranslation';
import { useSearchStore } from '@/stores/hooks';
import { SPACING } from '@/theme/metrics';

import { FilterSection } from './FilterSection';
import { useSearchResults } from './useSearchResults';

function LowImpactSwitch(): ReactElement {
  const { t } = useTranslation();
  const isOn = useSearchStore((state) => state.filters.isLowImpactOnly);
  const toggleLowImpactOnly = useSearchStore((state) => state.toggleLowImpactOnly);
  return <SwitchRow title={t('search.lowImpactOnly')} isOn={isOn} onChange={toggleLowImpactOnly} />;
}

function ClearFiltersButton(): ReactElement {
  const { t } = useTranslation();
  const hasFilters = useSearchStore((state) => countActiveFilters(state.filters) > 0);
  const clearFilters = useSearchStore((state) => state.clearFilters);
  return (
    <Button
      variant="link"
      size="small"
      label={t('search.clearFilters')}
      disabled={!hasFilters}
      onPress={clearFilters}
    />
  );
}

function ShowResultsButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const resultCount = useSearchResults(useSearchStore((state) => state.filters)).exercises.length;
  return (
    <Button
      aria-live="polite"
      variant={resultCount > 0 ? 'primary' : 'secondary'}
      label={resultCount > 0 ? t('search.showResults', { count: resultCount }) : t('search.noResults')}
      onPress={onPress}
      style={styles.resultButton}
    />
  );
}

interface FilterSheetProps {
  /** The group that the sheet scrolls to when it opens. */
  initialGroup: FilterGroup;
  onClose: () => void;
}

/** Each tap applies at once, so closing the sheet in any way keeps the selection. */
export function FilterSheet({ initialGroup, onClose }: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);

  function scrollToInitialGroup({ nativeEvent }: LayoutChangeEvent): void {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
  }

  return (
    <Sheet
      isVisible
      isScrollable={false}
      title={t('search.filters')}
      footer={
        <WrapRow style={styles.footer}>
          <ClearFiltersButton />
          <ShowResultsButton onPress={onClose} />
        </WrapRow>
      }
      onClose={onClose}
    >
      <ScrollView ref={scrollRef}>
        {FILTER_GROUPS.map((group) => (
          <View key={group} onLayout={group === initialGroup ? scrollToInitialGroup : undefined} style={styles.section}>
            <FilterSection group={group} />
          </View>
        ))}
        <LowImpactSwitch />
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  footer: { justifyContent: 'center' },
  resultButton: { flexGrow: 1, maxWidth: '100%' },
});
