import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { WrapRow } from '@/components/ui/WrapRow';
import { useCatalogueText } from '@/components/useCatalogueText';
import { FILTER_OPTIONS, isFilterSelected, type FilterGroup, type FilterValue } from '@/domain/search/filters';
import { useTranslation } from '@/i18n/useTranslation';
import { useSearchStore } from '@/stores/hooks';

import { getFilterLabel } from './getFilterLabel';

/** Subscribes to its own value, so that a tap re-renders one chip and not the whole sheet. */
function FilterOption({ group, value }: { group: FilterGroup; value: FilterValue }): ReactElement {
  const { tags } = useCatalogueText();
  const isSelected = useSearchStore((state) => isFilterSelected(state.filters, group, value));
  const toggleFilter = useSearchStore((state) => state.toggleFilter);
  return (
    <Chip
      role="checkbox"
      label={getFilterLabel(tags, group, value)}
      icon={isSelected ? 'check' : undefined}
      isSelected={isSelected}
      onPress={() => toggleFilter(group, value)}
    />
  );
}

export function FilterSection({ group }: { group: FilterGroup }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t(`search.group.${group}`)} titleVariant="overline">
      <WrapRow>
        {FILTER_OPTIONS[group].map((value) => (
          <FilterOption key={value} group={group} value={value} />
        ))}
      </WrapRow>
    </Section>
  );
}
