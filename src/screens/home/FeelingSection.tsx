import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { WrapRow } from '@/components/ui/WrapRow';
import { FEELINGS, type Feeling } from '@/domain/feeling';
import type { PlayableCourse } from '@/domain/playableCourse';
import type { TimeOfDay } from '@/domain/taxonomy';
import { useTranslation } from '@/i18n/useTranslation';
import { SPACING } from '@/theme/metrics';

import { FeelingSheet } from './FeelingSheet';

interface FeelingSectionProps {
  playableCourses: readonly PlayableCourse[];
  timeOfDay: TimeOfDay;
}

export function FeelingSection(props: FeelingSectionProps): ReactElement {
  const { t } = useTranslation();
  const [selectedFeeling, setSelectedFeeling] = useState<Feeling | null>(null);
  return (
    <Section title={t('home.feeling.question')}>
      <WrapRow>
        {FEELINGS.map((feeling) => (
          <Chip
            key={feeling}
            label={t(`home.feeling.label.${feeling}`)}
            onPress={() => setSelectedFeeling(feeling)}
            style={styles.chip}
          />
        ))}
      </WrapRow>
      {selectedFeeling && (
        <FeelingSheet feeling={selectedFeeling} onClose={() => setSelectedFeeling(null)} {...props} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, paddingHorizontal: SPACING.md },
});
