import { memo, useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { WrapRow } from '@/components/ui/WrapRow';
import { useCatalogueText } from '@/components/useCatalogueText';
import {
  countActiveFilters,
  FILTER_GROUPS,
  type FilterGroup,
  type FilterValue,
  type SearchFilters,
} from '@/domain/search/filters';
import { useTranslation } from '@/i18n/useTranslation';
import { useSearchStore } from '@/stores/hooks';
import { SPACING } from '@/theme/metrics';

import { getFilterLabel } from './getFilterLabel';

/** Position is offered in the sheet alone, which keeps the chips to two lines. */
const CHIP_GROUPS = FILTER_GROUPS.filter((group) => group !== 'postures');
/** Beyond these limits, wrapped chips would push the results off the screen. */
const MIN_WRAPPING_WINDOW_HEIGHT = 700;
const MAX_WRAPPING_FILTER_COUNT = 4;

function RemovableChip({ label, onRemove }: { label: string; onRemove: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Chip
      isSelected
      label={label}
      aria-label={t('search.removeFilter', { label })}
      trailingIcon="close"
      onPress={onRemove}
    />
  );
}

/** Memoized, like `GroupChip`, so that a change of the filters renders only the chips that it adds. */
const ValueChip = memo(function ValueChip({ group, value }: { group: FilterGroup; value: FilterValue }): ReactElement {
  const { tags } = useCatalogueText();
  const toggleFilter = useSearchStore((state) => state.toggleFilter);
  return <RemovableChip label={getFilterLabel(tags, group, value)} onRemove={() => toggleFilter(group, value)} />;
});

interface GroupChipProps {
  group: FilterGroup;
  onOpen: (group: FilterGroup) => void;
}

const GroupChip = memo(function GroupChip({ group, onOpen }: GroupChipProps): ReactElement {
  const { t } = useTranslation();
  return <Chip label={t(`search.group.${group}`)} trailingIcon="expand" onPress={() => onOpen(group)} />;
});

interface FilterChipsProps {
  filters: SearchFilters;
  onOpenGroup: (group: FilterGroup) => void;
}

/** The selected values, each removable, then a chip for each group that has no selection. */
export const FilterChips = memo(function FilterChips({ filters, onOpenGroup }: FilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const toggleLowImpactOnly = useSearchStore((state) => state.toggleLowImpactOnly);
  const filterCount = countActiveFilters(filters);

  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ x: 0, animated: false });
  }, [filters]);

  const chips = (
    <>
      {FILTER_GROUPS.flatMap((group) =>
        filters[group].map((value) => <ValueChip key={`${group}:${value}`} group={group} value={value} />),
      )}
      {filters.isLowImpactOnly && <RemovableChip label={t('common.lowImpact')} onRemove={toggleLowImpactOnly} />}
      {CHIP_GROUPS.filter((group) => filters[group].length === 0).map((group) => (
        <GroupChip key={group} group={group} onOpen={onOpenGroup} />
      ))}
    </>
  );

  const canWrap = height / fontScale >= MIN_WRAPPING_WINDOW_HEIGHT && filterCount <= MAX_WRAPPING_FILTER_COUNT;
  if (canWrap) return <WrapRow style={styles.wrappingRow}>{chips}</WrapRow>;
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollingRow}
      contentContainerStyle={styles.scrollingContent}
    >
      {chips}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  wrappingRow: { paddingVertical: SPACING.xs },
  scrollingRow: { marginHorizontal: -SPACING.lg },
  scrollingContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
