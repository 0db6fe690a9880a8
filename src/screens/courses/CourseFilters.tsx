import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { RadioChips } from '@/components/ui/RadioChips';
import { Text } from '@/components/ui/Text';
import { WrapRow } from '@/components/ui/WrapRow';
import { useCatalogueText } from '@/components/useCatalogueText';
import { DURATION_BANDS, type CourseFilter, type DurationBand } from '@/domain/courseFilter';
import { THEME_IDS } from '@/domain/taxonomy';
import { useTranslation } from '@/i18n/useTranslation';
import { SPACING } from '@/theme/metrics';

interface CourseFiltersProps {
  filter: CourseFilter;
  courseCount: number;
  onChange: (filter: CourseFilter) => void;
}

export function CourseFilters({ filter, courseCount, onChange }: CourseFiltersProps): ReactElement {
  const { t } = useTranslation();
  const { tags } = useCatalogueText();

  function toggleBand(band: DurationBand): void {
    const durationBands = filter.durationBands.includes(band)
      ? filter.durationBands.filter((other) => other !== band)
      : [...filter.durationBands, band];
    onChange({ ...filter, durationBands });
  }

  return (
    <View>
      <RadioChips
        label={t('courses.themeFilter')}
        anyLabel={t('courses.allThemes')}
        values={THEME_IDS}
        getLabel={(theme) => tags.theme[theme]}
        selectedValue={filter.theme}
        onSelect={(theme) => onChange({ ...filter, theme })}
      />
      <WrapRow role="group" aria-label={t('courses.durationFilter')} style={styles.row}>
        {DURATION_BANDS.map((band) => (
          <Chip
            key={band.maxMinutes}
            role="checkbox"
            label={t('courses.durationBand', { min: band.minMinutes, max: band.maxMinutes })}
            isSelected={filter.durationBands.includes(band)}
            onPress={() => toggleBand(band)}
          />
        ))}
      </WrapRow>
      <Text variant="bodyStrong" accessibilityLiveRegion="polite" style={[styles.row, styles.count]}>
        {t('courses.count', { count: courseCount })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // The vertical padding holds the chips' hit slop.
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  count: { marginTop: SPACING.sm },
});
