import { memo, type ReactElement } from 'react';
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

interface DurationChipsProps {
  selectedBands: readonly DurationBand[];
  onChange: (bands: readonly DurationBand[]) => void;
}

const DurationChips = memo(function DurationChips({ selectedBands, onChange }: DurationChipsProps): ReactElement {
  const { t } = useTranslation();

  function toggleBand(band: DurationBand): void {
    onChange(selectedBands.includes(band) ? selectedBands.filter((other) => other !== band) : [...selectedBands, band]);
  }

  return (
    <WrapRow role="group" aria-label={t('courses.durationFilter')} style={styles.row}>
      {DURATION_BANDS.map((band) => (
        <Chip
          key={band.maxMinutes}
          role="checkbox"
          label={t('courses.durationBand', { min: band.minMinutes, max: band.maxMinutes })}
          isSelected={selectedBands.includes(band)}
          onPress={() => toggleBand(band)}
        />
      ))}
    </WrapRow>
  );
});

interface CourseFiltersProps extends CourseFilter {
  courseCount: number;
  onChangeTheme: (theme: CourseFilter['theme']) => void;
  onChangeDurationBands: (bands: readonly DurationBand[]) => void;
}

export function CourseFilters(props: CourseFiltersProps): ReactElement {
  const { theme, durationBands, courseCount, onChangeTheme, onChangeDurationBands } = props;
  const { t } = useTranslation();
  const { tags } = useCatalogueText();
  return (
    <View>
      <RadioChips
        label={t('courses.themeFilter')}
        anyLabel={t('courses.allThemes')}
        values={THEME_IDS}
        getLabel={(themeId) => tags.theme[themeId]}
        selectedValue={theme}
        onSelect={onChangeTheme}
      />
      <DurationChips selectedBands={durationBands} onChange={onChangeDurationBands} />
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
