import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { SPACING } from '@/theme/metrics';

interface OptionalChoiceProps<Value> {
  title: string;
  /** The label of the chip that selects null. */
  anyLabel: string;
  values: readonly Value[];
  getLabel: (value: Value) => string;
  selectedValue: Value | null;
  onSelect: (value: Value | null) => void;
}

/** One scrolling line of chips, so that the courses above it stay in view while the user refines them. */
export function OptionalChoice<Value extends string | number>(props: OptionalChoiceProps<Value>): ReactElement {
  const { title, anyLabel, values, getLabel, selectedValue, onSelect } = props;
  return (
    <Section title={title} titleVariant="overline">
      <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scrollView}>
        <View role="radiogroup" aria-label={title} style={styles.chips}>
          {[null, ...values].map((value) => (
            <Chip
              key={String(value)}
              role="radio"
              label={value === null ? anyLabel : getLabel(value)}
              isSelected={value === selectedValue}
              onPress={() => onSelect(value)}
            />
          ))}
        </View>
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs },
  chips: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
